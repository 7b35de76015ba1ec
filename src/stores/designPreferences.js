// What the last new pattern used, offered again for the next.
import { DEFAULT_SETTINGS } from '../../core/convert/settings.js';
import { DEFAULT_PALETTE_ID, getPalette } from '../../core/palettes/index.js';
import { createStoredStore } from './createStoredStore.js';

export const useDesignPreferences = createStoredStore({
  name: 'design',
  defaults: { paletteId: DEFAULT_PALETTE_ID, width: DEFAULT_SETTINGS.width },
  isValid: ({ paletteId }) => getPalette(paletteId) !== undefined,
});
