// One line of text on the open pattern: its beads, colors, true size and boards.
import { useTranslation } from 'react-i18next';
import { boardGrid, sizeInCm } from '../../../../../core/pattern/boards.js';
import { totalBeads } from '../../../../../core/pattern/countColors.js';
import { useFormat } from '../../../../hooks/useFormat.js';
import { useEditorState } from '../editorContext.js';

export function PatternFacts() {
  const { t } = useTranslation();
  const format = useFormat();
  const pattern = useEditorState((state) => state.shown);
  const legend = useEditorState((state) => state.legend);
  const { width, height } = sizeInCm(pattern);
  return [
    t('common.beads', { count: totalBeads(legend) }),
    t('common.colors', { count: legend.length }),
    `${format.number(width)}×${format.number(height)} cm`,
    t('common.boards', { count: boardGrid(pattern).count }),
  ].join(' · ');
}
