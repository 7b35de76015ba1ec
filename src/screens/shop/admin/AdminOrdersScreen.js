// Every order, for the operator, starting on those to ship or on those where a refund is asked.
import { useTranslation } from 'react-i18next';
import { ORDER_FILTERS } from '../../../../core/shop/orders.js';
import { Screen } from '../../../components/Screen.js';
import { OrderList } from '../components/OrderList.js';
import { allOrdersQuery } from '../shopQueries.js';

function AdminOrders({ first, title }) {
  const { t } = useTranslation();
  const filters = [...new Set([first, ...ORDER_FILTERS])].map((value) => ({
    value,
    label: t(value === 'paid' ? 'shop.admin.toShip' : `shop.status.${value}`),
  }));
  return (
    <Screen title={t(title)}>
      <OrderList
        role="operator"
        filters={filters}
        queryFor={allOrdersQuery}
        empty={{ message: t('shop.admin.noOrdersHint') }}
      />
    </Screen>
  );
}

export const AdminShippingScreen = () => <AdminOrders first="paid" title="shop.admin.shipping" />;

export const AdminRefundsScreen = () => (
  <AdminOrders first="refund_asked" title="shop.admin.refunds" />
);
