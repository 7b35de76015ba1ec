// What a step of the log did to the count: the beads moved, then the shortfall or what was left.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text.js';
import { useStockWords } from '../../../hooks/useStockWords.js';

export function Change({ moves, undone }) {
  const { t } = useTranslation();
  const words = useStockWords();
  const total = (name) => moves.reduce((sum, move) => sum + move[name], 0);
  const [delta, shortfall] = [total('delta'), total('shortfall')];
  const left = moves.length === 1 && t('inventory.log.left', { beads: total('count') });
  const outcome = shortfall ? t('inventory.log.short', { beads: shortfall }) : left;
  const note = undone ? t('inventory.takeBack.done') : outcome;
  return (
    <View>
      <Text
        variant="strong"
        align="right"
        tone={delta > 0 && !undone ? 'success' : 'text'}
        style={undone && styles.undone}
      >
        {words.change(delta)}
      </Text>
      {note && (
        <Text variant="note" align="right" tone={shortfall && !undone ? 'danger' : 'muted'}>
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ undone: { textDecorationLine: 'line-through' } });
