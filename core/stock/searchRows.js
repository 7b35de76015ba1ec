// Finds stock by code, name or brand, or by a brand and one of the others: "hama red", "mard c01".
import { searchColors } from '../palettes/search.js';
import { foldText } from '../text/foldText.js';

const brandNames = ({ name, brand, brandZh }) =>
  [name, brand, brandZh].filter(Boolean).map(foldText);

const palettesOf = (rows) => [...new Set(rows.map((row) => row.bead.palette))];

function withColor(rows, query) {
  const rowOf = new Map(rows.map((row) => [row.bead.color, row]));
  return searchColors([...rowOf.keys()], query).map((color) => rowOf.get(color));
}

function withBrand(rows, isMeant) {
  const meant = palettesOf(rows).filter((palette) => brandNames(palette).some(isMeant));
  return rows.filter((row) => meant.includes(row.bead.palette));
}

/** The rows that the query names, exact codes first. */
export function searchRows(rows, query) {
  const words = foldText(query);
  if (!words) return rows;
  const branded = [...new Set(palettesOf(rows).flatMap(brandNames))]
    .filter((name) => words.includes(name))
    .flatMap((name) =>
      withColor(
        withBrand(rows, (own) => own === name),
        words.replace(name, ''),
      ),
    );
  // One letter is the start of a code, such as MARD's H series, and not of "Hama".
  const startsBrand = (name) => !/^[a-z]$/.test(words) && name.startsWith(words);
  return [...new Set([...withColor(rows, words), ...branded, ...withBrand(rows, startsBrand)])];
}
