// Draws sheets as pixels. Surfaces are on the CPU, where no texture limit can abort the app.
import { AlphaType, Skia } from '@shopify/react-native-skia';
import { INKS } from '../../../core/export/inks.js';
import { placeText } from '../../../core/export/placeText.js';
import { consume, drawImage, rgbaInfo } from '../pictures/drawImage.js';

const paints = new Map();

function paintOf(ink) {
  if (!paints.has(ink)) {
    const paint = Skia.Paint();
    paint.setColor(Skia.Color(ink));
    paints.set(ink, paint);
  }
  return paints.get(ink);
}

/** What `read(image)` makes of a white surface after `draw(canvas)`. The pixels are freed at once. */
function withSurface(width, height, draw, read) {
  const image = drawImage(Math.ceil(width), Math.ceil(height), (canvas) => {
    canvas.clear(Skia.Color(INKS.paper));
    draw(canvas);
  });
  return consume(image, read);
}

const pixelsOf = (width, height, draw) =>
  withSurface(width, height, draw, (image) => image.readPixels(0, 0, rgbaInfo(width, height)));

/** Skia copies an image that is marked opaque 30 times faster than it blends a snapshot. */
function opaqueTile(side, draw) {
  const info = { ...rgbaInfo(side, side), alphaType: AlphaType.Opaque };
  return Skia.Image.MakeImage(info, Skia.Data.fromBytes(pixelsOf(side, side, draw)), side * 4);
}

function createPen(canvas, typesetter, scale) {
  const snap = (length) => Math.round(length * scale);
  return {
    rect(x, y, width, height, ink) {
      // A line thinner than a pixel is drawn faint; anything wider gets sharp edges.
      const side = (start, length) =>
        length * scale < 1 ? length * scale : snap(start + length) - snap(start);
      const rect = { x: snap(x), y: snap(y), width: side(x, width), height: side(y, height) };
      canvas.drawRect(rect, paintOf(ink));
    },

    dot: (x, y, radius, ink) =>
      canvas.drawCircle(x * scale, y * scale, radius * scale, paintOf(ink)),

    text(text, style) {
      const { left, baseline, size, ink } = placeText(typesetter.measure(text), style);
      const place = { left: left * scale, baseline: baseline * scale, size: size * scale };
      typesetter.draw(canvas, text, { ...place, ink, paint: paintOf(ink) });
    },

    // Each color's cell is drawn once and copied to its pegs.
    grid({ x, y, cell, columns, cells }, drawCell) {
      const side = Math.ceil(cell * scale);
      const pegsByIndex = [];
      cells.forEach((index, peg) => (pegsByIndex[index] ??= []).push(peg));
      pegsByIndex.forEach((pegs, index) => {
        const draw = (own) => drawCell(createPen(own, typesetter, side / cell), index);
        consume(opaqueTile(side, draw), (tile) => {
          for (const peg of pegs) {
            const row = Math.floor(peg / columns);
            canvas.drawImage(tile, snap(x + (peg % columns) * cell), snap(y + row * cell));
          }
        });
      });
    },
  };
}

const renderSheet = (sheet, typesetter, scale, read) =>
  withSurface(
    sheet.width * scale,
    sheet.height * scale,
    (canvas) => sheet.draw(createPen(canvas, typesetter, scale)),
    read,
  );

export const sheetAsPng = (sheet, typesetter) =>
  renderSheet(sheet, typesetter, 1, (image) => image.encodeToBytes());

export const sheetAsDataUri = (sheet, typesetter, scale) =>
  renderSheet(
    sheet,
    typesetter,
    scale,
    (image) => `data:image/png;base64,${image.encodeToBase64()}`,
  );

/** One line of text on white, a byte of grey for each pixel. */
export function textAsPixels(typesetter, text, { width, height, ...place }) {
  const rgba = pixelsOf(width, height, (canvas) =>
    typesetter.draw(canvas, text, { ...place, left: 0, paint: paintOf(place.ink) }),
  );
  const grey = new Uint8Array(width * height);
  for (let pixel = 0; pixel < width * height; pixel++) grey[pixel] = rgba[pixel * 4 + 1];
  return grey;
}
