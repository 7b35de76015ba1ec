// A one-column list over `usePagedQuery`, with all its states.
import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { GUTTER } from '../theme/index.js';
import {
  NextPageFooter,
  PullToRefresh,
  QueryOfflineBanner,
  QueryPlaceholder,
} from './QueryStates.js';
import { EmptyState } from './States.js';

/** `empty` holds an EmptyState's props, and `header` scrolls with the rows. */
export function PagedList({ query, renderItem, empty, header, ...list }) {
  return (
    <FlashList
      data={query.items}
      keyExtractor={(item) => String(item.id)}
      renderItem={(row) => <View style={styles.spaced}>{renderItem(row)}</View>}
      onEndReached={query.loadMore}
      refreshControl={<PullToRefresh query={query} />}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <>
          <QueryOfflineBanner query={query} style={styles.spaced} />
          {header && <View style={[styles.spaced, styles.header]}>{header}</View>}
        </>
      }
      ListEmptyComponent={
        query.data ? <EmptyState {...empty} /> : <QueryPlaceholder query={query} />
      }
      ListFooterComponent={<NextPageFooter query={query} />}
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingTop: GUTTER },
  spaced: { marginBottom: GUTTER },
  header: { gap: GUTTER },
});
