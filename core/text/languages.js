// The languages the product speaks, each under its own name.
export const LANGUAGE_NAMES = {
  en: 'English',
  'zh-Hans': '简体中文',
  'zh-Hant': '繁體中文',
  ja: '日本語',
  ko: '한국어',
  de: 'Deutsch',
  es: 'Español',
};

export const LANGUAGES = Object.keys(LANGUAGE_NAMES);

function languageOf(tag) {
  const [language, ...rest] = tag.toLowerCase().split(/[-_]/);
  if (language !== 'zh') return language;
  const isTraditional =
    !rest.includes('hans') && rest.some((part) => /^(hant|tw|hk|mo)$/.test(part));
  return isTraditional ? 'zh-Hant' : 'zh-Hans';
}

/** The first of the user's preferred language tags that we speak, or English. */
export const closestLanguage = (tags) =>
  tags.map(languageOf).find((language) => LANGUAGES.includes(language)) ?? 'en';
