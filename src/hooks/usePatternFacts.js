// One line about a pattern: in short, or with all that it takes to make.
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { boardGrid, sizeInCm } from '../../core/pattern/boards.js';
import { countColors, totalBeads } from '../../core/pattern/countColors.js';
import { useFormat } from './useFormat.js';

const beadsAndColors = (t, legend) => [
  t('common.beads', { count: totalBeads(legend) }),
  t('common.colors', { count: legend.length }),
];

/** "29×29 · 412 beads · 7 colours" for a pattern with its cells. */
export function usePatternSummary({ width, height, cells }, separator = ' · ') {
  const { t } = useTranslation();
  const legend = useMemo(() => countColors(cells), [cells]);
  return [`${width}×${height}`, ...beadsAndColors(t, legend)]
    .map((fact) => fact.replaceAll(' ', '\u00a0'))
    .join(separator);
}

/** Gives beads, colors, true size and boards for `(pattern, legend)`. */
export function usePatternFacts() {
  const { t } = useTranslation();
  const format = useFormat();
  const length = (cm) => format.number(cm < 10 ? cm : Math.round(cm));
  return (pattern, legend) => {
    const { width, height } = sizeInCm(pattern);
    return [
      ...beadsAndColors(t, legend),
      `${length(width)}×${length(height)} cm`,
      t('common.boards', { count: boardGrid(pattern).count }),
    ].join(' · ');
  };
}
