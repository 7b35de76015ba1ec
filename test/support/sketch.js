// Small patterns written as text, for tests: "." is an empty peg and a digit is a color index.
import fc from 'fast-check';

export const patternOf = (width, height, cells = width * height) => ({
  id: 'sketch',
  width,
  height,
  paletteId: 'mard-291',
  boardId: 'square-29',
  cells: new Uint16Array(cells),
  underlay: null,
});

export const fromSketch = (...rows) =>
  patternOf(
    rows[0].length,
    rows.length,
    [...rows.join('')].map((peg) => (peg === '.' ? 0 : Number(peg))),
  );

export const toSketch = ({ width, height, cells }) =>
  Array.from({ length: height }, (_, y) =>
    [...cells.subarray(y * width, (y + 1) * width)].map((cell) => cell || '.').join(''),
  );

const anyColor = fc.constantFrom(1, 2, 3, 254, 255, 256, 291);

export const anyPattern = fc
  .tuple(fc.integer({ min: 1, max: 14 }), fc.integer({ min: 1, max: 14 }))
  .chain(([width, height]) =>
    fc
      .array(fc.oneof(fc.constant(0), anyColor), {
        minLength: width * height,
        maxLength: width * height,
      })
      .map((cells) => patternOf(width, height, cells)),
  );
