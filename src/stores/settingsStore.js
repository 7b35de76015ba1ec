// The device's theme and language, and whether the welcome screen has been passed.
import { Appearance } from 'react-native';
import { getLocales } from 'expo-localization';
import { closestLanguage, LANGUAGES } from '../../core/text/languages.js';
import { THEMES } from '../theme/themes.js';
import { createStoredStore } from './createStoredStore.js';

export const useSettings = createStoredStore({
  name: 'settings',
  defaults: {
    themeId: Appearance.getColorScheme() === 'dark' ? 'night' : 'daylight',
    language: closestLanguage(getLocales().map((locale) => locale.languageTag)),
    welcomed: false,
  },
  isValid: ({ themeId, language }) => themeId in THEMES && LANGUAGES.includes(language),
});
