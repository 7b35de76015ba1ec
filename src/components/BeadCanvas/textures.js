// The small images that the shaders read. They cross to the UI thread, so nobody disposes of them:
// they are freed when both threads have let go.
import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { clamp } from '../../../core/clamp.js';
import { hexToRgb } from '../../../core/color/index.js';
import { EMPTY } from '../../../core/pattern/limits.js';
import { consume, drawImage } from '../../services/pictures/drawImage.js';
import { HALF_DIGIT } from './paint/pen.js';

// On a phone `fromBytes` takes the array's whole buffer, so `bytes` must not be a view of a part.
function imageOf(bytes, width, height, colorType) {
  const info = { width, height, colorType, alphaType: AlphaType.Premul };
  return consume(Skia.Data.fromBytes(bytes), (data) =>
    Skia.Image.MakeImage(info, data, bytes.length / height),
  );
}

/** Two alpha bytes a cell. Alpha is the one channel that no color conversion touches. */
export const cellsTexture = ({ cells, width, height }) =>
  imageOf(new Uint8Array(cells.slice().buffer), width * 2, height, ColorType.Alpha_8);

export function marksTexture(cellIndexes, { width, height }) {
  const bytes = new Uint8Array(width * height);
  for (let i = 0; i < cellIndexes.length; i++) bytes[cellIndexes[i]] = 255;
  return imageOf(bytes, width, height, ColorType.Alpha_8);
}

/** A row of the palette's colors, over a row of their `strengths` (0 to 1, by index). */
export function colorsTexture(palette, strengths) {
  const width = palette.colors.length + 1;
  const bytes = new Uint8Array(width * 2 * 4).fill(255);
  for (const { index, hex } of [{ index: EMPTY, hex: '#000000' }, ...palette.colors]) {
    const rgb = hexToRgb(hex);
    bytes.set([rgb >> 16, rgb >> 8, rgb], index * 4);
    bytes[(width + index) * 4] = 255 * (strengths?.[index] ?? 1);
  }
  return imageOf(bytes, width, 2, ColorType.RGBA_8888);
}

const TILE_POINTS = 36;
const TILES_ACROSS = 14;
const TEXT_WIDTH = 0.84;

/**
 * Each text on a tile of its own, at most `textSize` of a cell high. 291 codes on a 3× screen
 * take 1512 × 1596 pixels, well inside any phone's texture limit.
 */
export function labelAtlas(texts, textSize, typeface, pixelRatio) {
  const width = Math.round(TILE_POINTS * clamp(pixelRatio, 1.5, 3));
  const height = Math.round(width * 0.7);
  const rows = Math.ceil(texts.length / TILES_ACROSS);
  const paint = Skia.Paint();
  const font = Skia.Font(typeface, width);
  const widths = texts.map((text) => font.getTextWidth(text) / width);
  const image = drawImage(width * TILES_ACROSS, height * rows, (canvas) =>
    texts.forEach((text, place) => {
      const size = Math.floor(width * Math.min(textSize, TEXT_WIDTH / widths[place]));
      const x = ((place % TILES_ACROSS) + 0.5) * width - (widths[place] * size) / 2;
      const y = (Math.floor(place / TILES_ACROSS) + 0.5) * height + size * HALF_DIGIT;
      font.setSize(size);
      canvas.drawText(text, x, y, paint, font);
    }),
  );
  font.dispose();
  paint.dispose();
  return { image, uniforms: [width, height, TILES_ACROSS] };
}
