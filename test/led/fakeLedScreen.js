// The fake LedScreen: the app's own protocol code, over a pretend radio with three screens near.
import { createLedScreen } from '../../src/device/led/createLedScreen.js';
import { createFakePanel } from './fakePanel.js';
import { createFakeRadio } from './fakeRadio.js';

export const SQUARE = { name: 'IDM-4F21A7', model: 3, width: 32, height: 32 };
export const STRIP = { name: 'LED_BLE_9C03E5', model: 0x83, width: 64, height: 16 };
export const SILENT = { name: 'IDM-0B77D2', model: null, width: 16, height: 16, mtu: 23 };

/** `onChange` hears each panel whenever it receives something. Tests steer it through `radio`. */
export function createFakeLedScreen({ onChange } = {}) {
  const radio = createFakeRadio(
    [SQUARE, STRIP, SILENT].map((facts) => createFakePanel({ ...facts, onChange })),
  );
  const watchPermission = (listener) => {
    listener(true);
    return () => {};
  };
  return { ...createLedScreen({ getManager: () => radio, watchPermission }), radio };
}
