// Draws a pattern as beads on a transparent ground, at a cost that follows the pixels and not the beads.
import {
  BlendMode,
  FilterMode,
  MipmapMode,
  PaintStyle,
  Skia,
  TileMode,
} from '@shopify/react-native-skia';
import { hexToRgb } from '../../../core/color/index.js';
import { getPalette } from '../../../core/palettes/index.js';
import { consume, drawImage, rgbaInfo } from './drawImage.js';

const SIDE = 560;
// Below this many pixels a ring only blurs, so the beads are drawn fused.
const SMALLEST_RING = 9;
const RIM = 'rgba(0, 0, 0, 0.2)';

function cellsImage({ width, height, paletteId, cells }) {
  const { colors } = getPalette(paletteId);
  const table = new Uint32Array(colors.length + 1);
  const bytes = new DataView(table.buffer);
  for (const { index, hex } of colors) bytes.setUint32(index * 4, hexToRgb(hex) * 256 + 255);
  const pixels = new Uint32Array(cells.length);
  for (let i = 0, { length } = cells; i < length; i++) pixels[i] = table[cells[i]];
  return Skia.Image.MakeImage(
    rgbaInfo(width, height),
    Skia.Data.fromBytes(new Uint8Array(pixels.buffer)),
    width * 4,
  );
}

function tileRing(canvas, cell, { radius, thickness, color, blendMode }) {
  const tile = drawImage(cell, cell, (tileCanvas) =>
    consume(Skia.Paint(), (paint) => {
      paint.setStyle(PaintStyle.Stroke);
      paint.setStrokeWidth(cell * thickness);
      paint.setColor(Skia.Color(color));
      tileCanvas.drawCircle(cell / 2, cell / 2, cell * radius, paint);
    }),
  );
  consume(Skia.Paint(), (paint) => {
    paint.setShader(
      tile.makeShaderOptions(TileMode.Repeat, TileMode.Repeat, FilterMode.Nearest, MipmapMode.None),
    );
    paint.setBlendMode(blendMode);
    canvas.drawPaint(paint);
  });
  tile.dispose();
}

/** The picture as a data address. */
export function drawThumbnail(pattern) {
  const { width, height } = pattern;
  const cell = Math.max(1, Math.floor(SIDE / Math.max(width, height)));
  const picture = drawImage(width * cell, height * cell, (canvas) => {
    canvas.save();
    canvas.scale(cell, cell);
    consume(cellsImage(pattern), (image) =>
      canvas.drawImageOptions(image, 0, 0, FilterMode.Nearest, MipmapMode.None),
    );
    canvas.restore();
    if (cell < SMALLEST_RING) return;
    tileRing(canvas, cell, {
      radius: 0.51,
      thickness: 0.08,
      color: RIM,
      blendMode: BlendMode.SrcATop,
    });
    tileRing(canvas, cell, {
      radius: 0.335,
      thickness: 0.39,
      color: 'black',
      blendMode: BlendMode.DstIn,
    });
  });
  return consume(picture, (image) => `data:image/png;base64,${image.encodeToBase64()}`);
}
