// The cart: quantities, what has changed in the shop since, and the way to checkout.
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { mostOf, reviewLine } from '../../../core/shop/cart.js';
import { Button } from '../../components/Button.js';
import { IconButton } from '../../components/IconButton.js';
import { Section } from '../../components/ListRow.js';
import { Fill, Row } from '../../components/Row.js';
import { Screen } from '../../components/Screen.js';
import { EmptyState } from '../../components/States.js';
import { Stepper } from '../../components/Stepper.js';
import { useAction } from '../../hooks/useAction.js';
import { useSignInFirst } from '../../hooks/useSignInFirst.js';
import { putInCart, removeFromCart, returnToCart, useCartLines } from '../../stores/cartStore.js';
import { showToast } from '../../stores/toastStore.js';
import { LineList } from './components/LineList.js';
import { LineRow } from './components/LineRow.js';
import { ReviewNotices } from './components/ReviewNotices.js';
import { Total } from './components/Total.js';
import { UnpaidBanner } from './components/UnpaidBanner.js';
import { useBrowseAction } from './useBrowseAction.js';
import { useReviewedLines } from './useReviewedLines.js';

// Memoized, so that a tap in a long cart redraws one line.
const CartLine = memo(function CartLine({ line, product }) {
  const { offer, changes } = reviewLine(line, product);
  const navigation = useNavigation();
  const { t } = useTranslation();
  const [undo] = useAction(() => returnToCart([line]));

  function remove() {
    removeFromCart([line]);
    showToast(t('shop.cart.removed'), { action: { label: t('common.undo'), onPress: undo } });
  }

  const controls = (
    <Row gap={0}>
      <Fill>
        {offer && (
          <Stepper
            label={offer.title}
            value={offer.quantity}
            min={1}
            max={mostOf(product)}
            onChange={(quantity) => putInCart({ ...offer, quantity })}
          />
        )}
      </Fill>
      <IconButton
        icon="trash-outline"
        size={20}
        tone="muted"
        label={t('shop.cart.remove', { title: line.title })}
        onPress={remove}
      />
    </Row>
  );
  const open = () => navigation.navigate('Product', { productId: line.productId });
  return <LineRow line={line} offer={offer} changes={changes} controls={controls} onOpen={open} />;
});

export function CartScreen({ navigation }) {
  const { t } = useTranslation();
  const { query, reviews, offers } = useReviewedLines(useCartLines());
  const signInFirst = useSignInFirst();
  const browse = useBrowseAction();

  if (reviews.length === 0) {
    return (
      <Screen title={t('shop.cart.title')}>
        <EmptyState
          icon="cart-outline"
          title={t('shop.cart.empty')}
          message={t('shop.cart.emptyHint')}
          action={browse}
        />
      </Screen>
    );
  }

  const header = (
    <>
      <UnpaidBanner />
      <ReviewNotices query={query} reviews={reviews} />
    </>
  );
  const footer = (
    <>
      <Section>
        <Total lines={offers} />
      </Section>
      <Button
        variant="filled"
        icon="bag-check-outline"
        label={t('shop.cart.checkOut')}
        disabled={offers.length === 0}
        onPress={() => signInFirst(() => navigation.navigate('Checkout'))}
      />
    </>
  );
  return (
    <Screen width="form" title={t('shop.cart.title')} footer={footer}>
      <LineList
        data={reviews}
        header={header}
        renderLine={({ line, product }) => <CartLine line={line} product={product} />}
      />
    </Screen>
  );
}
