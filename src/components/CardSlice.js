// One row of a long list that looks like a single card, and the list that holds such rows.
import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';
import { GUTTER, makeStyles, radius } from '../theme/index.js';

export function CardSlice({ isFirst, isLast, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.slice, isFirst ? styles.first : styles.divided, isLast && styles.last]}>
      {children}
    </View>
  );
}

/** Takes FlashList's props. New rows come in at the top, where they should be seen. */
export function SliceList(props) {
  const styles = useStyles();
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
      {...props}
    />
  );
}

const useStyles = makeStyles((theme) => ({
  list: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  slice: { backgroundColor: theme.card },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  divided: { borderTopWidth: 1, borderColor: theme.chip },
}));
