// The outcome of a stock check in a sentence or two, above the table.
import { useTranslation } from 'react-i18next';
import { beadsOfSize } from '../../../../../core/stock/substitutes.js';
import { Banner } from '../../../../components/Banner.js';
import { Text } from '../../../../components/Text.js';
import { useTakeBack } from '../../useTakeBack.js';

function troubles(rows, counts, t) {
  const { palette } = rows[0].wanted;
  if (beadsOfSize(counts, palette).length === 0) {
    return t('inventory.check.noneOfSize', { size: palette.beadSizeMm });
  }
  const short = rows.filter((row) => row.shortfall).length;
  const poor = rows.filter((row) => row.isPoor).length;
  const sentences = [
    short && t('inventory.check.shortOf', { count: short }),
    poor && t('inventory.check.poorMatches', { count: poor }),
  ];
  return sentences.filter(Boolean).join(' ');
}

export function Verdict({ rows, counts, standing, onOpenList }) {
  const { t } = useTranslation();
  const takeBack = useTakeBack();

  function outcome() {
    if (standing) {
      const onPress = () => takeBack.ask(standing.inventory.id, standing.entry);
      const action = { label: t('inventory.takeBack.action'), onPress };
      return { tone: 'success', message: standing.description, action };
    }
    const message = troubles(rows, counts, t);
    const action = { label: t('inventory.check.shoppingList'), onPress: onOpenList };
    return message
      ? { tone: 'warning', message, action }
      : { tone: 'success', message: t('inventory.check.enough') };
  }

  return (
    <>
      <Banner {...outcome()} />
      <Text variant="note" tone="muted" align="center">
        {t(standing ? 'inventory.check.forAnother' : 'inventory.check.tapHint')}
      </Text>
    </>
  );
}
