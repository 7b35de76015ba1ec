// Leads back to an order that still waits for payment, such as one whose checkout lost its answer.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner.js';
import { usePagedQuery } from '../../../hooks/usePagedQuery.js';
import { useRefreshOnFocus } from '../../../hooks/useRefreshOnFocus.js';
import { useUser } from '../../../stores/sessionStore.js';
import { STATUS_LOOKS } from '../orderLooks.js';
import { ordersQuery } from '../shopQueries.js';

function LatestUnpaid() {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const {
    items: [order],
    error,
    refetch,
  } = usePagedQuery(ordersQuery({ filter: 'pending_payment' }));
  useRefreshOnFocus(refetch);
  if (!order || error) return null;
  const open = () => navigation.navigate('ShopOrder', { orderId: order.id });
  return (
    <Banner
      message={t('shop.orders.unpaid', { number: order.number })}
      action={{ label: t('shop.orders.open'), onPress: open }}
      {...STATUS_LOOKS.pending_payment}
    />
  );
}

export const UnpaidBanner = () => useUser() && <LatestUnpaid />;
