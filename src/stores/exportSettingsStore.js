// The format and paper of the last export, which the next one starts from.
import { getLocales } from 'expo-localization';
import { PAPERS } from '../../core/export/printPages.js';
import { createStoredStore } from './createStoredStore.js';

export const FORMATS = ['png', 'pdf', 'csv'];
const LETTER_REGIONS = ['US', 'CA', 'MX', 'CL', 'CO', 'PH'];

export const useExportSettings = createStoredStore({
  name: 'export',
  defaults: {
    format: 'png',
    paper: LETTER_REGIONS.includes(getLocales()[0].regionCode) ? 'letter' : 'a4',
  },
  isValid: ({ format, paper }) => FORMATS.includes(format) && paper in PAPERS,
});
