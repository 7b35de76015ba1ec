// One of the two versions in a conflict. With `litCells`, every other bead is faded.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../../components/Badge.js';
import { PatternThumbnail } from '../../../../components/beads/PatternThumbnail.js';
import { Button } from '../../../../components/Button.js';
import { Card } from '../../../../components/Card.js';
import { Row } from '../../../../components/Row.js';
import { Text } from '../../../../components/Text.js';
import { useFormat } from '../../../../hooks/useFormat.js';
import { usePatternSummary } from '../../../../hooks/usePatternFacts.js';
import { space } from '../../../../theme/index.js';

export function VersionCard({ name, pattern, litCells, isNewer, onKeep }) {
  const { t } = useTranslation();
  const format = useFormat();
  const facts = usePatternSummary(pattern, '\n');
  return (
    <Card flush style={styles.card}>
      <View>
        <PatternThumbnail strip pattern={pattern} style={litCells && styles.faded} />
        {litCells && (
          <PatternThumbnail pattern={{ ...pattern, cells: litCells }} style={styles.lit} />
        )}
      </View>
      <View style={styles.caption}>
        <Text role="heading" variant="strong">
          {name}
        </Text>
        <Row wrap gap={space.xs + 2} style={styles.time}>
          <Text variant="note" tone="muted">
            {format.ago(pattern.updatedAt)}
          </Text>
          {isNewer && <Badge tone="info" label={t('sync.newer')} />}
        </Row>
        <Text variant="note" tone="muted" style={styles.facts}>
          {facts}
        </Text>
        <Button
          compact
          label={t('sync.keepThis')}
          aria-label={`${t('sync.keepThis')}: ${name}`}
          onPress={onKeep}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  faded: { opacity: 0.16 },
  lit: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: 'transparent' },
  caption: { flexGrow: 1, padding: space.md, gap: 2 },
  time: { minHeight: 22 },
  facts: { flexGrow: 1, marginBottom: space.sm },
});
