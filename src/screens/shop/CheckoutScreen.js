// Checkout, for the cart or for the `lines` of "Buy now": the address, a last look, and paying.
import { useTranslation } from 'react-i18next';
import { totalOf } from '../../../core/shop/cart.js';
import { RESERVATION_MINUTES } from '../../../core/shop/orders.js';
import { Button } from '../../components/Button.js';
import { AddressRow, AddressSheet } from '../../components/commerce/Address.js';
import { Section } from '../../components/ListRow.js';
import { Screen } from '../../components/Screen.js';
import { useAction } from '../../hooks/useAction.js';
import { useDeliveryAddress } from '../../hooks/useDeliveryAddress.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useSheet } from '../../hooks/useSheet.js';
import { queryClient } from '../../services/api/queryClient.js';
import { shopApi } from '../../services/api/shopApi.js';
import { removeFromCart, useCartLines } from '../../stores/cartStore.js';
import { LineList } from './components/LineList.js';
import { LineRow } from './components/LineRow.js';
import { ReviewNotices } from './components/ReviewNotices.js';
import { Total } from './components/Total.js';
import { orderQuery } from './shopQueries.js';
import { useReviewedLines } from './useReviewedLines.js';

const FINISHED_STEPS = ['Cart', 'Checkout'];

export function CheckoutScreen({ navigation, route }) {
  const { t } = useTranslation();
  const format = useFormat();
  const cartLines = useCartLines();
  const ownLines = route.params?.lines;
  const { query, reviews, offers } = useReviewedLines(ownLines ?? cartLines);
  const [address, setAddress] = useDeliveryAddress();
  const addressSheet = useSheet();

  function goToPay(order) {
    queryClient.setQueryData(orderQuery(order.id).queryKey, order);
    const kept = navigation.getState().routes.filter(({ name }) => !FINISHED_STEPS.includes(name));
    const next = { name: 'ShopOrder', params: { orderId: order.id, payAtOnce: true } };
    navigation.reset({ index: kept.length, routes: [...kept, next] });
  }

  const [placeOrder, busy] = useAction(async () => {
    try {
      const order = await shopApi.checkout(offers, address);
      if (navigation.isFocused()) goToPay(order);
      if (!ownLines) removeFromCart(offers);
    } catch (error) {
      if (error.code === 'shop.cartChanged') await query.refetch();
      throw error;
    }
  });

  const footer = address ? (
    <Button
      variant="filled"
      icon="logo-alipay"
      label={t('payments.payAmount', { amount: format.money(totalOf(offers)) })}
      busy={busy}
      disabled={offers.length === 0}
      onPress={placeOrder}
    />
  ) : (
    <Button
      variant="filled"
      icon="arrow-forward"
      label={t('shop.checkout.continue')}
      onPress={addressSheet.open}
    />
  );

  const header = (
    <>
      <ReviewNotices query={query} reviews={reviews} />
      <Section title={t('shop.checkout.deliverTo')}>
        <AddressRow address={address} onEdit={addressSheet.open} />
      </Section>
    </>
  );

  return (
    <Screen width="form" title={t('shop.checkout.title')} footer={footer}>
      <LineList
        data={reviews}
        header={header}
        title={t('shop.checkout.goods')}
        renderLine={(review) => <LineRow {...review} />}
        total={<Total lines={offers} />}
        note={t('shop.checkout.reserved', { minutes: RESERVATION_MINUTES })}
      />
      <AddressSheet address={address} onSubmit={setAddress} {...addressSheet.props} />
    </Screen>
  );
}
