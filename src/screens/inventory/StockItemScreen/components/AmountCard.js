// How much there is of one bead, with the buttons that change it.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Bead } from '../../../../components/beads/Bead.js';
import { Button } from '../../../../components/Button.js';
import { Card } from '../../../../components/Card.js';
import { Fill, Row } from '../../../../components/Row.js';
import { Text } from '../../../../components/Text.js';
import { useStockWords } from '../../../../hooks/useStockWords.js';
import { space } from '../../../../theme/index.js';
import { LowBadge } from '../../components/LowBadge.js';

export function AmountCard({ row, onAdd, onAdjust }) {
  const { t } = useTranslation();
  const [first, second] = useStockWords().amount(row.count, row.bead.palette);
  return (
    <Card>
      <Row gap={space.lg}>
        <Bead hex={row.bead.color.hex} size={64} />
        <Fill>
          <Text variant="title" aria-live="polite">
            {first}
          </Text>
          <Row>
            <Text tone="muted">{second}</Text>
            <LowBadge row={row} />
          </Row>
        </Fill>
      </Row>
      <Row wrap>
        <Button
          compact
          variant="filled"
          icon="add"
          label={t('common.add')}
          onPress={onAdd}
          style={styles.button}
        />
        <Button
          compact
          icon="create-outline"
          label={t('inventory.adjust.title')}
          onPress={onAdjust}
          style={styles.button}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
