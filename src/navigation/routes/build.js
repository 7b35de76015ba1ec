// This area's stack screens, by route name.
import { BuildViewScreen } from '../../screens/design/BuildViewScreen/index.js';

export const buildRoutes = {
  // A swipe pans the board, and must not also go back.
  BuildView: { component: BuildViewScreen, options: { gestureEnabled: false } },
};
