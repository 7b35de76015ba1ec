// Paints one frame of the canvas.
import { isOnBoard } from '../camera.js';
import { paintBoard } from './board.js';
import { paintLoupe } from './loupe.js';
import { createPen } from './pen.js';
import { paintRulers } from './rulers.js';

export function paintScene(canvas, scene) {
  'worklet';
  if (!scene.grid) return;
  const pen = createPen(canvas);
  const aimsAtPeg = scene.aim !== null && isOnBoard(scene.aim, scene.grid);
  paintBoard(pen, scene);
  if (scene.fonts && scene.rulers) paintRulers(pen, aimsAtPeg ? scene : { ...scene, aim: null });
  if (scene.fonts && scene.aim) paintLoupe(pen, scene, aimsAtPeg);
  pen.dispose();
}
