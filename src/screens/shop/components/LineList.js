// A page around one card of lines. It draws only those in view: people order beads by the dozen colors.
import { StyleSheet, View } from 'react-native';
import { CardSlice, SliceList } from '../../../components/CardSlice.js';
import { SectionTitle } from '../../../components/ListRow.js';
import { Text } from '../../../components/Text.js';
import { GUTTER } from '../../../theme/index.js';

/** Each of `data` has a `line`. `total` closes the card; `header` and `note` go above and below. */
export function LineList({ data, renderLine, header, title, total, note, ...list }) {
  const lastIndex = total ? -1 : data.length - 1;
  return (
    <SliceList
      data={data}
      keyExtractor={({ line }) => line.productId}
      contentContainerStyle={styles.page}
      renderItem={({ item, index }) => (
        <CardSlice isFirst={index === 0} isLast={index === lastIndex}>
          {renderLine(item)}
        </CardSlice>
      )}
      ListHeaderComponent={
        <View style={styles.spaced}>
          {header}
          <View>{title && <SectionTitle>{title}</SectionTitle>}</View>
        </View>
      }
      ListFooterComponent={
        <View style={styles.spaced}>
          {total && <CardSlice isLast>{total}</CardSlice>}
          {Boolean(note) && (
            <Text selectable variant="note" tone="muted" align="center">
              {note}
            </Text>
          )}
        </View>
      }
      {...list}
    />
  );
}

const styles = StyleSheet.create({ page: { padding: GUTTER }, spaced: { gap: GUTTER } });
