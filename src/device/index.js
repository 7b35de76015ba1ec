// The phone's real adapters. dev/browser/ has a stand-in for each.
import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { colors } from './colors.js';
import { files } from './files.js';
import { fonts } from './fonts.js';
import { ledScreen } from './ledScreen.js';
import { payProvider } from './payProvider.js';
import { sharing } from './sharing.js';
import { system } from './system.js';
import { token } from './token.js';
import { uploads } from './uploads.js';

export const phoneDevice = {
  apiUrl: Constants.expoConfig.extra.apiUrl,
  appVersion: Constants.expoConfig.version,
  storage: AsyncStorage,
  colors,
  files,
  fonts,
  ledScreen,
  payProvider,
  sharing,
  system,
  token,
  uploads,
};
