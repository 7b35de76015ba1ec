// Uploaded pictures.
import { resolve } from 'node:path';

import { mediaRoutes } from '../routes/media.js';
import { sweepMedia } from '../services/media/sweepMedia.js';

export const mediaArea = {
  routes: [mediaRoutes],
  jobs: [{ name: 'sweep-media', cron: '30 19 * * *', run: sweepMedia }],
  settings: { mediaFolder: { env: 'MEDIA_FOLDER', read: (text) => resolve(text) } },
};
