// An amount of money, in the accent color.
import { useFormat } from '../../hooks/useFormat.js';
import { Text } from '../Text.js';

export function Price({ fen, ...text }) {
  return (
    <Text variant="strong" tone="accent" {...text}>
      {useFormat().money(fen)}
    </Text>
  );
}
