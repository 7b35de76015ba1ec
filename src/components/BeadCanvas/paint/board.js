// The pegboard with all that lies on it, from the bottom layer up.
import { rectInPoints } from '../camera.js';
import { paintCells, paintMarks } from './cells.js';
import { paintGuides, paintSelection } from './guides.js';
import { grow, overlap } from './pen.js';
import { RIM } from './rulers.js';
import { paintPicture, paintPictureFrame } from './underlay.js';

const CORNER = 7;
const OVERHANG_OPACITY = 25;

function paintSlab(pen, { framed, area, ink }, pegs) {
  'worklet';
  if (!framed) return pen.box(pegs, 0, ink.board);
  const slab = overlap(grow(pegs, RIM), grow(area, 4 * CORNER));
  // Three faint outlines pass for a shadow and cost far less than a blur.
  for (const spread of [1, 3, 5]) {
    pen.frame({ ...slab, y: slab.y + spread / 2 }, CORNER, ink.shadow, spread * 2);
  }
  pen.box(slab, CORNER, ink.board);
}

export function paintBoard(pen, scene) {
  'worklet';
  const pegs = rectInPoints(scene.camera, scene.grid);
  const underlay = scene.picture && scene.underlay?.visible ? scene.underlay : null;
  const paintUnderlay = () =>
    pen.clipped(overlap(pegs, scene.area), 0, () => paintPicture(pen, scene, underlay.opacity));

  if (underlay && scene.adjusting) paintPicture(pen, scene, OVERHANG_OPACITY);
  paintSlab(pen, scene, pegs);
  if (underlay && !underlay.above) paintUnderlay();
  paintCells(pen, scene);
  if (underlay?.above) paintUnderlay();
  paintGuides(pen, scene);
  if (scene.marks) paintMarks(pen, scene);
  if (scene.selection) paintSelection(pen, scene);
  if (underlay && scene.adjusting) paintPictureFrame(pen, scene);
}
