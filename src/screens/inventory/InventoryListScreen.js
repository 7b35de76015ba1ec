// A card for each inventory.
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { Screen } from '../../components/Screen.js';
import { EmptyState } from '../../components/States.js';
import { useInventoryStore } from '../../stores/inventoryStore.js';
import { InventoryCard } from './components/InventoryCard.js';
import { useCreateInventory } from './useInventoryActions.js';

export function InventoryListScreen({ navigation }) {
  const { t } = useTranslation();
  const inventories = useInventoryStore((state) => state.inventories);
  const open = (inventoryId) => navigation.navigate('InventoryDetail', { inventoryId });
  const create = {
    variant: 'filled',
    icon: 'add',
    label: t('inventory.list.create'),
    onPress: useCreateInventory(open),
  };
  const count = inventories.length;
  const subtitle = count ? t('inventory.list.count', { count }) : t('inventory.list.private');

  return (
    <Screen tab scroll title={t('common.tabs.inventory')} subtitle={subtitle}>
      {count ? (
        <Button {...create} />
      ) : (
        <EmptyState
          icon="file-tray-stacked-outline"
          title={t('inventory.list.emptyTitle')}
          message={t('inventory.list.emptyMessage')}
          action={create}
        />
      )}
      {inventories.map((inventory) => (
        <InventoryCard
          key={inventory.id}
          inventory={inventory}
          onPress={() => open(inventory.id)}
        />
      ))}
    </Screen>
  );
}
