// The orders that the user has placed in the shop.
import { useTranslation } from 'react-i18next';
import { ORDER_FILTERS } from '../../../core/shop/orders.js';
import { Screen } from '../../components/Screen.js';
import { SignInPrompt } from '../../components/SignInPrompt.js';
import { useUser } from '../../stores/sessionStore.js';
import { OrderList } from './components/OrderList.js';
import { ordersQuery } from './shopQueries.js';
import { useBrowseAction } from './useBrowseAction.js';

export function ShopOrdersScreen() {
  const { t } = useTranslation();
  const user = useUser();
  const browse = useBrowseAction();
  return (
    <Screen title={t('shop.orders.title')}>
      {user ? (
        <OrderList
          role="buyer"
          filters={ORDER_FILTERS.map((value) => ({ value, label: t(`shop.status.${value}`) }))}
          queryFor={ordersQuery}
          empty={{ message: t('shop.orders.emptyHint'), action: browse }}
        />
      ) : (
        <SignInPrompt icon="cube-outline" message={t('shop.orders.signIn')} />
      )}
    </Screen>
  );
}
