// Draws an ellipse, outlined or filled, in the box between two corners.
import { ellipseInsets, followWithShape } from './shapes.js';

export const ellipse = {
  options: ['filled', 'symmetry'],
  usesColor: true,
  begin: (draft, settings, origin) => followWithShape(draft, settings, origin, ellipseInsets),
};
