// Every change to an inventory.
import { useTranslation } from 'react-i18next';
import { SectionTitle } from '../../components/ListRow.js';
import { Screen } from '../../components/Screen.js';
import { LogList } from './components/LogList.js';
import { withInventory } from './withInventory.js';

export const StockLogScreen = withInventory(function StockLog({ inventory }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('inventory.log.title')} subtitle={inventory.fields.name}>
      <LogList
        inventory={inventory}
        header={<SectionTitle>{t('inventory.log.newestFirst')}</SectionTitle>}
      />
    </Screen>
  );
});
