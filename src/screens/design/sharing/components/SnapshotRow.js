// A shared pattern in one line: its picture, with a title and a note beside it.
import { StyleSheet } from 'react-native';
import { PatternThumbnail } from '../../../../components/beads/PatternThumbnail.js';
import { ListRow } from '../../../../components/ListRow.js';
import { radius } from '../../../../theme/index.js';

export function SnapshotRow({ snapshot, ...row }) {
  return (
    <ListRow
      left={<PatternThumbnail pattern={snapshot} size={64} style={styles.picture} />}
      {...row}
    />
  );
}

const styles = StyleSheet.create({ picture: { borderRadius: radius.field } });
