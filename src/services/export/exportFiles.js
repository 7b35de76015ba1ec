// The three kinds of export, from a pattern to files: `{ name, mimeType, bytes }`.
import { strToU8, zipSync } from 'fflate';
import i18next from 'i18next';
import { safeFileName } from '../../../core/export/fileName.js';
import { pictureSheets } from '../../../core/export/pictureSheets.js';
import { printPages } from '../../../core/export/printPages.js';
import { shoppingListCsv } from '../../../core/export/shoppingList.js';
import { flipCells } from '../../../core/pattern/orient.js';
import { formatsFor } from '../formats.js';
import { inSteps } from './inSteps.js';
import { sheetAsDataUri, sheetAsPng, textAsPixels } from './skiaPen.js';
import { createTypesetter } from './typesetter.js';
import { writePdf } from './writePdf.js';

async function writePictures({ sheets, typesetter, name }, progress) {
  const pictures = await inSteps(sheets, (sheet) => sheetAsPng(sheet, typesetter), progress);
  return pictures.map((bytes, part) => ({
    name: part ? `${name} ${part}.png` : `${name}.png`,
    mimeType: 'image/png',
    bytes,
  }));
}

async function writePrint({ sheets, typesetter, name, title, language }, progress) {
  const lettering = {
    measure: typesetter.measure,
    pixels: (text, place) => textAsPixels(typesetter, text, place),
  };
  const bytes = await writePdf(sheets, { title, language, lettering, ...progress });
  return [{ name: `${name}.pdf`, mimeType: 'application/pdf', bytes }];
}

const CHARTS = {
  png: { layOut: pictureSheets, write: writePictures },
  pdf: { layOut: printPages, write: writePrint },
};

/** A PNG or PDF export: its `sheets`, `preview(sheet, pixels)` and `write(progress)`. */
export function chartExport(pattern, { format, mirrored, paper, language }) {
  const t = i18next.getFixedT(language);
  const title = pattern.title.replace(/\s+/g, ' ');
  const cells = mirrored ? flipCells(pattern, 'leftRight') : pattern.cells;
  const options = { t, formats: formatsFor(language), mirrored, paper };
  const sheets = CHARTS[format].layOut({ ...pattern, title, cells }, options);
  const name = safeFileName(title) + (mirrored ? ` (${t('export.sheet.mirrored')})` : '');
  const loadTypesetter = () => createTypesetter({ title, language });
  return {
    name,
    sheets,
    async preview(sheet, { pixels, signal }) {
      const typesetter = await loadTypesetter();
      const scale = pixels / Math.max(sheet.width, sheet.height);
      const draw = () => sheetAsDataUri(sheet, typesetter, scale);
      return (await inSteps([sheet], draw, { signal }))[0];
    },
    async write(progress) {
      const typesetter = await loadTypesetter();
      return CHARTS[format].write({ sheets, typesetter, name, title, language }, progress);
    },
  };
}

export function listExport(pattern, list, { language }) {
  const name = safeFileName(pattern.title);
  return {
    name,
    async write() {
      const text = shoppingListCsv(list, { language, t: i18next.getFixedT(language) });
      return [{ name: `${name}.csv`, mimeType: 'text/csv', bytes: strToU8(text) }];
    },
  };
}

/** The share sheet takes one file, so several go as a ZIP. PNGs are compressed already. */
export function asOneFile(files, name) {
  if (files.length === 1) return files[0];
  const entries = Object.fromEntries(files.map((file) => [file.name, file.bytes]));
  return {
    name: `${name}.zip`,
    mimeType: 'application/zip',
    bytes: zipSync(entries, { level: 0 }),
  };
}
