// A scrolling grid of cards of differing heights: two columns on a phone, more on a tablet.
import { FlashList } from '@shopify/flash-list';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GUTTER } from '../theme/index.js';

const CARD_WIDTH = 220;

/** Takes FlashList's props. `header` scrolls with the cards and lines up with their edges. */
export function MasonryGrid({ renderItem, header, ...list }) {
  const columns = Math.max(2, Math.floor(useWindowDimensions().width / CARD_WIDTH));
  return (
    <FlashList
      masonry
      numColumns={columns}
      keyExtractor={(item) => String(item.id)}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.cell}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      renderItem={(row) => <View style={styles.cell}>{renderItem(row)}</View>}
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  cell: { padding: GUTTER / 2 },
  header: { padding: GUTTER / 2, gap: GUTTER },
});
