// One inventory: its beads by brand and color, to search, filter and add to.
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { stockRows, summarize } from '../../../../core/stock/rows.js';
import { Button } from '../../../components/Button.js';
import { ChipGroup } from '../../../components/Chip.js';
import { SearchField } from '../../../components/Field.js';
import { IconButton } from '../../../components/IconButton.js';
import { ActionSheet } from '../../../components/overlays/ActionSheet.js';
import { Fill, Row } from '../../../components/Row.js';
import { Screen } from '../../../components/Screen.js';
import { EmptyState } from '../../../components/States.js';
import { useSheet } from '../../../hooks/useSheet.js';
import { useStockWords } from '../../../hooks/useStockWords.js';
import { GUTTER, space } from '../../../theme/index.js';
import { useInventoryActions } from '../useInventoryActions.js';
import { withInventory } from '../withInventory.js';
import { StockList } from './components/StockList.js';
import { useStockFilter } from './useStockFilter.js';

const NARROW = 360;

export const InventoryDetailScreen = withInventory(function InventoryDetail({
  inventory,
  navigation,
}) {
  const { t } = useTranslation();
  const words = useStockWords();
  const menu = useSheet();
  const isNarrow = useWindowDimensions().width < NARROW;
  const actions = useInventoryActions(inventory, { onDelete: () => navigation.goBack() });
  const rows = useMemo(() => stockRows(inventory), [inventory]);
  const summary = useMemo(() => summarize(rows), [rows]);
  const filter = useStockFilter(rows, summary);
  const { name } = inventory.fields;
  const open = useCallback(
    (screen, params) => navigation.navigate(screen, { inventoryId: inventory.id, ...params }),
    [inventory.id, navigation],
  );
  const add = { icon: 'add', label: t('inventory.add.title'), onPress: () => open('AddStock') };

  const empty = rows.length ? (
    <EmptyState {...filter.nothingFound} />
  ) : (
    <EmptyState
      icon="color-palette-outline"
      title={t('inventory.detail.emptyTitle')}
      message={t('inventory.detail.emptyMessage')}
      action={{ ...add, label: t('inventory.detail.addFirst') }}
    />
  );

  return (
    <Screen
      aboveTabs
      title={name}
      subtitle={words.totals(summary)}
      actions={
        isNarrow ? (
          <IconButton selected aria-selected={undefined} {...add} />
        ) : (
          <Button compact variant="filled" {...add} />
        )
      }
    >
      <View style={styles.controls}>
        <Row gap={0}>
          <Fill style={styles.search}>
            <SearchField placeholder={t('inventory.detail.search')} {...filter.search} />
          </Fill>
          <IconButton
            icon="time-outline"
            label={t('inventory.log.title')}
            onPress={() => open('StockLog')}
          />
          <IconButton
            icon="ellipsis-horizontal"
            label={t('inventory.optionsFor', { name })}
            onPress={menu.open}
          />
        </Row>
        {rows.length > 0 && (
          <ChipGroup scroll onPage label={t('inventory.detail.filter')} {...filter.chips} />
        )}
      </View>
      <StockList rows={filter.rows} filterKey={filter.key} empty={empty} onOpen={open} />
      <ActionSheet title={name} actions={actions} {...menu.props} />
    </Screen>
  );
});

const styles = StyleSheet.create({
  controls: { padding: GUTTER, paddingBottom: 0, gap: space.xs },
  search: { marginRight: space.xs },
});
