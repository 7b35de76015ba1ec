// The screens of sync, by route name.
import { ConflictScreen } from '../../screens/design/ConflictScreen/index.js';
import { SyncScreen } from '../../screens/me/SyncScreen.js';

export const syncRoutes = { Sync: SyncScreen, Conflict: ConflictScreen };
