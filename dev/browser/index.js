// A browser's stand-in for each adapter in src/device/.
import './page.css';
import Constants from 'expo-constants';
import { apiUrlBeside } from '../addresses.js';
import { files } from './files.js';
import { fonts } from './fonts.js';
import { ledScreen } from './ledScreen.js';
import { payProvider } from './payProvider.js';
import { sharing } from './sharing.js';
import { storage } from './storage.js';
import { system } from './system.js';
import { token } from './token.js';
import { uploads } from './uploads.js';

export const browserDevice = {
  apiUrl: apiUrlBeside(location.host),
  appVersion: Constants.expoConfig.version,
  storage,
  colors: { toSrgb: (image) => image },
  files,
  fonts,
  ledScreen,
  payProvider,
  sharing,
  system,
  token,
  uploads,
};
