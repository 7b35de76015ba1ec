// One color in Check stock: needed, on hand and short, and the bead that stands in for it.
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Badge } from '../../../../components/Badge.js';
import { Bead } from '../../../../components/beads/Bead.js';
import { Icon } from '../../../../components/Icon.js';
import { Fill, Row } from '../../../../components/Row.js';
import { Text } from '../../../../components/Text.js';
import { Touchable } from '../../../../components/Touchable.js';
import { useFormat } from '../../../../hooks/useFormat.js';
import { useStockWords } from '../../../../hooks/useStockWords.js';
import { makeStyles, radius, space } from '../../../../theme/index.js';

const COLUMNS = ['needed', 'onHand', 'shortfall'];

function Cell(props) {
  const minWidth = Math.min(96, useWindowDimensions().width * 0.15);
  return <Text align="right" numberOfLines={1} style={{ minWidth }} {...props} />;
}

export function NeedHeadings() {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Row aria-hidden gap={space.xs} style={styles.row}>
      <Fill>
        <Text variant="tag" tone="muted">
          {t('inventory.check.color')}
        </Text>
      </Fill>
      {COLUMNS.map((column) => (
        <Cell key={column} variant="tag" tone="muted">
          {t(`inventory.check.${column}`)}
        </Cell>
      ))}
    </Row>
  );
}

function Substitution({ row: { wanted, bead, isPoor } }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const words = useStockWords();
  return (
    <Row gap={space.xs} style={styles.substitution}>
      <Bead hex={wanted.color.hex} size={24} />
      <Icon name="arrow-forward" size={14} tone="muted" />
      <Bead hex={bead.color.hex} size={24} />
      <Row wrap spread gap={space.xs} style={styles.standIn}>
        <Text variant="tag" style={styles.shrinks}>
          {words.bead(bead)}
        </Text>
        {isPoor && <Badge tone="warning" label={t('inventory.check.poor')} />}
      </Row>
      <Icon name="chevron-down" size={16} tone="muted" />
    </Row>
  );
}

export function NeedRow({ row, onPress }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const words = useStockWords();
  const { wanted, bead, isPoor, needed, onHand, shortfall, sharedWith } = row;
  const codes = sharedWith.map(({ color }) => color.code).join(', ');
  const sharing = codes && t('inventory.check.shared', { codes });
  const facts = [
    words.bead(wanted),
    ...COLUMNS.map((column) => `${t(`inventory.check.${column}`)} ${format.number(row[column])}`),
    bead !== wanted && t('inventory.check.using', { bead: words.bead(bead) }),
    isPoor && t('inventory.check.poor'),
    sharing,
  ];

  return (
    <Touchable label={facts.filter(Boolean).join(', ')} onPress={onPress} style={styles.row}>
      <Row gap={space.xs}>
        <Bead hex={wanted.color.hex} size={32} />
        <Fill style={styles.name}>
          <Text variant="label" numberOfLines={1}>
            {wanted.color.code}
          </Text>
          {Boolean(wanted.color.name) && (
            <Text variant="note" tone="muted" numberOfLines={1}>
              {wanted.color.name}
            </Text>
          )}
        </Fill>
        <Cell>{format.number(needed)}</Cell>
        <Cell>{format.number(onHand)}</Cell>
        <Cell variant="strong" tone="danger">
          {shortfall ? (
            format.number(shortfall)
          ) : (
            <Icon name="checkmark" size={18} tone="success" />
          )}
        </Cell>
      </Row>
      {bead !== wanted && <Substitution row={row} />}
      {Boolean(sharing) && (
        <Text variant="note" tone="muted" numberOfLines={1}>
          {sharing}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles((theme) => ({
  row: { paddingHorizontal: space.md, paddingVertical: 10, gap: 6 },
  name: { marginLeft: space.xs },
  substitution: { padding: 6, borderRadius: radius.field, backgroundColor: theme.chip },
  standIn: { flex: 1, marginLeft: space.xs },
  shrinks: { flexShrink: 1 },
}));
