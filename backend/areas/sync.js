// Sync of patterns and stock between devices.
import { syncRoutes } from '../routes/sync.js';
import { eraseSyncedData } from '../services/sync/stamps.js';

export const syncArea = { routes: [syncRoutes], deleteAccount: eraseSyncedData };
