// Finds stock by code, name or brand, or by a brand and one of the others: "hama red", "mard c01".
import { searchColors } from '../palettes/search.js';
import { foldText } from '../text/foldText.js';

const brandNames = ({ brand, brandZh }) => [brand, brandZh].filter(Boolean).map(foldText);

function withColor(rows, query) {
  const rowOf = new Map(rows.map((row) => [row.bead.color, row]));
  return searchColors([...rowOf.keys()], query).map((color) => rowOf.get(color));
}

function withBrand(rows, isMeant) {
  const palettes = [...new Set(rows.map((row) => row.bead.palette))];
  const meant = palettes.filter((palette) => brandNames(palette).some(isMeant));
  return rows.filter((row) => meant.includes(row.bead.palette));
}

/** The rows that the query names, exact codes first. */
export function searchRows(rows, query) {
  const words = foldText(query);
  if (!words) return rows;
  const branded = withBrand(rows, (name) => words.includes(name));
  const names = branded.length ? brandNames(branded[0].bead.palette) : [];
  const rest = names.reduce((text, name) => text.replace(name, ''), words);
  // One letter is the start of a code, such as MARD's H series, and not of "Hama".
  const startsBrand = (name) => !/^[a-z]$/.test(words) && name.startsWith(words);
  return [
    ...new Set([
      ...withColor(rows, words),
      ...withColor(branded, rest),
      ...withBrand(rows, startsBrand),
    ]),
  ];
}
