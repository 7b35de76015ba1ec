// Everything beyond the seven basic tools, behind the bar's last button.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../../components/IconButton.js';
import { ListRow, SectionTitle } from '../../../../components/ListRow.js';
import { Sheet } from '../../../../components/overlays/Sheet.js';
import { useAction } from '../../../../hooks/useAction.js';
import { useFormat } from '../../../../hooks/useFormat.js';
import { useSheet } from '../../../../hooks/useSheet.js';
import { updatePattern } from '../../../../stores/patternStore.js';
import { space } from '../../../../theme/index.js';
import { askTitle } from '../../askTitle.js';
import { useEditor, useEditorPalette, useEditorState } from '../editorContext.js';
import { TOOL_ICONS } from '../icons.js';
import { ChangePaletteSheet } from '../sheets/ChangePaletteSheet.js';
import { PaletteSheet } from '../sheets/PaletteSheet.js';
import { ResizeSheet } from '../sheets/ResizeSheet.js';
import { ViewSheet } from '../sheets/ViewSheet.js';
import { useTidyUp } from '../useTidyUp.js';
import { PatternFacts } from './PatternFacts.js';
import { Tiles } from './Tiles.js';

function Entries({ choose, on }) {
  const { t } = useTranslation();
  const format = useFormat();
  const palette = useEditorPalette();
  const isBlank = useEditorState((state) => state.legend.length === 0);
  const entry = (key, icon, action, more) => ({
    label: t(key),
    icon,
    onPress: () => choose(action),
    ...more,
  });

  const tools = ['ellipse', 'select', 'trace', 'hand'].map((toolId) =>
    entry(`editor.names.${toolId}`, TOOL_ICONS[toolId], () => on.chooseTool(toolId)),
  );
  const needsBeads = { disabled: isBlank };
  const changes = [
    entry('editor.arrange', 'mci:rotate-right', on.arrange),
    entry('editor.names.resize', 'mci:resize', on.resize),
    entry('editor.names.trim', 'mci:crop', on.trim, needsBeads),
    entry('editor.names.outline', 'mci:circle-double', on.outline, needsBeads),
    entry('editor.names.cleanUp', 'mci:broom', on.cleanUp, needsBeads),
    entry('editor.loose.title', 'mci:link-variant-off', on.showLoose, needsBeads),
  ];
  const settings = [
    entry('editor.view.title', 'eye-outline', on.view),
    entry('editor.names.underlay', 'image-outline', on.underlay),
    entry('editor.names.palette', 'color-palette-outline', on.changePalette, {
      value: format.paletteName(palette),
    }),
    entry('common.rename', 'text-outline', on.rename),
  ];

  return (
    <>
      <SectionTitle style={styles.section}>{t('editor.moreTools')}</SectionTitle>
      <Tiles columns={4} actions={tools} style={styles.tiles} />
      <SectionTitle style={styles.section}>{t('editor.wholePattern')}</SectionTitle>
      <Tiles actions={changes} style={styles.tiles} />
      {settings.map((row) => (
        <ListRow key={row.label} title={row.label} {...row} />
      ))}
    </>
  );
}

export function MoreMenu({ title, onChooseTool, onArrange, onShowLoose, onUnderlay }) {
  const { t } = useTranslation();
  const editor = useEditor();
  const palette = useEditorPalette();
  const tidy = useTidyUp();
  const menu = useSheet();
  const resize = useSheet();
  const outline = useSheet();
  const changePalette = useSheet();
  const view = useSheet();
  // A new key gives the resize form the pattern's present size each time.
  const [resizeKey, setResizeKey] = useState(0);

  const [rename] = useAction(async () => {
    const newTitle = await askTitle(title);
    if (newTitle && newTitle !== title) await updatePattern(editor.id, { title: newTitle });
  });

  const on = {
    chooseTool: onChooseTool,
    arrange: onArrange,
    showLoose: onShowLoose,
    underlay: onUnderlay,
    trim: tidy.trim,
    cleanUp: tidy.cleanUp,
    outline: outline.open,
    changePalette: changePalette.open,
    view: view.open,
    rename,
    resize() {
      setResizeKey(resizeKey + 1);
      resize.open();
    },
  };

  function choose(action) {
    menu.close();
    action();
  }

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('common.more')} onPress={menu.open} />
      <Sheet flush title={title} subtitle={<PatternFacts />} {...menu.props}>
        <Entries choose={choose} on={on} />
      </Sheet>
      <ResizeSheet key={resizeKey} {...resize.props} />
      <PaletteSheet
        title={t('editor.outlineWith')}
        palette={palette}
        onChange={tidy.outline}
        {...outline.props}
      />
      <ChangePaletteSheet {...changePalette.props} />
      <ViewSheet {...view.props} />
    </>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: space.lg },
  tiles: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
