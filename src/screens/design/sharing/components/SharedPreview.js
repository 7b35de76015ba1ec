// The pattern behind a code, before it is saved.
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getPalette } from '../../../../../core/palettes/index.js';
import { fromSnapshot } from '../../../../../core/share/snapshot.js';
import { PatternThumbnail } from '../../../../components/beads/PatternThumbnail.js';
import { Card } from '../../../../components/Card.js';
import { Icon } from '../../../../components/Icon.js';
import { Row } from '../../../../components/Row.js';
import { Text } from '../../../../components/Text.js';
import { useFormat } from '../../../../hooks/useFormat.js';
import { usePatternSummary } from '../../../../hooks/usePatternFacts.js';
import { FORM_WIDTH, GUTTER, space } from '../../../../theme/index.js';

export function SharedPreview({ shared: { snapshot, sharedBy } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { width, height } = useWindowDimensions();
  const lines = {
    'person-outline': t('share.sharedBy', { name: sharedBy }),
    'grid-outline': usePatternSummary(useMemo(() => fromSnapshot(snapshot), [snapshot])),
    'color-palette-outline': format.palette(getPalette(snapshot.paletteId)),
  };
  return (
    <Card flush>
      <PatternThumbnail
        pattern={snapshot}
        size={Math.min(FORM_WIDTH, width - 2 * GUTTER, height * 0.48)}
        style={styles.picture}
      />
      <View style={styles.caption}>
        <Text role="heading" variant="title">
          {snapshot.title}
        </Text>
        {Object.entries(lines).map(([icon, line]) => (
          <Row key={icon}>
            <Icon name={icon} size={16} tone="muted" />
            <Text variant="subtitle" tone="muted" style={styles.line}>
              {line}
            </Text>
          </Row>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  picture: { alignItems: 'center' },
  caption: { padding: space.lg, gap: space.sm },
  line: { flex: 1 },
});
