// Says, over the editor's canvas, that an LED screen is following the drawing, or has stopped.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLedStatus } from '../hooks/useLedStatus.js';
import { TOUCH_SIZE } from '../theme/index.js';
import { Badge } from './Badge.js';
import { Touchable } from './Touchable.js';

export function LedStatusPill({ patternId, onPress, style }) {
  const { t } = useTranslation();
  const status = useLedStatus(patternId);
  if (!status) return null;
  const label = t('led.pill', { status: status.label });
  return (
    <Touchable label={label} onPress={onPress} style={[styles.target, style]}>
      <Badge icon="bluetooth" label={label} tone={status.tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ target: { minHeight: TOUCH_SIZE, justifyContent: 'center' } });
