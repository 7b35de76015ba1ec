// What the user can set for a conversion, with the defaults and the ranges.
import { clamp } from '../clamp.js';
import { DEFAULT_PALETTE_ID, getPalette } from '../palettes/index.js';
import { DEFAULT_BOARD_ID } from '../pattern/boards.js';
import { MAX_WIDTH } from '../pattern/limits.js';

export const STYLES = ['photo', 'cartoon', 'pixel'];

export const LIMITS = {
  width: { min: 10, max: MAX_WIDTH },
  maxColors: { min: 2, max: 64 },
  ditherStrength: { min: 0, max: 100 },
  tolerance: { min: 0, max: 100 },
  brightness: { min: -100, max: 100 },
  contrast: { min: -100, max: 100 },
  saturation: { min: -100, max: 100 },
};

export const DEFAULT_SETTINGS = {
  // One of STYLES, or null for the one recognised.
  style: null,
  width: 58,
  // A number of boards to fill, in place of `width`.
  boardCount: null,
  boardId: DEFAULT_BOARD_ID,
  // `{columns, rows, shiftX, shiftY}` in place of the pixel grid found; shifts are parts of a cell.
  grid: null,

  removeBackground: false,
  tolerance: 20,
  // `{x, y}` in the picture's pixels: more background, beside what the edges show.
  backgroundPoints: [],
  trim: true,

  brightness: 0,
  contrast: 0,
  saturation: 0,

  paletteId: DEFAULT_PALETTE_ID,
  // The color indexes that may be used, or null for the palette's solid beads.
  allowed: null,
  maxColors: 24,
  autoColors: true,
  dither: false,
  ditherStrength: 100,
  removeStrays: false,
  leftOut: [],
  kept: [],
  // `{[index]: replacement}`.
  swaps: {},
};

/** The settings with every gap filled by its default and every number inside its range. */
export function completeSettings(given) {
  const settings = {};
  for (const [name, fallback] of Object.entries(DEFAULT_SETTINGS)) {
    settings[name] = given[name] ?? fallback;
  }
  for (const [name, { min, max }] of Object.entries(LIMITS)) {
    settings[name] = clamp(Math.round(settings[name]), min, max);
  }
  return settings;
}

/** A palette's solid colors and those of the given `finishes`, limited to `codes` if given. */
export function allowedIndexes(paletteId, { codes, finishes = [] } = {}) {
  return getPalette(paletteId)
    .colors.filter(({ finish }) => finish === 'solid' || finishes.includes(finish))
    .filter(({ code }) => !codes || codes.includes(code))
    .map(({ index }) => index);
}
