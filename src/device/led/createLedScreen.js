// The LedScreen interface over a react-native-ble-plx manager. docs/led-screens.md describes it.
import { familyOf } from '../../../core/led/families.js';
import { Problem } from '../../../core/Problem.js';
import { connectScreen } from './connectScreen.js';

// Unknown and Resetting pass by themselves, so they are "waiting".
const AVAILABILITY = {
  PoweredOn: 'ready',
  PoweredOff: 'off',
  Unauthorized: 'denied',
  Unsupported: 'unsupported',
};
const LOCATION_SERVICES_DISABLED = 601;

/** `watchPermission(listener)` asks for Bluetooth, reports whether it is granted, and gives a stop. */
export const createLedScreen = ({ getManager, watchPermission }) => ({
  watchAvailability(listener) {
    let radio = 'waiting';
    let permission = 'waiting';
    const report = () =>
      listener(permission === 'ready' || radio === 'unsupported' ? radio : permission);
    const subscription = getManager().onStateChange((state) => {
      radio = AVAILABILITY[state] ?? 'waiting';
      report();
    }, true);
    const stopWatchingPermission = watchPermission((isGranted) => {
      permission = isGranted ? 'ready' : 'denied';
      report();
    });
    return () => {
      subscription.remove();
      stopWatchingPermission();
    };
  },

  scan({ onFound, onError }) {
    const manager = getManager();
    const fail = (cause) => {
      const needsLocation = cause.errorCode === LOCATION_SERVICES_DISABLED;
      onError(new Problem(needsLocation ? 'led.locationOff' : 'led.scanFailed', {}, { cause }));
    };
    const hear = (error, device) => {
      if (error) return fail(error);
      const name = [device.localName, device.name].find(familyOf);
      if (name) onFound({ id: device.id, name, family: familyOf(name).name });
    };
    manager.startDeviceScan(null, null, hear).catch(fail);
    // Stopping fails only if the radio is off, and then the scan is over anyway.
    return () => manager.stopDeviceScan().catch(() => {});
  },

  connect: (screen, { onLost }) => connectScreen(getManager(), screen, onLost),
});
