import { Skia } from '@shopify/react-native-skia';
import { WHOLE_PICTURE } from '../../../core/picture/crop.js';
import { rgbaInfo } from './drawImage.js';
import { cropImage, encodeImage, pixelsOf } from './pixels.js';

const RED = [255, 0, 0, 255];
const BLUE = [0, 0, 255, 255];
const CLEAR = [0, 0, 0, 0];

const strip = Skia.Image.MakeImage(
  rgbaInfo(3, 1),
  Skia.Data.fromBytes(Uint8Array.of(...RED, ...BLUE, ...CLEAR)),
  12,
);

function cropped(crop) {
  const { width, height, data } = pixelsOf(
    cropImage(strip, { ...WHOLE_PICTURE, ...crop }, (size) => size),
  );
  return [width, height, [...data]];
}

test('a crop keeps exact pixels and transparency', () => {
  expect(cropped({ left: 1 / 3 })).toEqual([2, 1, [...BLUE, ...CLEAR]]);
});

test('quarter turns go clockwise', () => {
  expect(cropped({ turns: 1 })).toEqual([1, 3, [...RED, ...BLUE, ...CLEAR]]);
  expect(cropped({ turns: 3, bottom: 2 / 3 })).toEqual([1, 2, [...CLEAR, ...BLUE]]);
});

test('a large kept picture is still transparent where it was', () => {
  const large = cropImage(strip, WHOLE_PICTURE, () => ({ width: 900, height: 300 }));
  const { data } = pixelsOf(
    Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(encodeImage(large))),
  );
  expect([data[3], data.at(-1)]).toEqual([255, 0]);
});
