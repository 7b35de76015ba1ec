// Draws pages as PDF operators. They are written as text, since a large print has 100,000 of them
// and pdf-lib would make several objects for each.
import { strToU8, zlibSync } from 'fflate';
import { hexToRgb } from '../../../core/color/index.js';
import { placeText } from '../../../core/export/placeText.js';

// Text that Helvetica cannot spell is set as a picture, at 360 dots an inch.
const PIXELS_PER_POINT = 5;
const LINE_HEIGHT = 1.4;
const ASCENT = 1.08;

const round = (value) => Math.round(value * 1e4) / 1e4;
const numbers = (...values) => values.map(round).join(' ');

function channels(ink) {
  const rgb = hexToRgb(ink);
  return numbers((rgb >> 16) / 255, ((rgb >> 8) & 255) / 255, (rgb & 255) / 255);
}

function remember(cache, key, make) {
  if (!cache.has(key)) cache.set(key, make());
  return cache.get(key);
}

/**
 * `drawPage(page, sheet)` for one document. `lettering` has `measure(text)` and
 * `pixels(text, place)`, for the text that `font` lacks.
 */
export function createPageWriter({ context }, font, lettering) {
  const characters = new Set(font.getCharacterSet());
  const spellings = new Map();
  const pictures = new Map();
  const forms = new Map();

  const addStream = (bytes, entries) =>
    context.register(
      context.stream(zlibSync(bytes, { level: 1 }), { ...entries, Filter: 'FlateDecode' }),
    );

  const spell = (text) =>
    remember(spellings, text, () =>
      [...text].every((character) => characters.has(character.codePointAt(0)))
        ? { glyphs: font.encodeText(text).toString(), width: font.widthOfTextAtSize(text, 1) }
        : { width: lettering.measure(text) },
    );

  const pictureOf = (text, { width, size, ink }) =>
    remember(pictures, `${size} ${ink} ${text}`, () => {
      const pixels = size * PIXELS_PER_POINT;
      const box = {
        width: Math.ceil(width * PIXELS_PER_POINT) + 1,
        height: Math.ceil(pixels * LINE_HEIGHT),
      };
      const grey = lettering.pixels(text, { ...box, baseline: pixels * ASCENT, size: pixels, ink });
      const entries = { Subtype: 'Image', ColorSpace: 'DeviceGray', BitsPerComponent: 8 };
      return { ...box, ref: addStream(grey, { ...entries, Width: box.width, Height: box.height }) };
    });

  /** The operators that `draw(pen)` makes, and the objects that they name. */
  function record(draw) {
    const operators = [];
    const XObject = {};
    const show = (ref) => {
      XObject[`X${ref.objectNumber}`] = ref;
      return `/X${ref.objectNumber} Do`;
    };
    draw({
      rect: (x, y, width, height, ink) =>
        operators.push(`${channels(ink)} rg ${numbers(x, y, width, height)} re f`),

      // A line of no length with round ends.
      dot: (x, y, radius, ink) =>
        operators.push(
          `${channels(ink)} RG 1 J ${numbers(radius * 2)} w ${numbers(x, y)} m ${numbers(x + 0.01, y)} l S`,
        ),

      text(text, style) {
        const { glyphs, width } = spell(text);
        const place = placeText(width, style);
        const { left, baseline, size, ink } = place;
        if (glyphs) {
          operators.push(
            `BT ${channels(ink)} rg /F 1 Tf ${numbers(size, 0, 0, -size, left, baseline)} Tm ${glyphs} Tj ET`,
          );
          return;
        }
        const picture = pictureOf(text, place);
        const [across, down] = [
          picture.width / PIXELS_PER_POINT,
          picture.height / PIXELS_PER_POINT,
        ];
        const bottom = baseline - size * ASCENT + down;
        operators.push(`q ${numbers(across, 0, 0, -down, left, bottom)} cm ${show(picture.ref)} Q`);
      },

      // Each color's cell is one object, which every peg of that color shows.
      grid({ x, y, cell, columns, cells }, drawCell) {
        const shown = [];
        const step = ` 1 0 0 1 ${round(cell)} 0 cm `;
        for (let row = 0; row * columns < cells.length; row++) {
          const pegs = Array.from(
            cells.subarray(row * columns, (row + 1) * columns),
            (index) => (shown[index] ??= show(formOf(cell, (pen) => drawCell(pen, index)))),
          );
          operators.push(`q 1 0 0 1 ${numbers(x, y + row * cell)} cm ${pegs.join(step)} Q`);
        }
      },
    });
    return { content: operators.join('\n'), Resources: { Font: { F: font.ref }, XObject } };
  }

  function formOf(cell, draw) {
    const { content, Resources } = record(draw);
    const entries = { Subtype: 'Form', BBox: [0, 0, cell + 1, cell + 1], Resources };
    return remember(forms, content, () => context.register(context.stream(content, entries)));
  }

  return function drawPage({ node }, sheet) {
    const { content, Resources } = record(sheet.draw);
    // Sheets measure down from the top, and PDF up from the bottom.
    const flipped = `1 0 0 -1 0 ${round(sheet.height)} cm\n${content}`;
    node.set(context.obj('Resources'), context.obj(Resources));
    node.set(context.obj('Contents'), addStream(strToU8(flipped)));
  };
}
