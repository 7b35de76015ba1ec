// How the board is shown, and which real pegboard its guides follow. The canvas stays in view.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { boardGrid, boardsFor, getBoard } from '../../../../../core/pattern/boards.js';
import { ChipGroup } from '../../../../components/Chip.js';
import { ListRow } from '../../../../components/ListRow.js';
import { ChoiceSheet } from '../../../../components/overlays/ChoiceSheet.js';
import { Sheet } from '../../../../components/overlays/Sheet.js';
import { SwitchRow } from '../../../../components/SwitchRow.js';
import { useSheet } from '../../../../hooks/useSheet.js';
import { useEditorPreferences } from '../../../../stores/editorPreferences.js';
import { space } from '../../../../theme/index.js';
import { useEditor, useEditorPalette, useEditorState } from '../editorContext.js';

const setting = (name) => (value) => useEditorPreferences.setState({ [name]: value });

function BoardRow() {
  const { t } = useTranslation();
  const editor = useEditor();
  const palette = useEditorPalette();
  const pattern = useEditorState((state) => state.shown);
  const sheet = useSheet();
  const nameOf = ({ pegs, brand, beadSizeMm }) =>
    `${brand ?? t(beadSizeMm ? 'editor.view.mini' : 'editor.view.standard')} ${pegs}×${pegs}`;
  return (
    <>
      <ListRow
        title={t('editor.names.board')}
        value={nameOf(getBoard(pattern.boardId))}
        onPress={sheet.open}
      />
      <ChoiceSheet
        title={t('editor.names.board')}
        subtitle={t('editor.view.boardHint')}
        options={boardsFor(palette).map((board) => ({
          value: board.id,
          label: nameOf(board),
          subtitle: t('common.boards', {
            count: boardGrid({ ...pattern, boardId: board.id }).count,
          }),
        }))}
        value={pattern.boardId}
        onChange={(boardId) => editor.edit('board', (now) => ({ ...now, boardId }))}
        {...sheet.props}
      />
    </>
  );
}

export function ViewSheet(sheet) {
  const { t } = useTranslation();
  const preferences = useEditorPreferences();
  const choice = (name, options) => (
    <ChipGroup
      label={t(`editor.view.${name}`)}
      options={options}
      value={preferences[name]}
      onChange={setting(name)}
    />
  );
  const toggle = (name) => (
    <SwitchRow
      title={t(`editor.view.${name}`)}
      value={preferences[name]}
      onChange={setting(name)}
    />
  );
  const views = ['beads', 'ironed', 'chart'].map((value) => ({
    value,
    label: t(`editor.view.${value}`),
  }));
  const spacings = [0, 5, 10].map((value) => ({
    value,
    label: value ? String(value) : t('editor.view.off'),
  }));
  return (
    <Sheet low flush title={t('editor.view.title')} {...sheet}>
      <View style={styles.views}>{choice('view', views)}</View>
      <BoardRow />
      {toggle('boardGuides')}
      {toggle('rulers')}
      <ListRow title={t('editor.view.boldEvery')} right={choice('boldEvery', spacings)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ views: { paddingHorizontal: space.lg } });
