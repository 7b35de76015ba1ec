// The seven languages, handed to i18next.
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as de from './de/index.js';
import * as en from './en/index.js';
import * as es from './es/index.js';
import * as ja from './ja/index.js';
import * as ko from './ko/index.js';
import * as zhHans from './zh-Hans/index.js';
import * as zhHant from './zh-Hant/index.js';

export const TEXTS = { en, 'zh-Hans': zhHans, 'zh-Hant': zhHant, ja, ko, de, es };

export function startTranslations(language) {
  i18next.use(initReactI18next).init({
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    resources: Object.fromEntries(
      Object.entries(TEXTS).map(([tag, texts]) => [tag, { translation: { ...texts } }]),
    ),
    // React Native draws text as text, so there is nothing to escape.
    interpolation: { escapeValue: false },
  });
}
