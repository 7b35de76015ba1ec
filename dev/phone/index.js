// A development build on a phone: the real adapters, with the local server and a pretend Alipay.
import Constants from 'expo-constants';
import { phoneDevice } from '../../src/device/index.js';
import { apiUrlBeside } from '../addresses.js';
import { payProvider } from '../browser/payProvider.js';

export const developmentPhone = {
  ...phoneDevice,
  apiUrl: apiUrlBeside(Constants.expoConfig.hostUri),
  payProvider,
};
