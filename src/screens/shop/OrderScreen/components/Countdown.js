// The time left to pay, ticking down.
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../../components/Row.js';
import { Text } from '../../../../components/Text.js';
import { makeStyles, radius, space } from '../../../../theme/index.js';

const TICK_MS = 250;

/** `seconds` were left at `readAt`, by this device's clock. */
export function Countdown({ seconds, readAt }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [left, setLeft] = useState(Math.ceil(seconds));
  useEffect(() => {
    const tick = () => setLeft(Math.max(0, Math.ceil(seconds - (Date.now() - readAt) / 1000)));
    const timer = setInterval(tick, TICK_MS);
    return () => clearInterval(timer);
  }, [seconds, readAt]);

  return (
    <Row spread style={styles.countdown}>
      <Text variant="label" tone="warning">
        {t('shop.order.timeLeft')}
      </Text>
      <Text role="timer" variant="heading" tone="warning">
        {`${Math.floor(left / 60)}:${String(left % 60).padStart(2, '0')}`}
      </Text>
    </Row>
  );
}

const useStyles = makeStyles((theme) => ({
  countdown: { padding: space.md, borderRadius: radius.field, backgroundColor: theme.warningSoft },
}));
