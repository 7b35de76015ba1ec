// Skia has no system fonts in a browser. These stand in, and are fetched only when needed: 17 MB.
import { NotoSansKR_600SemiBold } from '@expo-google-fonts/noto-sans-kr/600SemiBold/index.js';
import { NotoSansSC_600SemiBold } from '@expo-google-fonts/noto-sans-sc/600SemiBold/index.js';

const FACES = [
  { file: NotoSansSC_600SemiBold, languages: /^(zh|ja)/, letters: /[\u2e80-\u9fff\uff00-\uffef]/ },
  { file: NotoSansKR_600SemiBold, languages: /^ko/, letters: /[\u1100-\u11ff\uac00-\ud7af]/ },
];

export const fonts = {
  extraFor: ({ title, language }) =>
    FACES.filter(({ languages, letters }) => languages.test(language) || letters.test(title)).map(
      ({ file }) => file,
    ),
};
