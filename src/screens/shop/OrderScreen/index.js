// One order, for its buyer or the operator: where it stands, where it goes and what is in it.
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.js';
import { AddressRow } from '../../../components/commerce/Address.js';
import { TrackingRow } from '../../../components/commerce/Tracking.js';
import { Section } from '../../../components/ListRow.js';
import {
  PullToRefresh,
  QueryOfflineBanner,
  QueryPlaceholder,
} from '../../../components/QueryStates.js';
import { Screen } from '../../../components/Screen.js';
import { LineList } from '../components/LineList.js';
import { LineRow } from '../components/LineRow.js';
import { Total } from '../components/Total.js';
import { orderQuery } from '../shopQueries.js';
import { RefundNotices } from './components/RefundNotices.js';
import { StatusCard } from './components/StatusCard.js';
import { useOrderActions } from './useOrderActions.js';

const POLL_MS = { alipay: 3000, operator: 20_000 };

/** Who is expected to move the order on while it is open, if anyone. */
function awaited({ status, refunds, refundState }) {
  if (status === 'pending_payment' || refunds.some((refund) => refund.status === 'pending'))
    return 'alipay';
  return status === 'paid' || refundState === 'asked' ? 'operator' : null;
}

function LoadedOrder({ query, navigation, role = 'buyer', payAtOnce }) {
  const { t } = useTranslation();
  const order = query.data;
  const { main, others, sheets } = useOrderActions(query, role, payAtOnce);
  const header = (
    <>
      <QueryOfflineBanner query={query} />
      <RefundNotices order={order} />
      <StatusCard
        order={order}
        readAt={query.dataUpdatedAt}
        withHint={role === 'buyer'}
        buttons={others}
      />
      {order.address && (
        <Section title={t('shop.order.delivery')}>
          {order.tracking && <TrackingRow tracking={order.tracking} />}
          <AddressRow address={order.address} />
        </Section>
      )}
    </>
  );
  const open = ({ productId }) => navigation.navigate('Product', { productId });
  return (
    <Screen
      width="form"
      title={t('shop.order.title', { number: order.number })}
      footer={main && <Button variant="filled" {...main} />}
    >
      <LineList
        data={order.lines.map((line) => ({ line }))}
        header={header}
        title={t('shop.checkout.goods')}
        renderLine={({ line }) => <LineRow line={line} onOpen={() => open(line)} />}
        total={<Total lines={order.lines} />}
        note={order.paymentId && t('shop.order.paymentId', { number: order.paymentId })}
        refreshControl={<PullToRefresh query={query} />}
      />
      {sheets}
    </Screen>
  );
}

export function OrderScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { orderId, ...params } = route.params;
  const query = useQuery({
    ...orderQuery(orderId),
    refetchInterval: ({ state }) => state.data && POLL_MS[awaited(state.data)],
  });
  if (query.data) return <LoadedOrder query={query} navigation={navigation} {...params} />;
  return (
    <Screen title={t('shop.order.plainTitle')}>
      <QueryPlaceholder query={query} />
    </Screen>
  );
}
