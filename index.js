// The phone's entry: hands the real device adapters to the app.
import { registerRootComponent } from 'expo';
import { App } from './App.js';
import { phoneDevice } from './src/device/index.js';

registerRootComponent(() => <App device={phoneDevice} />);
