// The one-tap changes to a whole pattern. Each says what it did, since that may be little or nothing.
import { useTranslation } from 'react-i18next';
import { outlinePattern } from '../../../../core/pattern/outline.js';
import { trimPattern } from '../../../../core/pattern/reframe.js';
import { removeStrays } from '../../../../core/pattern/removeStrays.js';
import { showToast } from '../../../stores/toastStore.js';
import { useEditor } from './editorContext.js';

const withoutStrays = (pattern) => ({ ...pattern, cells: removeStrays(pattern) });

const countChanged = (after, before) => ({
  count: after.cells.filter((cell, i) => cell !== before.cells[i]).length,
});

export function useTidyUp() {
  const { t } = useTranslation();
  const editor = useEditor();
  const { getState } = editor.store;

  function editAndReport(name, change, detailsOf = ({ width, height }) => ({ width, height })) {
    const before = getState().pattern;
    if (!editor.edit(name, change)) showToast(t(`editor.unchanged.${name}`));
    else showToast(t(`editor.changed.${name}`, detailsOf(getState().pattern, before)));
  }

  return {
    trim: () => editAndReport('trim', trimPattern),
    outline: (color) => editAndReport('outline', (pattern) => outlinePattern(pattern, color.index)),
    cleanUp: () => editAndReport('cleanUp', withoutStrays, countChanged),
  };
}
