// The editor's bar: the pattern's name, size and save state, undo, redo and the menus.
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { canRedo, canUndo } from '../../../../../core/history/history.js';
import { Banner } from '../../../../components/Banner.js';
import { Header } from '../../../../components/Header.js';
import { IconButton } from '../../../../components/IconButton.js';
import { ActionSheet } from '../../../../components/overlays/ActionSheet.js';
import { useSheet } from '../../../../hooks/useSheet.js';
import { TOUCH_SIZE } from '../../../../theme/index.js';
import { useEditor, useEditorState } from '../editorContext.js';
import { useNextSteps, useSaveAndOpen } from '../useNextSteps.js';
import { RepeatButton } from './RepeatButton.js';

const ROOM_FOR_TITLE = 80;
const LETTER_WIDTH = 6.7;
// Back, undo, redo and the two menus, with the bar's margins.
const ALWAYS_TAKEN = 5 * TOUCH_SIZE + 14;
const FULL_BLEED = { borderRadius: 0 };

function SizeAndSaveState({ room }) {
  const { t } = useTranslation();
  const size = useEditorState(({ pattern }) => `${pattern.width}×${pattern.height}`);
  const saveState = t(`editor.saveStates.${useEditorState((state) => state.saveState)}`);
  // Judged by one state only, so that the size does not come and go with each save.
  const showsSize = `${size} · ${t('editor.saveStates.saving')}`.length * LETTER_WIDTH <= room;
  return showsSize ? `${size} · ${saveState}` : saveState;
}

function SaveFailure() {
  const { t } = useTranslation();
  const editor = useEditor();
  if (!useEditorState((state) => state.saveState === 'failed')) return null;
  return (
    <Banner
      tone="danger"
      message={t('patterns.saveFailed')}
      action={{ label: t('common.retry'), onPress: editor.save }}
      style={FULL_BLEED}
    />
  );
}

function TravelButton({ isPossible, ...button }) {
  const disabled = useEditorState(({ history }) => !isPossible(history));
  return <RepeatButton disabled={disabled} {...button} />;
}

function NextStepsMenu() {
  const { t } = useTranslation();
  const sheet = useSheet();
  return (
    <>
      <IconButton icon="share-outline" label={t('editor.makeAndShare')} onPress={sheet.open} />
      <ActionSheet title={t('editor.makeAndShare')} actions={useNextSteps()} {...sheet.props} />
    </>
  );
}

export function EditorHeader({ title, children }) {
  const { t } = useTranslation();
  const editor = useEditor();
  const saveAndOpen = useSaveAndOpen();
  const spare = useWindowDimensions().width - ALWAYS_TAKEN;
  const showsExport = spare - TOUCH_SIZE >= ROOM_FOR_TITLE;
  const room = spare - (showsExport ? TOUCH_SIZE : 0);
  const actions = (
    <>
      <TravelButton
        icon="arrow-undo-outline"
        label={t('common.undo')}
        isPossible={canUndo}
        onStep={editor.undo}
      />
      <TravelButton
        icon="arrow-redo-outline"
        label={t('editor.redo')}
        isPossible={canRedo}
        onStep={editor.redo}
      />
      {showsExport && (
        <IconButton
          icon="download-outline"
          label={t('editor.exportPattern')}
          onPress={() => saveAndOpen('Export')}
        />
      )}
      <NextStepsMenu />
      {children}
    </>
  );
  return (
    <>
      <Header title={title} subtitle={<SizeAndSaveState room={room} />} actions={actions} />
      <SaveFailure />
    </>
  );
}
