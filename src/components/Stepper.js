// A small whole number with minus and plus.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../theme/index.js';
import { IconButton } from './IconButton.js';
import { Row } from './Row.js';
import { Text } from './Text.js';

export function Stepper({ label, value, text = value, min, max, step = 1, onChange }) {
  const { t } = useTranslation();
  return (
    <Row gap={space.xs}>
      <IconButton
        icon="remove"
        size={18}
        variant="soft"
        label={t('common.decrease', { label })}
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Text variant="strong" align="center" aria-live="polite" style={styles.value}>
        {text}
      </Text>
      <IconButton
        icon="add"
        size={18}
        variant="soft"
        label={t('common.increase', { label })}
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 32 } });
