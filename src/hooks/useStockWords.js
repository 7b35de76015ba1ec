// Beads and amounts in words, with the unit that Settings puts first.
import { useTranslation } from 'react-i18next';
import { colorLabel } from '../../core/palettes/index.js';
import { gramsOf } from '../../core/stock/quantities.js';
import { useStockSettings } from '../stores/stockSettingsStore.js';
import { useFormat } from './useFormat.js';

export function useStockWords() {
  const { t } = useTranslation();
  const format = useFormat();
  const unit = useStockSettings((settings) => settings.unit);

  const beads = (count) => t('common.beads', { count });
  const grams = (weight) => t('inventory.grams', { grams: format.oneDecimal(weight) });
  const inOrder = (count, weight) => (unit === 'grams' ? [weight, count] : [count, weight]);

  return {
    beads,
    grams,
    inOrder,
    amount: (count, palette) => inOrder(beads(count), grams(gramsOf(count, palette))),
    change: (delta) => `${['−', '', '+'][Math.sign(delta) + 1]}${format.number(Math.abs(delta))}`,
    range: (palette) => `${format.brand(palette)} · ${format.beadSize(palette.beadSizeMm)}`,
    bead: ({ palette, color }) => `${format.brand(palette)} ${colorLabel(color)}`,
    totals: (summary) =>
      [
        t('common.colors', { count: summary.colors }),
        ...inOrder(beads(summary.beads), grams(summary.grams)),
      ].join(' · '),
  };
}
