// One product on the shelf: picture, title, price and a button that adds it to the cart.
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card.js';
import { Price } from '../../../components/commerce/Price.js';
import { IconButton } from '../../../components/IconButton.js';
import { Text } from '../../../components/Text.js';
import { Touchable } from '../../../components/Touchable.js';
import { queryClient } from '../../../services/api/queryClient.js';
import { space, TOUCH_SIZE, type } from '../../../theme/index.js';
import { productQuery } from '../shopQueries.js';
import { useAddToCart } from '../useAddToCart.js';
import { ProductPicture } from './ProductPicture.js';
import { StockBadge } from './StockBadge.js';

// Memoized, so that typing a search redraws no card.
export const ProductCard = memo(function ProductCard({ product }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const add = useAddToCart();
  const { title, images, priceFen, stock } = product;

  function open() {
    // The page then opens at once, and offline too.
    queryClient.setQueryData(productQuery(product.id).queryKey, product);
    navigation.navigate('Product', { productId: product.id });
  }

  return (
    <Card flush>
      <Touchable onPress={open}>
        <ProductPicture url={images[0]} faded={stock === 0} />
        <View style={styles.caption}>
          <Text variant="label" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <Price fen={priceFen} style={styles.price} />
        </View>
        <StockBadge stock={stock} style={styles.badge} />
      </Touchable>
      {stock > 0 && (
        <IconButton
          icon="add"
          variant="soft"
          label={t('shop.addNamed', { title })}
          onPress={() => add(product, 1)}
          style={styles.add}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  caption: {
    padding: space.md,
    paddingTop: space.sm + 2,
    paddingBottom: space.lg + 1,
    gap: space.md,
  },
  title: { minHeight: 2 * type.label.lineHeight },
  price: { marginRight: TOUCH_SIZE - space.sm },
  badge: { position: 'absolute', top: space.sm, left: space.sm },
  add: { position: 'absolute', right: 6, bottom: 6 },
});
