// Hands a screen the inventory that its route names, or says that another device deleted it.
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen.js';
import { EmptyState } from '../../components/States.js';
import { useInventory } from '../../stores/inventoryStore.js';

export const withInventory = (Content) =>
  function InventoryScreen({ route, navigation }) {
    const { t } = useTranslation();
    const inventory = useInventory(route.params.inventoryId);
    if (inventory)
      return <Content inventory={inventory} navigation={navigation} {...route.params} />;
    return (
      <Screen title={t('common.tabs.inventory')}>
        <EmptyState
          icon="file-tray-outline"
          title={t('inventory.errors.gone')}
          action={{ label: t('common.close'), onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  };
