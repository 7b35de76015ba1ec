// A picture of four plain quarters to use as an underlay, and ways to see where it lies.
import { hexToRgb } from '../../../core/color/index.js';
import { DEFAULT_PALETTE_ID, getPalette } from '../../../core/palettes/index.js';
import { button, chooseFile, openApp, patternCard, tap } from './app.js';
import { findBoard } from './canvas.js';
import { asFile, drawing } from './pictures.js';

const hexOf = (code) => getPalette(DEFAULT_PALETTE_ID).colors.find((c) => c.code === code).hex;

// Red, yellow, blue and green, each exactly a bead.
export const HEX = { R: hexOf('F5'), Y: hexOf('A26'), B: hexOf('C8'), G: hexOf('B5') };

/** Twice as wide as tall: red and yellow above, blue and green below. */
export const quarters = () =>
  drawing(
    400,
    200,
    Object.values(HEX)
      .map(
        (hex, i) =>
          `<rect x="${(i % 2) * 200}" y="${(i >> 1) * 100}" width="200" height="100" fill="${hex}"/>`,
      )
      .join(''),
  );

/** A blank 20 × 20 pattern in the editor, with the picture just added. */
export async function openWithUnderlay(page, file) {
  const [pattern] = await openApp(page, {
    patterns: [{ title: 'Quarters', width: 20, height: 20 }],
  });
  await patternCard(page, pattern.title).tap();
  await tap(page, 'Trace a picture');
  await chooseFile(page, 'Choose from gallery', file ?? (await asFile(quarters())));
  await button(page, 'Trace').waitFor();
  return findBoard(page, pattern);
}

const channelsOf = (hex) => [16, 8, 0].map((shift) => (hexToRgb(hex) >> shift) & 255);

function letterOf(hex, opacity) {
  const seen = channelsOf(hex);
  const matches = (own) =>
    channelsOf(own).every((level, i) => Math.abs(255 + (level - 255) * opacity - seen[i]) < 5);
  return Object.entries({ '.': '#FFFFFF', ...HEX }).find(([, own]) => matches(own))?.[0] ?? hex;
}

/** What shows between the pegs at 4 × 4 places, such as ".... RRYY BBGG ....". */
export async function pictureOn(board, opacity = 0.5) {
  const places = [2.5, 7.5, 12.5, 16.5];
  const colors = await board.colorsAt(places.flatMap((y) => places.map((x) => [x, y])));
  const letters = colors.map((hex) => letterOf(hex, opacity));
  return places.map((_, row) => letters.slice(row * 4, row * 4 + 4).join('')).join(' ');
}

/** The names in the browser's stand-in for the document folder. */
export const keptFiles = (page) =>
  page.evaluate(
    () =>
      new Promise((resolve) => {
        indexedDB.open('beadlark-files').onsuccess = ({ target: { result: database } }) => {
          const listing = database.transaction('files').objectStore('files').getAllKeys();
          listing.onsuccess = () => resolve(listing.result);
        };
      }),
  );
