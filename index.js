// The phone's entry: hands the real device adapters to the app.
import { registerRootComponent } from 'expo';
import { App } from './App.js';
import { phoneDevice } from './src/device/index.js';

if (!phoneDevice.apiUrl) throw new Error('This build has no API_URL. See docs/phones.md.');

registerRootComponent(() => <App device={phoneDevice} />);
