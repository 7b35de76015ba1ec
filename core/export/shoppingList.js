// The beads to buy for a pattern, and that list as a CSV file.
import Papa from 'papaparse';
import { checkStock } from '../stock/checkStock.js';
import { gramsOf } from '../stock/quantities.js';
import { decimalMarkOf } from '../text/readNumber.js';

// Without it, Excel reads the file in the system's code page and garbles Chinese.
const BYTE_ORDER_MARK = '\ufeff';
// Spreadsheets skip leading spaces, and in East Asian languages take the full-width signs too.
const FORMULA_START = /^\s*[=+\-@＝＋－＠]/;

/**
 * `{ bead, count, grams }` for what `counts` lacks; with no counts, for all that the pattern needs.
 * A poor match covers a color only where the user chose it.
 */
export function shoppingList(pattern, { counts = {}, wastePercent, choices = {} }) {
  const poor = checkStock(pattern, counts, { wastePercent }).rows.filter((row) => row.isPoor);
  const originals = Object.fromEntries(poor.map(({ index, wanted }) => [index, wanted.key]));
  const { rows } = checkStock(pattern, counts, {
    wastePercent,
    choices: { ...originals, ...choices },
  });
  const lacking = new Map();
  for (const { bead, shortfall } of rows) {
    if (shortfall) lacking.set(bead, (lacking.get(bead) ?? 0) + shortfall);
  }
  return [...lacking].map(([bead, count]) => ({
    bead,
    count,
    grams: gramsOf(count, bead.palette),
  }));
}

const COLUMNS = ['brand', 'code', 'name', 'beads', 'grams', 'size', 'pattern'];

export function shoppingListCsv(list, { title, language, t }) {
  const mark = decimalMarkOf(language);
  const decimal = (value) => String(value).replace('.', mark);
  const rows = list.map(({ bead: { palette, color }, count, grams }) => [
    palette.brand,
    color.code,
    color.name,
    count,
    decimal(grams),
    decimal(palette.beadSizeMm),
    title,
  ]);
  const header = COLUMNS.map((column) => t(`export.columns.${column}`));
  // Where the comma is the decimal mark, Excel splits at semicolons and reads "10.5" as a date.
  const delimiter = mark === ',' ? ';' : ',';
  // An Excel in another language splits at the other sign, which must not free a formula either.
  const quotes = (value) => value === title;
  const table = Papa.unparse([header, ...rows], {
    delimiter,
    quotes,
    escapeFormulae: FORMULA_START,
  });
  return `${BYTE_ORDER_MARK}${table}\r\n`;
}
