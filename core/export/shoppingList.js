// The beads to buy for a pattern, and that list as a CSV file.
import Papa from 'papaparse';
import { checkStock } from '../stock/checkStock.js';
import { gramsOf } from '../stock/quantities.js';
import { decimalMarkOf } from '../text/readNumber.js';

// Without it, Excel reads the file in the system's code page and garbles Chinese.
const BYTE_ORDER_MARK = '\ufeff';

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
  // In the order of the codes, as a shop lists them.
  return [...lacking]
    .sort(([a], [b]) => a.order - b.order)
    .map(([bead, count]) => ({
      bead,
      count,
      grams: gramsOf(count, bead.palette),
    }));
}

const COLUMNS = ['brand', 'code', 'name', 'beads', 'grams', 'size'];

/** No cell holds text that a user typed: the pattern's title is only in the file's name. */
export function shoppingListCsv(list, { language, t }) {
  const mark = decimalMarkOf(language);
  const decimal = (value) => String(value).replace('.', mark);
  const rows = list.map(({ bead: { palette, color }, count, grams }) => [
    palette.brand,
    color.code,
    color.name,
    count,
    decimal(grams),
    decimal(palette.beadSizeMm),
  ]);
  const header = COLUMNS.map((column) => t(`export.columns.${column}`));
  // Where the comma is the decimal mark, Excel splits at semicolons and reads "10.5" as a date.
  const delimiter = mark === ',' ? ';' : ',';
  const table = Papa.unparse([header, ...rows], { delimiter, escapeFormulae: true });
  return `${BYTE_ORDER_MARK}${table}\r\n`;
}
