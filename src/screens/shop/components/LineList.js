// A page around one card of lines. It draws only those in view: people order beads by the dozen colors.
import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';
import { SectionTitle } from '../../../components/ListRow.js';
import { Text } from '../../../components/Text.js';
import { GUTTER, makeStyles, radius } from '../../../theme/index.js';

/** Each of `data` has a `line`. `total` closes the card; `header` and `note` go above and below. */
export function LineList({ data, renderLine, header, title, total, note, ...list }) {
  const styles = useStyles();
  const lastIndex = total ? -1 : data.length - 1;
  return (
    <FlashList
      data={data}
      keyExtractor={({ line }) => line.productId}
      contentContainerStyle={styles.page}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item, index }) => (
        <View style={[styles.row, index === 0 && styles.first, index === lastIndex && styles.last]}>
          {renderLine(item)}
        </View>
      )}
      ListHeaderComponent={
        <View style={styles.spaced}>
          {header}
          <View>{title && <SectionTitle>{title}</SectionTitle>}</View>
        </View>
      }
      ListFooterComponent={
        <View style={styles.spaced}>
          {total && <View style={[styles.row, styles.last]}>{total}</View>}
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

const useStyles = makeStyles((theme) => ({
  page: { padding: GUTTER },
  spaced: { gap: GUTTER },
  row: { backgroundColor: theme.card, borderTopWidth: 1, borderColor: theme.chip },
  first: { borderTopWidth: 0, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
