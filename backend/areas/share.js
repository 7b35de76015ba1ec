// Share codes and link import.
import { wholeNumber } from '../readSettings.js';
import { shareRoutes } from '../routes/share.js';
import { revokeAllCodes } from '../services/share/shareCodes.js';

export const shareArea = {
  routes: [shareRoutes],
  // Well inside the 15 seconds that the app waits.
  settings: { linkImportMs: { env: 'LINK_IMPORT_MS', fallback: 10_000, read: wholeNumber } },
  gateways: () => ({ webFetch: fetch }),
  deleteAccount: revokeAllCodes,
};
