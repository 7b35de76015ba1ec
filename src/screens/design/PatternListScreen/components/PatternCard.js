// One pattern in the list: picture, colors, title, size, date and sync badge.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PatternThumbnail } from '../../../../components/beads/PatternThumbnail.js';
import { Card } from '../../../../components/Card.js';
import { IconButton } from '../../../../components/IconButton.js';
import { Row } from '../../../../components/Row.js';
import { SyncBadge } from '../../../../components/SyncBadge.js';
import { Text } from '../../../../components/Text.js';
import { Touchable } from '../../../../components/Touchable.js';
import { useFormat } from '../../../../hooks/useFormat.js';
import { space } from '../../../../theme/index.js';

export function PatternCard({ pattern, onOpen, onMenu }) {
  const { t } = useTranslation();
  // On a narrow card the date moves down whole.
  const updated = useFormat().ago(pattern.updatedAt).replaceAll(' ', '\u00A0');
  return (
    <Card flush>
      <Touchable onPress={onOpen} onLongPress={onMenu}>
        <PatternThumbnail pattern={pattern} strip />
        <View style={styles.caption}>
          <Row gap={space.xs}>
            <Text variant="label" numberOfLines={2} style={styles.title}>
              {pattern.title}
            </Text>
            <SyncBadge patternId={pattern.id} />
          </Row>
          <Text variant="note" tone="muted" style={styles.facts}>
            {`${pattern.width}×${pattern.height} · ${updated}`}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon="ellipsis-horizontal"
        size={18}
        tone="muted"
        label={t('patterns.menuFor', { title: pattern.title })}
        onPress={onMenu}
        style={styles.menu}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  caption: {
    padding: space.md,
    paddingTop: space.sm + 2,
    paddingBottom: space.md + 2,
    gap: space.sm,
  },
  title: { flex: 1 },
  facts: { marginRight: space.xl },
  menu: { position: 'absolute', right: -2, bottom: 0 },
});
