// The table of needed, on hand and short, with Deduct beneath it.
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { checkStock } from '../../../../../core/stock/checkStock.js';
import { coverShortfalls } from '../../../../../core/stock/substitutes.js';
import { Button } from '../../../../components/Button.js';
import { Card } from '../../../../components/Card.js';
import { CardSlice, SliceList } from '../../../../components/CardSlice.js';
import { IconButton } from '../../../../components/IconButton.js';
import { Screen } from '../../../../components/Screen.js';
import { InventoryField } from '../../../../components/stock/InventoryField.js';
import { WasteField } from '../../../../components/stock/WasteField.js';
import { useSheet } from '../../../../hooks/useSheet.js';
import { useStockSettings } from '../../../../stores/stockSettingsStore.js';
import { showToast } from '../../../../stores/toastStore.js';
import { GUTTER } from '../../../../theme/index.js';
import { useDeduction } from '../useDeduction.js';
import { NeedHeadings, NeedRow } from './NeedRow.js';
import { SubstituteSheet } from './SubstituteSheet.js';
import { Verdict } from './Verdict.js';

const shortFirst = (rows) => [
  ...rows.filter((row) => row.shortfall),
  ...rows.filter((row) => !row.shortfall),
];

export function StockCheck({ header, pattern, inventory, onChooseInventory }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const wastePercent = useStockSettings((settings) => settings.wastePercent);
  const substitutes = useSheet();
  const [choicesByInventory, setChoicesByInventory] = useState({});
  const [openIndex, setOpenIndex] = useState(null);
  const { id: inventoryId, counts } = inventory;
  const choices = choicesByInventory[inventoryId];
  const result = useMemo(
    () => checkStock(pattern, counts, { wastePercent, choices }),
    [choices, counts, pattern, wastePercent],
  );
  const { deduct, busy, standing } = useDeduction(pattern, inventory, result);
  const rows = shortFirst(result.rows);
  const openRow = rows.find((row) => row.index === openIndex);

  const open = (row) => {
    setOpenIndex(row.index);
    substitutes.open();
  };
  const choose = (more) =>
    setChoicesByInventory((all) => ({ ...all, [inventoryId]: { ...choices, ...more } }));
  const cover = () => {
    const found = coverShortfalls(result.rows, counts);
    const count = Object.keys(found).length;
    choose(found);
    showToast(count ? t('inventory.check.covered', { count }) : t('inventory.check.noneClose'));
  };
  const addStock = () => {
    const indexes = rows.filter((row) => row.shortfall).map((row) => row.index);
    navigation.navigate('AddStock', { inventoryId, paletteId: pattern.paletteId, indexes });
  };
  const openList = () =>
    navigation.navigate('Export', { patternId: pattern.id, lacking: { inventoryId, choices } });

  const top = (
    <View style={styles.top}>
      <Card style={styles.fields}>
        <InventoryField
          label={t('common.tabs.inventory')}
          value={inventoryId}
          onChange={onChooseInventory}
        />
        <WasteField />
      </Card>
      <Verdict
        rows={rows}
        counts={counts}
        standing={standing}
        onOpenList={openList}
        onCover={cover}
      />
      <CardSlice isFirst>
        <NeedHeadings />
      </CardSlice>
    </View>
  );
  const isEmpty = Object.keys(counts).length === 0;
  const footer = isEmpty ? (
    <Button variant="filled" icon="add" label={t('inventory.detail.addFirst')} onPress={addStock} />
  ) : (
    <Button
      variant={standing ? 'outlined' : 'filled'}
      icon="remove-circle-outline"
      label={t(standing ? 'inventory.check.deductAgain' : 'inventory.check.deduct')}
      disabled={busy}
      onPress={deduct}
    />
  );

  return (
    <Screen
      {...header}
      footer={footer}
      actions={
        <IconButton icon="add" variant="soft" label={t('inventory.add.title')} onPress={addStock} />
      }
    >
      <SliceList
        data={rows}
        keyExtractor={(row) => String(row.index)}
        ListHeaderComponent={top}
        renderItem={({ item, index }) => (
          <CardSlice isLast={index === rows.length - 1}>
            <NeedRow row={item} onPress={() => open(item)} />
          </CardSlice>
        )}
      />
      {openRow && (
        <SubstituteSheet
          row={openRow}
          counts={counts}
          onChange={(key) => choose({ [openIndex]: key })}
          {...substitutes.props}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { paddingTop: GUTTER, gap: GUTTER },
  fields: { flexDirection: 'row' },
});
