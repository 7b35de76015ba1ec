// An inventory in the list: its name, a line of its beads, and its totals.
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { stockRows, summarize } from '../../../../core/stock/rows.js';
import { Badge } from '../../../components/Badge.js';
import { Card } from '../../../components/Card.js';
import { IconButton } from '../../../components/IconButton.js';
import { ActionSheet } from '../../../components/overlays/ActionSheet.js';
import { Row } from '../../../components/Row.js';
import { Text } from '../../../components/Text.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { useSheet } from '../../../hooks/useSheet.js';
import { useStockWords } from '../../../hooks/useStockWords.js';
import { space } from '../../../theme/index.js';
import { useInventoryActions } from '../useInventoryActions.js';
import { BeadLine } from './BeadLine.js';

export function InventoryCard({ inventory, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useStockWords();
  const menu = useSheet();
  const actions = useInventoryActions(inventory);
  const rows = useMemo(() => stockRows(inventory), [inventory]);
  const summary = summarize(rows);
  const { name } = inventory.fields;
  const figures = [
    ...words.inOrder(
      [format.number(summary.beads), t('inventory.units.count')],
      [format.oneDecimal(summary.grams), t('inventory.units.grams')],
    ),
    [format.number(summary.colors), t('inventory.list.colors')],
  ];

  return (
    <View>
      <Card label={`${name}, ${words.totals(summary)}`} onPress={onPress}>
        <Row style={styles.top}>
          <Text variant="heading" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          {summary.low > 0 && (
            <Badge tone="warning" label={t('inventory.list.low', { low: summary.low })} />
          )}
        </Row>
        {rows.length === 0 && <Text tone="muted">{t('inventory.list.noBeads')}</Text>}
        {rows.length > 0 && <BeadLine colors={rows.map((row) => row.bead.color)} />}
        <Row wrap>
          {figures.map(([figure, caption]) => (
            <View key={caption} style={styles.figure}>
              <Text variant="heading">{figure}</Text>
              <Text variant="note" tone="muted">
                {caption}
              </Text>
            </View>
          ))}
        </Row>
      </Card>
      <IconButton
        icon="ellipsis-horizontal"
        tone="muted"
        label={t('inventory.optionsFor', { name })}
        onPress={menu.open}
        style={styles.more}
      />
      <ActionSheet title={name} actions={actions} {...menu.props} />
    </View>
  );
}

const styles = StyleSheet.create({
  top: { paddingRight: space.xxl },
  name: { flexShrink: 1 },
  figure: { flexGrow: 1, minWidth: '31%' },
  more: { position: 'absolute', top: 6, right: space.xs },
});
