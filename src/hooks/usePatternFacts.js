// One line on what a pattern takes to make: beads, colors, true size and boards.
import { useTranslation } from 'react-i18next';
import { boardGrid, sizeInCm } from '../../core/pattern/boards.js';
import { totalBeads } from '../../core/pattern/countColors.js';
import { useFormat } from './useFormat.js';

export function usePatternFacts() {
  const { t } = useTranslation();
  const format = useFormat();
  const length = (cm) => format.number(cm < 10 ? cm : Math.round(cm));
  return (pattern, legend) => {
    const { width, height } = sizeInCm(pattern);
    return [
      t('common.beads', { count: totalBeads(legend) }),
      t('common.colors', { count: legend.length }),
      `${length(width)}×${length(height)} cm`,
      t('common.boards', { count: boardGrid(pattern).count }),
    ].join(' · ');
  };
}
