// The outcome of a stock check in a sentence or two, above the table.
import { useTranslation } from 'react-i18next';
import { beadsOfSize } from '../../../../../core/stock/substitutes.js';
import { Banner } from '../../../../components/Banner.js';
import { Button } from '../../../../components/Button.js';
import { Text } from '../../../../components/Text.js';
import { useTakeBack } from '../../useTakeBack.js';

function troubles(rows, t) {
  const short = rows.filter((row) => row.shortfall).length;
  const poor = rows.filter((row) => row.isPoor).length;
  const sentences = [
    short && t('inventory.check.shortOf', { count: short }),
    poor && t('inventory.check.poorMatches', { count: poor }),
  ];
  return sentences.filter(Boolean).join(' ');
}

export function Verdict({ rows, counts, standing, onOpenList, onCover }) {
  const { t } = useTranslation();
  const takeBack = useTakeBack();
  const { palette } = rows[0].wanted;
  const hasSize = beadsOfSize(counts, palette).length > 0;

  function outcome() {
    if (standing) {
      const onPress = () => takeBack.ask(standing.inventory.id, standing.entry);
      const action = { label: t('inventory.takeBack.action'), onPress };
      return { tone: 'success', message: standing.description, action };
    }
    const action = { label: t('inventory.check.shoppingList'), onPress: onOpenList };
    if (Object.keys(counts).length === 0)
      return { message: t('inventory.detail.emptyMessage'), action };
    const message = hasSize
      ? troubles(rows, t)
      : t('inventory.check.noneOfSize', { size: palette.beadSizeMm });
    return message
      ? { tone: 'warning', message, action }
      : { tone: 'success', message: t('inventory.check.enough') };
  }

  return (
    <>
      <Banner {...outcome()} />
      {hasSize && !standing && rows.some((row) => row.shortfall) && (
        <Button
          variant="soft"
          icon="swap-horizontal"
          label={t('inventory.check.cover')}
          onPress={onCover}
        />
      )}
      <Text variant="note" tone="muted" align="center">
        {t(standing ? 'inventory.check.forAnother' : 'inventory.check.tapHint')}
      </Text>
    </>
  );
}
