// One pattern in the list: picture, colors, title, size, date and sync badge.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PatternThumbnail } from '../../../../components/beads/PatternThumbnail.js';
import { Card } from '../../../../components/Card.js';
import { IconButton } from '../../../../components/IconButton.js';
import { SyncBadge } from '../../../../components/SyncBadge.js';
import { Text } from '../../../../components/Text.js';
import { Touchable } from '../../../../components/Touchable.js';
import { useFormat } from '../../../../hooks/useFormat.js';
import { space } from '../../../../theme/index.js';

export function PatternCard({ pattern, onOpen, onMenu }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card flush>
      <Touchable onPress={onOpen} onLongPress={onMenu}>
        <PatternThumbnail pattern={pattern} strip />
        <View style={styles.caption}>
          <Text variant="label" numberOfLines={1} style={styles.title}>
            {pattern.title}
          </Text>
          <View style={styles.facts}>
            <Text variant="note" tone="muted" numberOfLines={1} style={styles.factsText}>
              {`${pattern.width}×${pattern.height} · ${format.ago(pattern.updatedAt)}`}
            </Text>
            <SyncBadge patternId={pattern.id} />
          </View>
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
  caption: { padding: space.md, paddingTop: space.sm + 2, gap: space.xs },
  title: { marginRight: space.xl },
  facts: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  factsText: { flex: 1 },
  menu: { position: 'absolute', right: 0, bottom: 20 },
});
