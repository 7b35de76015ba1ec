// Draws a rectangle, outlined or filled, between two corners.
import { followWithShape } from './shapes.js';

const noInsets = (_width, height) => new Array(height).fill(0);

export const rectangle = {
  options: ['filled', 'symmetry'],
  usesColor: true,
  begin: (draft, settings, origin) => followWithShape(draft, settings, origin, noInsets),
};
