// A count over its weight, or the weight over the count, at the end of a row.
import { StyleSheet, View } from 'react-native';
import { gramsOf } from '../../../core/stock/quantities.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useStockWords } from '../../hooks/useStockWords.js';
import { Text } from '../Text.js';

export function Quantity({ count, palette }) {
  const format = useFormat();
  const words = useStockWords();
  const [first, second] = words.inOrder(format.number(count), words.grams(gramsOf(count, palette)));
  return (
    <View style={styles.column}>
      <Text variant="strong" align="right">
        {first}
      </Text>
      <Text variant="note" tone="muted" align="right">
        {second}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ column: { minWidth: 44 } });
