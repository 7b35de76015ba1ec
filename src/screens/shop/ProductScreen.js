// One product: pictures, price and description, and the two ways to buy it.
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { lineFor, mostOf } from '../../../core/shop/cart.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { PictureGallery } from '../../components/commerce/PictureGallery.js';
import { Price } from '../../components/commerce/Price.js';
import { Icon } from '../../components/Icon.js';
import {
  PullToRefresh,
  QueryOfflineBanner,
  QueryPlaceholder,
} from '../../components/QueryStates.js';
import { Row } from '../../components/Row.js';
import { Screen } from '../../components/Screen.js';
import { EmptyState } from '../../components/States.js';
import { Stepper } from '../../components/Stepper.js';
import { Text } from '../../components/Text.js';
import { useIsWide } from '../../hooks/useIsWide.js';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus.js';
import { useSignInFirst } from '../../hooks/useSignInFirst.js';
import { GUTTER, space } from '../../theme/index.js';
import { CartButton } from './components/CartButton.js';
import { StockBadge } from './components/StockBadge.js';
import { productQuery } from './shopQueries.js';
import { useAddToCart } from './useAddToCart.js';
import { useBrowseAction } from './useBrowseAction.js';

const PROMISES = {
  shipping: 'cube-outline',
  alipay: 'logo-alipay',
  refund: 'shield-checkmark-outline',
};

function Details({ product, isWide, buttons, children }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.stack, isWide && styles.sideBySide]}>
      <View style={isWide && styles.half}>
        <PictureGallery urls={product.images} />
      </View>
      <View style={[styles.stack, isWide && styles.half]}>
        <Card>
          <Row spread wrap>
            <Price fen={product.priceFen} variant="title" />
            <StockBadge always stock={product.stock} />
          </Row>
          <Text role="heading" variant="heading">
            {product.title}
          </Text>
          {children}
          {Boolean(product.description) && <Text tone="muted">{product.description}</Text>}
        </Card>
        {isWide && buttons}
        <Card>
          {Object.entries(PROMISES).map(([name, icon]) => (
            <Row key={name} gap={space.md}>
              <Icon name={icon} tone="muted" />
              <Text variant="subtitle" style={styles.half}>
                {t(`shop.promises.${name}`)}
              </Text>
            </Row>
          ))}
        </Card>
      </View>
    </View>
  );
}

export function ProductScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useQuery(productQuery(route.params.productId));
  useRefreshOnFocus(query.refetch);
  const add = useAddToCart();
  const signInFirst = useSignInFirst();
  const browse = useBrowseAction();
  const isWide = useIsWide();
  const [wanted, setWanted] = useState(1);
  const product = query.data;
  const isGone = query.error?.code === 'shop.productGone';

  if (isGone || !product) {
    return (
      <Screen title={t('common.tabs.shop')} actions={<CartButton />}>
        {isGone ? (
          <EmptyState icon="storefront-outline" title={t('shop.withdrawn')} action={browse} />
        ) : (
          <QueryPlaceholder query={query} />
        )}
      </Screen>
    );
  }

  const quantity = Math.min(wanted, mostOf(product));
  const buyNow = () =>
    signInFirst(() => navigation.navigate('Checkout', { lines: [lineFor(product, quantity)] }));
  const buttons =
    quantity === 0 ? (
      <Button {...browse} />
    ) : (
      <Row>
        <Button
          label={t('shop.addToCart')}
          onPress={() => add(product, quantity)}
          style={styles.half}
        />
        <Button variant="filled" label={t('shop.buyNow')} onPress={buyNow} style={styles.half} />
      </Row>
    );

  return (
    <Screen
      scroll
      title={t(`shop.categories.${product.category}`)}
      actions={<CartButton />}
      width="full"
      footer={!isWide && buttons}
      refreshControl={<PullToRefresh query={query} />}
    >
      <QueryOfflineBanner query={query} />
      <Details product={product} isWide={isWide} buttons={buttons}>
        {quantity > 0 && (
          <Row spread>
            <Text variant="label">{t('shop.quantity')}</Text>
            <Stepper
              label={t('shop.quantity')}
              value={quantity}
              min={1}
              max={mostOf(product)}
              onChange={setWanted}
            />
          </Row>
        )}
      </Details>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stack: { gap: GUTTER },
  sideBySide: { flexDirection: 'row' },
  half: { flex: 1 },
});
