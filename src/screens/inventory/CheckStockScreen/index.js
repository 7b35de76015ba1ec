// Check stock: what a pattern needs against what an inventory has, once there are both.
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/Screen.js';
import { EmptyState, ErrorState } from '../../../components/States.js';
import { usePattern } from '../../../hooks/usePattern.js';
import { useInventoryStore } from '../../../stores/inventoryStore.js';
import { useStockSettings } from '../../../stores/stockSettingsStore.js';
import { useCreateInventory } from '../useInventoryActions.js';
import { StockCheck } from './components/StockCheck.js';

const choose = (inventoryId) => useStockSettings.setState({ inventoryId });

export function CheckStockScreen({ route }) {
  const { t } = useTranslation();
  const { pattern, error } = usePattern(route.params.patternId);
  const inventories = useInventoryStore((state) => state.inventories);
  const chosenId = useStockSettings((settings) => settings.inventoryId);
  const create = useCreateInventory(choose);
  const inventory = inventories.find(({ id }) => id === chosenId) ?? inventories[0];
  const header = { title: t('inventory.check.title'), subtitle: pattern?.title };

  function whatIsMissing() {
    if (error) return <ErrorState error={error} />;
    if (!pattern.cells.some(Boolean)) {
      return (
        <EmptyState
          icon="grid-outline"
          title={t('inventory.check.blankTitle')}
          message={t('inventory.check.blankMessage')}
        />
      );
    }
    return (
      !inventory && (
        <EmptyState
          icon="file-tray-stacked-outline"
          title={t('inventory.list.emptyTitle')}
          message={t('inventory.list.emptyMessage')}
          action={{
            variant: 'filled',
            icon: 'add',
            label: t('inventory.list.create'),
            onPress: create,
          }}
        />
      )
    );
  }

  const missing = whatIsMissing();
  if (missing)
    return (
      <Screen scroll {...header}>
        {missing}
      </Screen>
    );
  return (
    <StockCheck
      header={header}
      pattern={pattern}
      inventory={inventory}
      onChooseInventory={choose}
    />
  );
}
