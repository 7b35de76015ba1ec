// Brings a picked picture into sRGB. iPhones shoot in Display P3, and read as it is, that would match duller beads.
import { Skia } from '@shopify/react-native-skia';
import { Platform } from 'react-native';
import { consume, rgbaInfo } from '../services/pictures/drawImage.js';

const LINEAR_P3_TO_SRGB = [
  [1.22494, -0.22494, 0, 0, 0],
  [-0.04206, 1.04206, 0, 0, 0],
  [-0.01964, -0.07864, 1.09828, 0, 0],
  [0, 0, 0, 1, 0],
].flat();

// Skia's only color-managed surface on a phone is P3, so the picture goes there and a filter brings it back.
function throughDisplayP3(image) {
  const { ColorFilter } = Skia;
  const info = rgbaInfo(image.width(), image.height());
  const paint = Skia.Paint();
  const linear = ColorFilter.MakeCompose(
    ColorFilter.MakeMatrix(LINEAR_P3_TO_SRGB),
    ColorFilter.MakeSRGBToLinearGamma(),
  );
  paint.setColorFilter(ColorFilter.MakeCompose(ColorFilter.MakeLinearToSRGBGamma(), linear));
  const pixels = consume(
    Skia.Surface.MakeOffscreen(info.width, info.height, { colorSpace: 'display-p3' }),
    (surface) => {
      surface.getCanvas().clear(Skia.Color('transparent'));
      surface.getCanvas().drawImage(image, 0, 0, paint);
      surface.flush();
      return consume(surface.makeImageSnapshot(), (drawn) => drawn.readPixels(0, 0, info));
    },
  );
  return Skia.Image.MakeImage(info, Skia.Data.fromBytes(pixels), info.width * 4);
}

// Android's decoder has already converted.
export const colors = {
  toSrgb: (image) => (Platform.OS === 'ios' ? consume(image, throughDisplayP3) : image),
};
