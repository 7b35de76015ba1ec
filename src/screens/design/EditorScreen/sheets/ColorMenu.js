// Replaces, merges or removes one color throughout the pattern.
import { useTranslation } from 'react-i18next';
import { colorAt, colorLabel } from '../../../../../core/palettes/index.js';
import { EMPTY } from '../../../../../core/pattern/limits.js';
import { differenceOf, replaceColor } from '../../../../../core/pattern/recolor.js';
import { Bead } from '../../../../components/beads/Bead.js';
import { ListRow } from '../../../../components/ListRow.js';
import { ActionSheet } from '../../../../components/overlays/ActionSheet.js';
import { Sheet } from '../../../../components/overlays/Sheet.js';
import { useSheet } from '../../../../hooks/useSheet.js';
import { useEditor, useEditorPalette, useEditorState } from '../editorContext.js';
import { PaletteSheet } from './PaletteSheet.js';

function BeadCount({ color }) {
  const { t } = useTranslation();
  const entry = useEditorState(({ legend }) => legend.find(({ index }) => index === color.index));
  return t('common.beads', { count: entry?.count ?? 0 });
}

function MergeTargets({ color, onPick }) {
  const { t } = useTranslation();
  const palette = useEditorPalette();
  return useEditorState((state) => state.legend)
    .map(({ index, count }) => ({ target: colorAt(palette, index), count }))
    .filter(({ target }) => target !== color)
    .sort((first, second) => differenceOf(color, first.target) - differenceOf(color, second.target))
    .map(({ target, count }) => (
      <ListRow
        key={target.index}
        label={colorLabel(target)}
        title={colorLabel(target)}
        value={t('common.beads', { count })}
        left={<Bead hex={target.hex} />}
        right={null}
        onPress={() => onPick(target)}
      />
    ));
}

export function ColorMenu({ color, ...sheet }) {
  const { t } = useTranslation();
  const editor = useEditor();
  const palette = useEditorPalette();
  const hasOthers = useEditorState((state) => state.legend.length > 1);
  const [replacing, merging] = [useSheet(), useSheet()];
  const label = colorLabel(color);

  function changeTo(name, index) {
    editor.edit(name, (pattern) => replaceColor(pattern, color.index, index));
    if (index !== EMPTY) editor.chooseColor(index);
  }

  function mergeInto(target) {
    merging.close();
    changeTo('merge', target.index);
  }

  const action = (name, icon, onPress) => ({
    label: t(`editor.names.${name}`),
    subtitle: t(`editor.color.${name}Hint`),
    icon,
    onPress,
  });
  const remove = action('remove', 'trash-outline', () => changeTo('remove', EMPTY));

  return (
    <>
      <ActionSheet
        title={label}
        subtitle={<BeadCount color={color} />}
        actions={[
          action('replace', 'mci:swap-horizontal', replacing.open),
          hasOthers && action('merge', 'mci:call-merge', merging.open),
          { ...remove, destructive: true },
        ]}
        {...sheet}
      />
      <PaletteSheet
        title={t('editor.color.replaceWith', { color: label })}
        palette={palette}
        value={color.index}
        onChange={(target) => changeTo('replace', target.index)}
        {...replacing.props}
      />
      <Sheet
        flush
        title={t('editor.color.mergeInto', { color: label })}
        subtitle={t('editor.color.nearestFirst')}
        {...merging.props}
      >
        <MergeTargets color={color} onPick={mergeInto} />
      </Sheet>
    </>
  );
}
