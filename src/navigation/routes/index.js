// Every screen that opens over the tabs, by route name.
import { accountRoutes } from './account.js';
import { buildRoutes } from './build.js';
import { commissionsRoutes } from './commissions.js';
import { communityRoutes } from './community.js';
import { editorRoutes } from './editor.js';
import { exportRoutes } from './export.js';
import { inventoryRoutes } from './inventory.js';
import { ledRoutes } from './led.js';
import { patternsRoutes } from './patterns.js';
import { settingsRoutes } from './settings.js';
import { shareRoutes } from './share.js';
import { shopRoutes } from './shop.js';
import { syncRoutes } from './sync.js';

export const ROUTES = {
  ...patternsRoutes,
  ...settingsRoutes,
  ...accountRoutes,
  ...editorRoutes,
  ...buildRoutes,
  ...inventoryRoutes,
  ...exportRoutes,
  ...ledRoutes,
  ...syncRoutes,
  ...shareRoutes,
  ...communityRoutes,
  ...shopRoutes,
  ...commissionsRoutes,
};
