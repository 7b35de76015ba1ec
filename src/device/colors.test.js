import { Skia } from '@shopify/react-native-skia';
import { Platform } from 'react-native';
import { rgbaInfo } from '../services/pictures/drawImage.js';
import { pixelsOf } from '../services/pictures/pixels.js';
import { colors } from './colors.js';

const { CanvasKit } = globalThis;
const { DISPLAY_P3, SRGB } = CanvasKit.ColorSpace;

const onePixel = (colorSpace) => ({
  width: 1,
  height: 1,
  colorSpace,
  colorType: CanvasKit.ColorType.RGBA_8888,
  alphaType: CanvasKit.AlphaType.Premul,
});

// The browser's binding has no color spaces, so CanvasKit's own objects go inside its wrappers.
function imageIn(colorSpace, channels) {
  const bytes = Uint8Array.of(...channels, 255);
  const image = Skia.Image.MakeImage(rgbaInfo(1, 1), Skia.Data.fromBytes(bytes), 4);
  return Object.assign(image, { ref: CanvasKit.MakeImage(onePixel(colorSpace), bytes, 4) });
}

// As on a phone, its pixels are read back unconverted.
function displayP3Surface() {
  const memory = CanvasKit.Malloc(Uint8Array, 4);
  return Object.assign(Skia.Surface.Make(1, 1), {
    ref: CanvasKit.MakeRasterDirectSurface(onePixel(DISPLAY_P3), memory, 4),
    makeImageSnapshot: () => ({ readPixels: () => memory.toTypedArray().slice(), dispose() {} }),
  });
}

test.each([
  ['ios', 'an sRGB green stays as it is', SRGB, [32, 176, 64], [32, 176, 64]],
  [
    'ios',
    'a Display P3 red comes out as vivid as it looked',
    DISPLAY_P3,
    [206, 55, 57],
    [224, 31, 48],
  ],
  ['android', 'nothing is converted twice', SRGB, [206, 55, 57], [206, 55, 57]],
])('on %s, %s', (system, _name, colorSpace, given, expected) => {
  jest.replaceProperty(Platform, 'OS', system);
  jest.spyOn(Skia.Surface, 'MakeOffscreen').mockImplementation(displayP3Surface);
  const { data } = pixelsOf(colors.toSrgb(imageIn(colorSpace, given)));
  expect([...data]).toEqual([...expected, 255]);
});
