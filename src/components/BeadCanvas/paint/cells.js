// Draws the cells through a shader: one rectangle, whatever the size of the pattern.
import { FilterMode, MipmapMode, Skia, TileMode } from '@shopify/react-native-skia';
import { clamp } from '../../../../core/clamp.js';
import { toPegs } from '../camera.js';
import { overlap } from './pen.js';

function sampler(image, filter) {
  'worklet';
  return image.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, filter, MipmapMode.None);
}

/** Round beads shimmer when they are a few pixels wide, so they flatten to squares. */
function detailAt(pegPoints, pegPixels) {
  'worklet';
  return clamp(Math.min(pegPoints - 2.5, pegPixels - 3.5) / 2.5, 0, 1);
}

/** `uniforms` and `samplers` are the effect's own, after those of shaders/common.js. */
function shade(pen, scene, effect, uniforms, samplers) {
  'worklet';
  const { camera, grid, ink, area } = scene;
  const { scale } = camera;
  const pixels = scale * scene.pixelRatio;
  const common = [grid.width, grid.height, scale, pixels, detailAt(scale, pixels)];
  const children = [
    sampler(grid.cells, FilterMode.Nearest),
    sampler(grid.colors, FilterMode.Nearest),
    ...samplers,
  ];
  const shader = effect.makeShaderWithChildren(
    [...common, ...ink.boardRgb, ...ink.pegRgb, ...uniforms],
    children,
  );
  const paint = Skia.Paint();
  paint.setShader(shader);
  const inView = {
    ...toPegs(camera, area),
    width: area.width / scale,
    height: area.height / scale,
  };
  pen.inPegs(camera, () => pen.canvas.drawRect(overlap(grid, inView), paint));
  // Each shader counts as a megabyte to the phone's garbage collector until it is disposed of.
  [paint, shader, ...children].forEach((object) => object.dispose());
}

export function paintCells(pen, scene) {
  'worklet';
  const { camera, grid, labels } = scene;
  shade(pen, scene, scene.effect, [], []);
  if (!labels || camera.scale < labels.fromScale) return;
  shade(pen, scene, labels.effect, labels.atlas.uniforms, [
    sampler(labels.cells ?? grid.cells, FilterMode.Nearest),
    sampler(labels.atlas.image, FilterMode.Linear),
  ]);
}

export function paintMarks(pen, scene) {
  'worklet';
  const { marks, ink } = scene;
  shade(pen, scene, marks.effect, ink.warningRgb, [sampler(marks.cells, FilterMode.Nearest)]);
}
