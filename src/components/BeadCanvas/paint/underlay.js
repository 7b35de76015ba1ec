// Draws the reference picture, and its frame while it is being adjusted.
import { FilterMode, MipmapMode, Skia } from '@shopify/react-native-skia';

// A picture this small is pixel art, and must stay sharp when enlarged.
const SPRITE_SIDE = 256;

/** Calls `draw` with the picture's rectangle, in points, on a canvas turned to match it. */
function placed({ canvas }, { camera, underlay }, draw) {
  'worklet';
  const width = underlay.width * camera.scale;
  const height = underlay.height * camera.scale;
  canvas.save();
  canvas.translate(
    camera.x + underlay.centerX * camera.scale,
    camera.y + underlay.centerY * camera.scale,
  );
  canvas.rotate(underlay.rotation, 0, 0);
  if (underlay.flipped) canvas.scale(-1, 1);
  draw({ x: -width / 2, y: -height / 2, width, height });
  canvas.restore();
}

export function paintPicture(pen, scene, opacity) {
  'worklet';
  const { picture } = scene;
  const [width, height] = [picture.width(), picture.height()];
  const filter = Math.max(width, height) <= SPRITE_SIDE ? FilterMode.Nearest : FilterMode.Linear;
  const paint = Skia.Paint();
  paint.setAlphaf(opacity / 100);
  placed(pen, scene, (rect) => {
    // Drawing into a rectangle would switch mipmaps off, and a drawing's thin lines would drop out.
    pen.canvas.scale(rect.width / width, rect.height / height);
    pen.canvas.drawImageOptions(picture, -width / 2, -height / 2, filter, MipmapMode.Linear, paint);
  });
  paint.dispose();
}

export function paintPictureFrame(pen, scene) {
  'worklet';
  const { ink } = scene;
  placed(pen, scene, (rect) => {
    pen.frame(rect, 0, ink.halo, 4);
    pen.frame(rect, 0, ink.guide, 2);
  });
}
