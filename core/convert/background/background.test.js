// Background removal: from the edges inward, by tolerance and by picked points, then trimmed.
import { beadFor, beadsIn, cellAt, convert } from '../../../test/support/conversions.js';
import { drawArt, shading } from '../../../test/support/drawnArt.js';

const [RED, WHITE] = [beadFor('#D21E28'), beadFor('#FFFFFF')];
const ON_WHITE = { ground: '#FFFFFF', quality: 85 };
const ring = '<circle cx="50" cy="50" r="20" fill="#FFF" stroke="#D21E28" stroke-width="10"/>';

describe.each(['photo', 'cartoon'])('in the %s style', (style) => {
  const cutOut = (picture, settings) =>
    convert(picture, { style, width: 30, maxColors: 2, removeBackground: true, ...settings });

  test('a shaded ground goes, an enclosed area stays, and the subject fills the width', async () => {
    const result = cutOut(await drawArt(shading('#D8D8D8', '#FFFFFF') + ring, ON_WHITE));
    expect(result).toMatchObject({ width: 30, height: 30 });
    expect([cellAt(result, 2, 2), cellAt(result, 2, 50), cellAt(result, 50, 50)]).toEqual([
      0,
      RED,
      WHITE,
    ]);
    expect(Math.abs(result.sourceRect.x - 100)).toBeLessThan(3);
    expect(Math.abs(result.sourceRect.width - 200)).toBeLessThan(5);
  });

  test('a picked point removes an enclosed area, and trimming can be left off', async () => {
    const settings = { trim: false, backgroundPoints: [{ x: 200, y: 200 }] };
    const result = cutOut(await drawArt(ring, ON_WHITE), settings);
    expect(result.sourceRect).toEqual({ x: 0, y: 0, width: 400, height: 400 });
    expect(cellAt(result, 50, 50)).toBe(0);
    expect(cellAt(result, 30, 50)).toBe(RED);
  });

  test('a pale subject with no outline stays until the tolerance is raised', async () => {
    const picture = await drawArt('<circle cx="50" cy="50" r="35" fill="#EEEEEE"/>', ON_WHITE);
    expect(cellAt(cutOut(picture), 50, 50)).toBe(beadFor('#EEEEEE'));
    expect(beadsIn(cutOut(picture, { tolerance: 50 }))).toEqual([]);
  });

  test('a subject on transparency is only trimmed, even where it touches the edge', async () => {
    const result = cutOut(await drawArt('<rect y="30" width="60" height="30" fill="#FFF"/>'));
    expect(result).toMatchObject({ width: 30, height: 15 });
    expect(new Set(result.cells)).toEqual(new Set([WHITE]));
  });
});
