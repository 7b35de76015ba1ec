// The size of a work's pattern, its brand of beads and its main colors.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { colorAt, getPalette } from '../../../../../core/palettes/index.js';
import { Bead } from '../../../../components/beads/Bead.js';
import { Row } from '../../../../components/Row.js';
import { Text } from '../../../../components/Text.js';
import { useFormat } from '../../../../hooks/useFormat.js';
import { makeStyles, space } from '../../../../theme/index.js';

export function WorkBeads({ facts }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const palette = getPalette(facts.paletteId);
  const unlisted = facts.colorCount - facts.legend.length;
  const summary = [
    `${facts.width}×${facts.height}`,
    t('common.beads', { count: facts.beadCount }),
    t('common.colors', { count: facts.colorCount }),
  ];
  return (
    <View style={styles.beads}>
      <View>
        <Text variant="label">{summary.join(' · ')}</Text>
        <Text variant="note" tone="muted">
          {format.palette(palette)}
        </Text>
      </View>
      <Row wrap gap={space.sm}>
        {facts.legend.map(({ index }) => (
          <View key={index} style={styles.color}>
            <Bead hex={colorAt(palette, index).hex} size={28} />
            <Text variant="note" tone="muted">
              {colorAt(palette, index).code}
            </Text>
          </View>
        ))}
        {unlisted > 0 && <Text variant="label" tone="muted">{`+${unlisted}`}</Text>}
      </Row>
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  beads: {
    gap: space.md,
    marginTop: space.xs,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderColor: theme.line,
  },
  color: { minWidth: 32, alignItems: 'center', gap: 2 },
}));
