// Color arithmetic for the rest of the app.
export { colorDifference } from './ciede2000.js';
export { hexToLab, rgbToLab } from './lab.js';
export { createMatcher } from './matcher.js';
export { hexToRgb, packRgb, rgbToHex } from './rgb.js';
