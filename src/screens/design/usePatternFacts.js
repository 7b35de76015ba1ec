// "29×29 · 412 beads · 7 colours" for a pattern with its cells.
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { countColors, totalBeads } from '../../../core/pattern/countColors.js';

export function usePatternFacts({ width, height, cells }, separator = ' · ') {
  const { t } = useTranslation();
  const legend = useMemo(() => countColors(cells), [cells]);
  return [
    `${width}×${height}`,
    t('common.beads', { count: totalBeads(legend) }),
    t('common.colors', { count: legend.length }),
  ]
    .map((fact) => fact.replaceAll(' ', '\u00a0'))
    .join(separator);
}
