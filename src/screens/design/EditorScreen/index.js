// The editor: opens a pattern's session, and shows the workspace once it is ready.
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/Screen.js';
import { ErrorState, LoadingState } from '../../../components/States.js';
import { useOwner } from '../../../stores/ownerStore.js';
import { usePatterns } from '../../../stores/patternStore.js';
import { AbsentPattern } from './components/AbsentPattern.js';
import { Workspace } from './components/Workspace.js';
import { EditorContext } from './editorContext.js';
import { useOpenEditor } from './useOpenEditor.js';

function OpenPattern({ patternId, title }) {
  const { editor, error, retry } = useOpenEditor(patternId);
  if (!editor) {
    return (
      <Screen title={title}>
        {error ? <ErrorState error={error} onRetry={retry} /> : <LoadingState />}
      </Screen>
    );
  }
  return (
    <EditorContext value={editor}>
      <Workspace title={title} />
    </EditorContext>
  );
}

export function EditorScreen({ route }) {
  const { patternId } = route.params;
  const { t } = useTranslation();
  const owner = useOwner((state) => state.owner);
  const title = usePatterns((state) => state.patterns[patternId]?.title);
  if (title === undefined) {
    return (
      <Screen title={t('editor.title')}>
        <AbsentPattern patternId={patternId} owner={owner} />
      </Screen>
    );
  }
  return <OpenPattern key={`${owner}/${patternId}`} patternId={patternId} title={title} />;
}
