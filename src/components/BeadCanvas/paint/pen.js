// Plain shapes and text on a Skia canvas. Everything in this folder runs on the UI thread.
import { ClipOp, PaintStyle, Skia } from '@shopify/react-native-skia';

// Half the height of Inter's digits, as a share of the font size.
export const HALF_DIGIT = 0.36;

export function grow({ x, y, width, height }, by) {
  'worklet';
  return { x: x - by, y: y - by, width: width + 2 * by, height: height + 2 * by };
}

export function overlap(a, b) {
  'worklet';
  const x = Math.max(a.x, b.x);
  const y = Math.max(a.y, b.y);
  const width = Math.max(0, Math.min(a.x + a.width, b.x + b.width) - x);
  const height = Math.max(0, Math.min(a.y + a.height, b.y + b.height) - y);
  return { x, y, width, height };
}

export function createPen(canvas) {
  'worklet';
  const fill = Skia.Paint();
  const stroke = Skia.Paint();
  stroke.setStyle(PaintStyle.Stroke);
  const rounded = (rect, radius) => ({ rect, rx: radius, ry: radius });
  const filled = (color) => {
    fill.setColor(color);
    return fill;
  };
  const stroked = (color, width) => {
    stroke.setColor(color);
    stroke.setStrokeWidth(width);
    return stroke;
  };
  return {
    canvas,
    box: (rect, radius, color) => canvas.drawRRect(rounded(rect, radius), filled(color)),
    frame: (rect, radius, color, width) =>
      canvas.drawRRect(rounded(rect, radius), stroked(color, width)),
    line: (x0, y0, x1, y1, color, width) => canvas.drawLine(x0, y0, x1, y1, stroked(color, width)),
    centeredText: (text, x, y, font, color) => {
      const left = x - font.getTextWidth(text) / 2;
      canvas.drawText(text, left, y + font.getSize() * HALF_DIGIT, filled(color), font);
    },
    dashed: (draw) => {
      const dashes = Skia.PathEffect.MakeDash([5, 4], 0);
      stroke.setPathEffect(dashes);
      draw();
      stroke.setPathEffect(null);
      dashes.dispose();
    },
    clipped: (rect, radius, draw) => {
      canvas.save();
      canvas.clipRRect(rounded(rect, radius), ClipOp.Intersect, true);
      draw();
      canvas.restore();
    },
    inPegs: (camera, draw) => {
      canvas.save();
      canvas.translate(camera.x, camera.y);
      canvas.scale(camera.scale, camera.scale);
      draw();
      canvas.restore();
    },
    dispose: () => {
      fill.dispose();
      stroke.dispose();
    },
  };
}
