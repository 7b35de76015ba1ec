// The spacings at which a profile repeats, from its Fourier transform.

const MIN_PITCH = 2;
const MIN_STRENGTH = 0.3;
const MAX_CANDIDATES = 10;

/** The likeliest `{pitch, offset}`s: each says that lines fall at offset + n × pitch. */
export function* findPeriods(profile, maxPitch) {
  if (!profile.some(Boolean)) return [];
  // Padding gives the spectrum finer steps.
  const size = 2 ** Math.ceil(Math.log2(profile.length * 2));
  const [real, imaginary] = yield* transform(profile, size);
  const strengthAt = (bin) => Math.sqrt(real[bin] ** 2 + imaginary[bin] ** 2) / real[0];
  const found = [];
  for (let bin = Math.ceil(size / maxPitch); bin <= size / MIN_PITCH; bin++) {
    const strength = strengthAt(bin);
    if (strength < MIN_STRENGTH) continue;
    const before = strengthAt(bin - 1);
    const after = strengthAt(bin + 1);
    if (strength <= before || strength < after) continue;
    const summit = bin + (before - after) / (2 * (before - 2 * strength + after));
    found.push({ pitch: size / summit, strength });
  }
  // Every whole fraction of the true pitch is as strong as it is, so wide pitches get a head start.
  const promise = ({ pitch, strength }) => strength * pitch ** 0.15;
  return found
    .sort((first, second) => promise(second) - promise(first))
    .slice(0, MAX_CANDIDATES)
    .map(({ pitch }) => ({ pitch, offset: offsetAt(profile, pitch) }));
}

function offsetAt(profile, pitch) {
  const turn = (2 * Math.PI) / pitch;
  let x = 0;
  let y = 0;
  for (let at = 0; at < profile.length; at++) {
    if (profile[at] === 0) continue;
    x += profile[at] * Math.cos(at * turn);
    y += profile[at] * Math.sin(at * turn);
  }
  return Math.atan2(y, x) / turn;
}

/** Radix-2 fast Fourier transform of `values`, padded with zeros to `size`. */
function* transform(values, size) {
  const real = new Float64Array(size);
  const imaginary = new Float64Array(size);
  for (let at = 0, reversed = 0; at < values.length; at++) {
    real[reversed] = values[at];
    let bit = size >> 1;
    for (; reversed & bit; bit >>= 1) reversed ^= bit;
    reversed |= bit;
  }
  for (let half = 1; half < size; half *= 2) {
    for (let k = 0; k < half; k++) {
      const cos = Math.cos((Math.PI * k) / half);
      const sin = Math.sin((Math.PI * k) / half);
      for (let low = k; low < size; low += 2 * half) {
        const high = low + half;
        const x = real[high] * cos - imaginary[high] * sin;
        const y = real[high] * sin + imaginary[high] * cos;
        real[high] = real[low] - x;
        imaginary[high] = imaginary[low] - y;
        real[low] += x;
        imaginary[low] += y;
      }
    }
    yield half / size;
  }
  return [real, imaginary];
}
