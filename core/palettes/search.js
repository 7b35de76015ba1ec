// Finds colors by what people type: "c01", "Ｃ１" and "C-1" all mean C1.
import { foldText } from '../text/foldText.js';
import { cellCode } from './cellCode.js';

const foldCode = (code) =>
  foldText(code)
    .replace(/\d+/g, (digits) => digits.replace(/^0+(?=\d)/, ''))
    .replace(/[\s_-]/g, '');

/** The colors whose code or name holds the query, exact codes first. */
export function searchColors(colors, query) {
  const words = foldText(query);
  if (!words) return colors;
  const code = foldCode(query);
  const exact = [];
  const partial = [];
  for (const color of colors) {
    const ownCode = foldCode(color.code);
    if (ownCode === code || foldCode(cellCode(color)) === code) exact.push(color);
    else if (ownCode.includes(code) || foldText(`${color.code} ${color.name}`).includes(words)) {
      partial.push(color);
    }
  }
  return [...exact, ...partial];
}
