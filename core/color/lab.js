// sRGB to CIE Lab under the D65 white.
import { hexToRgb } from './rgb.js';

const { cbrt, sqrt } = Math;

const LINEAR = Float64Array.from({ length: 256 }, (_, level) => {
  const share = level / 255;
  return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
});
const WHITE_X = 0.3127 / 0.329;
const WHITE_Z = (1 - 0.3127 - 0.329) / 0.329;

const compress = (value) => (value > 216 / 24389 ? cbrt(value) : ((24389 / 27) * value + 16) / 116);

/** `{l, a, b, chroma}` of a 0xRRGGBB color. */
export function rgbToLab(rgb) {
  const red = LINEAR[rgb >> 16];
  const green = LINEAR[(rgb >> 8) & 255];
  const blue = LINEAR[rgb & 255];
  const y = compress(
    0.2126390058715102 * red + 0.715168678767756 * green + 0.0721923153607337 * blue,
  );
  const l = 116 * y - 16;
  // Rounding would otherwise give a grey a hue.
  if (red === green && green === blue) return { l, a: 0, b: 0, chroma: 0 };
  const x = 0.4123907992659593 * red + 0.357584339383878 * green + 0.1804807884018343 * blue;
  const z = 0.0193308187155918 * red + 0.119194779794626 * green + 0.9505321522496607 * blue;
  const a = 500 * (compress(x / WHITE_X) - y);
  const b = 200 * (y - compress(z / WHITE_Z));
  return { l, a, b, chroma: sqrt(a * a + b * b) };
}

export const hexToLab = (hex) => rgbToLab(hexToRgb(hex));
