// Skia has no system fonts in a browser. Noto stands in, and is fetched only when needed: 17 MB.
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold/index.js';
import { NotoSansKR_600SemiBold } from '@expo-google-fonts/noto-sans-kr/600SemiBold/index.js';
import { NotoSansSC_600SemiBold } from '@expo-google-fonts/noto-sans-sc/600SemiBold/index.js';
import { Asset } from 'expo-asset';

const FACES = [
  { file: NotoSansSC_600SemiBold, languages: /^(zh|ja)/, letters: /[\u2e80-\u9fff\uff00-\uffef]/ },
  { file: NotoSansKR_600SemiBold, languages: /^ko/, letters: /[\u1100-\u11ff\uac00-\ud7af]/ },
];

export const fonts = {
  latin: Inter_600SemiBold,
  extraFor: ({ title, language }) =>
    FACES.filter(({ languages, letters }) => languages.test(language) || letters.test(title)).map(
      ({ file }) => file,
    ),
};

// A phone has this face in its bundle, so here too it must outlast the connection.
fetch(Asset.fromModule(Inter_600SemiBold).uri)
  .then((response) => response.arrayBuffer())
  .then((bytes) => (fonts.latin = new Uint8Array(bytes)));
