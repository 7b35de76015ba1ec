// The development entry: the same App, handed stand-ins.
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

function run(device) {
  const { App } = require('../App.js');
  registerRootComponent(() => <App device={device} />);
}

// Modules are required late because in a browser Skia must be loaded before anything imports it.
if (Platform.OS === 'web') {
  const { loadEngines } = require('./browser/loadEngines.js');
  loadEngines().then(() => run(require('./browser/index.js').browserDevice));
} else {
  run(require('./phone/index.js').developmentPhone);
}
