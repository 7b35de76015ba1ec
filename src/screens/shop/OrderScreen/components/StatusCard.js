// Where an order stands, what comes next, the steps so far and its lesser actions.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AUTO_DELIVERY_DAYS, RESERVATION_MINUTES } from '../../../../../core/shop/orders.js';
import { Button } from '../../../../components/Button.js';
import { Card } from '../../../../components/Card.js';
import { Timeline } from '../../../../components/commerce/Timeline.js';
import { Icon } from '../../../../components/Icon.js';
import { Fill, Row } from '../../../../components/Row.js';
import { Text } from '../../../../components/Text.js';
import { radius, space, useTheme } from '../../../../theme/index.js';
import { STATUS_LOOKS } from '../../orderLooks.js';
import { Countdown } from './Countdown.js';

function stepsOf(order, t) {
  const usual = [
    { label: t('shop.order.placed'), time: order.createdAt },
    ...['paid', 'shipped', 'delivered'].map((status) => ({
      label: t(`shop.status.${status}`),
      time: order[`${status}At`],
    })),
  ];
  const endedAt = order.cancelledAt ?? order.refundedAt;
  if (!endedAt) return usual;
  const end = { label: t(`shop.status.${order.status}`), time: endedAt, tone: 'muted' };
  return [...usual.filter((step) => step.time), end];
}

export function StatusCard({ order, readAt, withHint, buttons }) {
  const theme = useTheme();
  const { t } = useTranslation();
  const { icon, tone } = STATUS_LOOKS[order.status];
  const hasExpired = order.status === 'cancelled' && order.cancelledAt >= order.expiresAt;
  return (
    <Card style={styles.card}>
      <Row gap={space.md}>
        <View style={[styles.disc, { backgroundColor: theme[`${tone}Soft`] ?? theme.chip }]}>
          <Icon name={icon} size={24} tone={tone} />
        </View>
        <Fill>
          <Text role="heading" variant="heading" aria-live="polite">
            {t(`shop.status.${order.status}`)}
          </Text>
          {withHint && (
            <Text variant="subtitle" tone="muted">
              {t(`shop.hints.${hasExpired ? 'expired' : order.status}`, {
                minutes: RESERVATION_MINUTES,
                days: AUTO_DELIVERY_DAYS,
              })}
            </Text>
          )}
        </Fill>
      </Row>
      {order.status === 'pending_payment' && (
        <Countdown seconds={order.secondsToPay} readAt={readAt} />
      )}
      <Timeline steps={stepsOf(order, t)} />
      {buttons.length > 0 && (
        <Row wrap>
          {buttons.map((button) => (
            <Button key={button.label} compact style={styles.button} {...button} />
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.lg },
  button: { flexGrow: 1 },
  disc: {
    width: 48,
    height: 48,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
