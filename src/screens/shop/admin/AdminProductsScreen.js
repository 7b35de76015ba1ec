// Every product, on sale or not, for the operator to edit.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/Badge.js';
import { Button } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { Price } from '../../../components/commerce/Price.js';
import { Icon } from '../../../components/Icon.js';
import { PagedList } from '../../../components/PagedList.js';
import { Fill, Row } from '../../../components/Row.js';
import { Screen } from '../../../components/Screen.js';
import { Text } from '../../../components/Text.js';
import { space } from '../../../theme/index.js';
import { ProductPicture } from '../components/ProductPicture.js';
import { allProductsQuery } from '../shopQueries.js';
import { useProductSearch } from '../useProductSearch.js';

function ProductRow({ product: { title, images, priceFen, stock, active }, onOpen }) {
  const { t } = useTranslation();
  return (
    <Card onPress={onOpen} style={styles.row}>
      <ProductPicture isPrivate={!active} url={images[0]} size={56} faded={!active} />
      <Fill style={styles.words}>
        <Text variant="label">{title}</Text>
        <Row wrap>
          <Price fen={priceFen} />
          <Badge
            tone={stock === 0 ? 'danger' : 'text'}
            label={t('shop.admin.stockCount', { stock })}
          />
          {!active && (
            <Badge tone="warning" icon="eye-off-outline" label={t('shop.admin.hidden')} />
          )}
        </Row>
      </Fill>
      <Icon name="chevron-forward" size={18} tone="muted" />
    </Card>
  );
}

export function AdminProductsScreen({ navigation }) {
  const { t } = useTranslation();
  const { query, field, noMatches } = useProductSearch(allProductsQuery);
  const edit = (product) => navigation.navigate('AdminProduct', { product });
  const empty = noMatches ?? {
    icon: 'pricetags-outline',
    title: t('shop.admin.noProducts'),
    message: t('shop.admin.noProductsHint'),
  };
  const footer = (
    <Button
      variant="filled"
      icon="add"
      label={t('shop.admin.newProduct')}
      onPress={() => edit(null)}
    />
  );
  return (
    <Screen title={t('shop.admin.products')} footer={footer}>
      <PagedList
        query={query}
        header={field}
        empty={empty}
        renderItem={({ item }) => <ProductRow product={item} onOpen={() => edit(item)} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: space.md },
  words: { gap: space.xs },
});
