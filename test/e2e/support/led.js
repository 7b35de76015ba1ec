// Reaches the LED preview, and reads and steers the fake screens that the dev entry hands in.
import { packRgb, rgbToHex } from '../../../core/color/index.js';
import { button, patternCard, tap } from './app.js';

export async function openLedPreview(page, title, labels = ['Make and share', 'LED preview']) {
  await patternCard(page, title).tap();
  await tap(page, labels[0]);
  await button(page.getByRole('dialog'), labels[1]).tap();
}

export const setRadio = (page, state) =>
  page.evaluate((next) => globalThis.fakeRadio.setState(next), state);

export function fakePanel(page, { name, width }) {
  async function withPanel(work, argument) {
    const find = (wanted) => globalThis.fakeRadio.panels.find((panel) => panel.name === wanted);
    return (await page.evaluateHandle(find, name)).evaluate(work, argument);
  }
  return {
    get: (field) => withPanel((panel, key) => panel[key], field),
    set: (fields) => withPanel((panel, change) => void Object.assign(panel, change), fields),
    dropLink: () => withPanel((panel) => panel.dropLink()),
    frameCount: () => withPanel((panel) => panel.frames.length),
    /** "x,y #RRGGBB" for each lit LED of the last frame received. */
    async litLeds() {
      const rgb = await withPanel((panel) => panel.frames.at(-1) ?? []);
      const lit = [];
      for (let led = 0; led * 3 < rgb.length; led++) {
        const color = packRgb(...rgb.slice(led * 3, led * 3 + 3));
        if (color) lit.push(`${led % width},${Math.floor(led / width)} ${rgbToHex(color)}`);
      }
      return lit;
    },
  };
}
