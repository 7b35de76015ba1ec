// Themed text. `variant` is a key of the type scale and `tone` a color token.
import { Text as NativeText } from 'react-native';
import { type, useTheme } from '../theme/index.js';

const TABULAR = { fontVariant: ['tabular-nums'] };

export function Text({ variant = 'body', tone = 'text', align, style, ...props }) {
  const theme = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={1.6}
      style={[type[variant], TABULAR, { color: theme[tone], textAlign: align }, style]}
      {...props}
    />
  );
}
