// Skia images made on the CPU, where no texture limit applies.
import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';

export const rgbaInfo = (width, height) => ({
  width,
  height,
  colorType: ColorType.RGBA_8888,
  alphaType: AlphaType.Unpremul,
});

export function drawImage(width, height, draw) {
  const surface = Skia.Surface.Make(width, height);
  draw(surface.getCanvas());
  const image = surface.makeImageSnapshot();
  surface.dispose();
  return image;
}

/** What `read` makes of a Skia object, whose memory is then freed. */
export function consume(skiaObject, read) {
  try {
    return read(skiaObject);
  } finally {
    skiaObject.dispose();
  }
}
