// The editor's stack screen.
import { EditorScreen } from '../../screens/design/EditorScreen/index.js';

// On iOS a stroke that starts near the left edge would otherwise swipe the screen away.
export const editorRoutes = {
  Editor: { component: EditorScreen, options: { gestureEnabled: false } },
};
