// One entry of the log in full: each bead that it moved, its pattern, and a way to take it back.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { colorLabel } from '../../../../core/palettes/index.js';
import { getBead } from '../../../../core/stock/beads.js';
import { canUndo } from '../../../../core/stock/ledger.js';
import { Bead } from '../../../components/beads/Bead.js';
import { Button } from '../../../components/Button.js';
import { ListRow } from '../../../components/ListRow.js';
import { Sheet } from '../../../components/overlays/Sheet.js';
import { useStockWords } from '../../../hooks/useStockWords.js';
import { usePatterns } from '../../../stores/patternStore.js';
import { useTakeBack } from '../useTakeBack.js';
import { Change } from './Change.js';
import { useEntryWords } from './useEntryWords.js';

function MoveRow({ move }) {
  const words = useStockWords();
  const { color, palette } = getBead(move.bead);
  return (
    <ListRow
      left={<Bead hex={color.hex} size={32} />}
      title={colorLabel(color)}
      subtitle={words.range(palette)}
      right={<Change moves={[move]} />}
    />
  );
}

function PatternRow({ entry: { patternId, patternTitle }, onLeave }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const exists = usePatterns(({ patterns }) => patternId in patterns);
  const open = () => {
    onLeave();
    navigation.navigate('Editor', { patternId });
  };
  return (
    <ListRow
      icon="grid-outline"
      title={patternTitle}
      subtitle={t('inventory.log.patternId', { id: patternId })}
      onPress={exists ? open : undefined}
    />
  );
}

export function EntrySheet({ inventoryId, step, ...sheet }) {
  const { t } = useTranslation();
  const { title, when } = useEntryWords(step);
  const takeBack = useTakeBack();
  const { entry, moves, undone } = step;
  const footer = canUndo(step) && (
    <Button
      icon="arrow-undo-outline"
      label={t('inventory.takeBack.action')}
      onPress={() => takeBack.ask(inventoryId, entry)}
    />
  );
  const subtitle = undone ? `${when} · ${t('inventory.takeBack.done')}` : when;
  return (
    <Sheet flush scroll={false} title={title} subtitle={subtitle} footer={footer} {...sheet}>
      {entry.patternId && <PatternRow entry={entry} onLeave={sheet.onClose} />}
      <FlatList
        data={moves.filter((move) => getBead(move.bead))}
        keyExtractor={(move) => move.bead}
        renderItem={({ item }) => <MoveRow move={item} />}
      />
    </Sheet>
  );
}
