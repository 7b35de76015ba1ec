// A color as one number, 0xRRGGBB, which is cheap to store, compare and use as a key.

export const packRgb = (red, green, blue) => (red << 16) | (green << 8) | blue;

export const hexToRgb = (hex) => parseInt(hex.slice(1), 16);

export const rgbToHex = (rgb) => `#${rgb.toString(16).padStart(6, '0').toUpperCase()}`;
