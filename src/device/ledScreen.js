// The phone's LedScreen: its Bluetooth radio, and the permissions that Android wants for it.
import { AppState, PermissionsAndroid, Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';
import { createLedScreen } from './led/createLedScreen.js';

const ANDROID_12 = 31;

function watchPermission(listener) {
  // iOS asks by itself when the manager is made, and reports a refusal as the radio's state.
  if (Platform.OS !== 'android') {
    listener(true);
    return () => {};
  }
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } =
    PermissionsAndroid.PERMISSIONS;
  const needed =
    Platform.Version >= ANDROID_12 ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : [ACCESS_FINE_LOCATION];
  let isWatching = true;
  // The request fails if the app is not in front; the check that follows has the answer either way.
  const asking = PermissionsAndroid.requestMultiple(needed).catch(() => {});
  async function check() {
    await asking;
    const granted = await Promise.all(needed.map((each) => PermissionsAndroid.check(each)));
    if (isWatching) listener(granted.every(Boolean));
  }
  check();
  // The user may come back from the system's settings with another answer.
  const returning = AppState.addEventListener('change', (state) => state === 'active' && check());
  return () => {
    isWatching = false;
    returning.remove();
  };
}

// The manager is a singleton, made on first use because making it brings up the system's prompt.
export const ledScreen = createLedScreen({ getManager: () => new BleManager(), watchPermission });
