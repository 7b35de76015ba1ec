// The CIEDE2000 color difference. Hues are kept as vectors, which spares nearly all trigonometry.
const { atan2, cos, exp, sin, sqrt, PI } = Math;

const DEGREE = PI / 180;
const [COS_30, COS_6, COS_63] = [30, 6, 63].map((angle) => cos(angle * DEGREE));
const [SIN_30, SIN_6, SIN_63] = [30, 6, 63].map((angle) => sin(angle * DEGREE));
// The formula's T peaks at 1.573.
export const MAX_HUE_WEIGHT = 1.58;

/** Rises from 0 for a grey to 1 for a vivid color; the formula's G and Rc both follow from it. */
export function vividness(chroma) {
  const cubed = chroma * chroma * chroma;
  const seventh = cubed * cubed * chroma;
  return sqrt(seventh / (seventh + 6103515625));
}

// The formula's T, a sum of cosines of 1 to 4 times the mean hue, multiplied out into powers of that
// hue's cosine. The second row is also multiplied by its sine.
const [T0, T1, T2, T3, T4] = [
  0.76 - 0.2 * COS_63,
  -0.17 * COS_30 - 0.96 * COS_6,
  0.48 + 1.6 * COS_63,
  1.28 * COS_6,
  -1.6 * COS_63,
];
const [U0, U1, U2, U3] = [0.32 * SIN_6 - 0.17 * SIN_30, 0.8 * SIN_63, -1.28 * SIN_6, -1.6 * SIN_63];

const hueWeight = (x, y) =>
  T0 + x * (T1 + x * (T2 + x * (T3 + x * T4))) + y * (U0 + x * (U1 + x * (U2 + x * U3)));

export function squaredDifference(first, second) {
  const { l: l1, b: b1 } = first;
  const { l: l2, b: b2 } = second;
  const fromMiddle = (l1 + l2) / 2 - 50;
  const spread = fromMiddle * fromMiddle;
  const lightness = (l2 - l1) / (1 + (0.015 * spread) / sqrt(20 + spread));

  const stretch = 1.5 - vividness((first.chroma + second.chroma) / 2) / 2;
  const a1 = first.a * stretch;
  const a2 = second.a * stretch;
  const c1 = sqrt(a1 * a1 + b1 * b1);
  const c2 = sqrt(a2 * a2 + b2 * b2);
  const meanChroma = (c1 + c2) / 2;
  const chroma = (c2 - c1) / (1 + 0.045 * meanChroma);
  const withoutHue = lightness * lightness + chroma * chroma;

  const hueGapSquared = 2 * (c1 * c2 - a1 * a2 - b1 * b2);
  if (hueGapSquared <= 0) return withoutHue;

  // The mean hue halves the angle between the two. Only near blue does it bring the rotation term.
  let meanA = a1 * c2 + a2 * c1;
  let meanB = b1 * c2 + b2 * c1;
  let length = sqrt(meanA * meanA + meanB * meanB);
  if (length < 1e-9) {
    // Opposite hues cancel, and their mean is a quarter turn past the lower one.
    [meanA, meanB, length] = b1 > 0 ? [-b1, a1, c1] : [-b2, a2, c2];
  }
  const hueScale = 1 + 0.015 * meanChroma * hueWeight(meanA / length, meanB / length);
  const unrotated = withoutHue + hueGapSquared / (hueScale * hueScale);
  if (meanB >= 0 && meanB >= -meanA) return unrotated;

  const fromBlue = (atan2(-meanB, -meanA) / DEGREE - 95) / 25;
  const rotation = -2 * vividness(meanChroma) * sin(60 * DEGREE * exp(-fromBlue * fromBlue));
  const hue = (a1 * b2 < a2 * b1 ? -1 : 1) * (sqrt(hueGapSquared) / hueScale);
  return unrotated + rotation * chroma * hue;
}

/** How unlike two Lab colors look: about 1 is just visible, and black to white is 100. */
export const colorDifference = (first, second) => sqrt(squaredDifference(first, second));
