// The Shop tab: search, the four categories and their products.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton.js';
import { MasonryGrid } from '../../components/MasonryGrid.js';
import {
  NextPageFooter,
  PullToRefresh,
  QueryOfflineBanner,
  QueryPlaceholder,
} from '../../components/QueryStates.js';
import { Screen } from '../../components/Screen.js';
import { EmptyState } from '../../components/States.js';
import { useIsWide } from '../../hooks/useIsWide.js';
import { GUTTER } from '../../theme/index.js';
import { CartButton } from './components/CartButton.js';
import { CategoryPicker } from './components/CategoryPicker.js';
import { ProductCard } from './components/ProductCard.js';
import { UnpaidBanner } from './components/UnpaidBanner.js';
import { productsQuery } from './shopQueries.js';
import { useProductSearch } from './useProductSearch.js';

export function ShopScreen({ navigation }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [category, setCategory] = useState(null);
  const { query, field, noMatches } = useProductSearch(productsQuery, { category });

  const empty = noMatches ?? {
    icon: 'storefront-outline',
    title: t('shop.emptyTitle'),
    message: t('shop.emptyHint'),
  };
  const actions = (
    <>
      <IconButton
        icon="cube-outline"
        label={t('shop.orders.title')}
        onPress={() => navigation.navigate('ShopOrders')}
      />
      <CartButton />
    </>
  );
  const header = (
    <>
      <QueryOfflineBanner query={query} />
      <UnpaidBanner />
      <View style={[styles.filters, isWide && styles.inOneLine]}>
        <View style={isWide && styles.half}>{field}</View>
        <View style={isWide && styles.half}>
          <CategoryPicker value={category} onChange={setCategory} />
        </View>
      </View>
    </>
  );

  return (
    <Screen
      tab
      width="full"
      title={t('common.tabs.shop')}
      subtitle={t('shop.subtitle')}
      actions={actions}
    >
      <MasonryGrid
        data={query.items}
        header={header}
        renderItem={({ item }) => <ProductCard product={item} />}
        onEndReached={query.loadMore}
        refreshControl={<PullToRefresh query={query} />}
        ListEmptyComponent={
          query.data ? <EmptyState {...empty} /> : <QueryPlaceholder query={query} />
        }
        ListFooterComponent={<NextPageFooter query={query} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: GUTTER },
  inOneLine: { flexDirection: 'row', alignItems: 'flex-start' },
  half: { flex: 1 },
});
