// The open pattern's facts as bare text, so that only they render again when the counts change.
import { usePatternFacts } from '../../../../hooks/usePatternFacts.js';
import { useEditorState, useLaggingEditorState } from '../editorContext.js';

export function PatternFacts() {
  const pattern = useEditorState((state) => state.shown);
  const legend = useLaggingEditorState((state) => state.legend);
  return usePatternFacts()(pattern, legend);
}
