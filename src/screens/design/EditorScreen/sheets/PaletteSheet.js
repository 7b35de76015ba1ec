// Picks one color from a whole palette, with those picked lately on top.
import { useTranslation } from 'react-i18next';
import { colorAt } from '../../../../../core/palettes/index.js';
import { ColorPickerSheet } from '../../../../components/beads/ColorPickerSheet.js';
import { useFormat } from '../../../../hooks/useFormat.js';
import { rememberColor, useEditorPreferences } from '../../../../stores/editorPreferences.js';

export function PaletteSheet({ palette, value, onChange, ...sheet }) {
  const { t } = useTranslation();
  const format = useFormat();
  const recent = useEditorPreferences(({ recentColors }) => recentColors[palette.id]);

  function pick(color) {
    sheet.onClose();
    rememberColor(palette.id, color.index);
    onChange(color);
  }

  return (
    <ColorPickerSheet
      subtitle={`${format.palette(palette)} · ${t('common.colors', { count: palette.colors.length })}`}
      colors={palette.colors}
      recent={recent?.map((index) => colorAt(palette, index))}
      selected={[value]}
      onPick={pick}
      {...sheet}
    />
  );
}
