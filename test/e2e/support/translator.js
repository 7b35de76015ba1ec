// The app's own texts, so that a flow can be driven in any language.
import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import i18next from 'i18next';

export function translator(language) {
  const folder = join(import.meta.dirname, '../../../src/locales', language);
  const areas = readdirSync(folder)
    .filter((file) => file.endsWith('.json'))
    .map((file) => [basename(file, '.json'), JSON.parse(readFileSync(join(folder, file), 'utf8'))]);
  const instance = i18next.createInstance();
  instance.init({
    lng: language,
    initAsync: false,
    resources: { [language]: { translation: Object.fromEntries(areas) } },
    interpolation: { escapeValue: false },
  });
  return instance.t;
}
