// A close-up of the peg under the finger, with its column and row, in a corner away from the hand.
import { cameraAt, middleOf, rectInPoints } from '../camera.js';
import { paintBoard } from './board.js';
import { grow } from './pen.js';
import { RULER } from './rulers.js';

const LENS = 90;
const LENS_SCALE = 18;
const MARGIN = RULER + 8;
const LINE = 18;
// Pegs this large show around a fingertip, and need only the readout.
const PLAIN_TO_SEE = 30;

/** Which side the loupe takes. It changes only when the finger comes near, so it does not flit. */
export function loupeSide(side, point, canvasWidth) {
  'worklet';
  if (point.y > MARGIN + LENS + 4 * LINE) return side;
  const reach = MARGIN + LENS + 2 * LINE;
  if (point.x < reach) return 'right';
  return point.x > canvasWidth - reach ? 'left' : side;
}

function paintLens(pen, scene, lens) {
  'worklet';
  const { aim, ink } = scene;
  const peg = { x: aim.x, y: aim.y, width: 1, height: 1 };
  const scale = Math.max(LENS_SCALE, scene.camera.scale);
  const camera = cameraAt(middleOf(peg), middleOf(lens), scale);
  pen.clipped(lens, 11, () => {
    pen.box(lens, 0, ink.stage);
    paintBoard(pen, { ...scene, camera, area: lens });
    const target = grow(rectInPoints(camera, peg), 1);
    pen.frame(target, 4, ink.halo, 4);
    pen.frame(target, 4, ink.text, 2);
  });
}

export function paintLoupe(pen, scene, aimsAtPeg) {
  'worklet';
  const { aim, area, camera, fonts, hint, ink } = scene;
  const place = aimsAtPeg && `→ ${aim.x + 1}  ↓ ${aim.y + 1}`;
  const lines = [place, hint].filter((line) => line);
  if (lines.length === 0) return;
  const x = aim.side === 'left' ? MARGIN : area.width - MARGIN - LENS;
  const height = camera.scale < PLAIN_TO_SEE ? LENS : 0;
  const lens = { x, y: MARGIN, width: LENS, height };
  pen.box(grow({ ...lens, height: height + lines.length * LINE + 4 }, 3), 14, ink.primary);
  if (height > 0) paintLens(pen, scene, lens);
  lines.forEach((line, row) => {
    const y = MARGIN + height + (row + 0.5) * LINE + (height > 0 ? 3.5 : 2);
    pen.centeredText(line, x + LENS / 2, y, fonts.readout, ink.onPrimary);
  });
}
