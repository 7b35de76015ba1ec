// A small status word: neutral, or with the tone success, warning, danger or info.
import { StyleSheet } from 'react-native';
import { radius, space, useTheme } from '../theme/index.js';
import { Icon } from './Icon.js';
import { Row } from './Row.js';
import { Text } from './Text.js';

export function Badge({ label, icon, tone = 'text', style }) {
  const theme = useTheme();
  const backgroundColor = theme[`${tone}Soft`] ?? theme.chip;
  return (
    <Row gap={space.xs} style={[styles.badge, { backgroundColor }, style]}>
      {icon && <Icon name={icon} size={13} tone={tone} />}
      <Text variant="tag" tone={tone} numberOfLines={1}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: space.sm, paddingVertical: 3, borderRadius: radius.round },
});
