// The LED preview's stack screen, by route name.
import { LedPreviewScreen } from '../../screens/design/LedPreviewScreen/index.js';

export const ledRoutes = { LedPreview: LedPreviewScreen };
