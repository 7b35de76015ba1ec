// One bead in an inventory: its amount, ways to change that, and its log.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colorLabel } from '../../../../core/palettes/index.js';
import { getBead } from '../../../../core/stock/beads.js';
import { defaultThreshold } from '../../../../core/stock/fields.js';
import { readThreshold } from '../../../../core/stock/quantities.js';
import { stockRow } from '../../../../core/stock/rows.js';
import { IconButton } from '../../../components/IconButton.js';
import { ListRow, Section, SectionTitle } from '../../../components/ListRow.js';
import { Screen } from '../../../components/Screen.js';
import { useAction } from '../../../hooks/useAction.js';
import { useStockWords } from '../../../hooks/useStockWords.js';
import { askText, confirm } from '../../../stores/dialogStore.js';
import { useStockroom } from '../../../stores/inventoryStore.js';
import { GUTTER } from '../../../theme/index.js';
import { LogList } from '../components/LogList.js';
import { withInventory } from '../withInventory.js';
import { AddSheet } from './components/AddSheet.js';
import { AdjustSheet } from './components/AdjustSheet.js';
import { AmountCard } from './components/AmountCard.js';

export const StockItemScreen = withInventory(function StockItem({
  inventory,
  beadKey,
  navigation,
}) {
  const { t, i18n } = useTranslation();
  const words = useStockWords();
  const stockroom = useStockroom();
  const [sheet, setSheet] = useState(null);
  const row = stockRow(inventory, getBead(beadKey));
  const { color, palette } = row.bead;

  const [setThreshold] = useAction(async () => {
    const answer = await askText({
      title: t('inventory.threshold.title'),
      message: t('inventory.threshold.forOne', { beads: defaultThreshold(inventory.fields) }),
      label: t('inventory.threshold.label'),
      hint: t('inventory.threshold.hint'),
      inputMode: 'numeric',
      initialValue: String(row.ownThreshold ?? ''),
      confirmLabel: t('common.save'),
      read: (typed) => ({ threshold: typed.trim() ? readThreshold(typed, i18n.language) : null }),
    });
    if (answer) await stockroom.setThreshold(inventory.id, beadKey, answer.threshold);
  });

  const [remove] = useAction(async () => {
    const isSure = await confirm({
      title: t('inventory.item.removeTitle', { bead: words.bead(row.bead) }),
      message: t('inventory.item.removeMessage'),
      confirmLabel: t('common.remove'),
      destructive: true,
    });
    if (!isSure) return;
    await stockroom.adjust(
      inventory.id,
      { bead: beadKey, count: null },
      t('inventory.item.removed'),
    );
    navigation.goBack();
  });

  const header = (
    <View>
      <View style={styles.cards}>
        <AmountCard row={row} onAdd={() => setSheet('add')} onAdjust={() => setSheet('adjust')} />
        <Section>
          <ListRow
            icon="flag-outline"
            title={t('inventory.threshold.title')}
            value={t(`inventory.threshold.${row.threshold ? 'below' : 'off'}`, {
              beads: row.threshold,
            })}
            onPress={setThreshold}
          />
        </Section>
      </View>
      <SectionTitle>{t('inventory.log.title')}</SectionTitle>
    </View>
  );
  const sheetProps = { inventoryId: inventory.id, row, onHidden: () => setSheet(null) };

  return (
    <Screen
      title={colorLabel(color)}
      subtitle={`${words.range(palette)} · ${inventory.fields.name}`}
      actions={<IconButton icon="trash-outline" label={t('common.remove')} onPress={remove} />}
    >
      <LogList inventory={inventory} bead={beadKey} header={header} />
      {sheet === 'add' && <AddSheet {...sheetProps} />}
      {sheet === 'adjust' && <AdjustSheet {...sheetProps} />}
    </Screen>
  );
});

const styles = StyleSheet.create({ cards: { paddingVertical: GUTTER, gap: GUTTER } });
