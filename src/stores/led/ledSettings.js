// How the user likes the LED preview, and the sizes they gave for screens that do not say their own.
import { BRIGHTNESS, MODES } from '../../../core/led/frame.js';
import { createStoredStore } from '../createStoredStore.js';

export const useLedSettings = createStoredStore({
  name: 'led',
  defaults: { brightness: 60, mode: 'fit', sizeByScreen: {} },
  isValid: ({ brightness, mode }) =>
    brightness >= BRIGHTNESS.min && brightness <= BRIGHTNESS.max && MODES.includes(mode),
});
