import { createConverter, finish } from '../index.js';
import { toRaster } from '../raster.js';
import { halve } from './halve.js';

const square = (...pixels) =>
  toRaster({ width: 2, height: 2, data: Uint8Array.from(pixels.flat()) });

test('four pixels become their mean', () => {
  const half = finish(
    halve(square([255, 0, 10, 255], [255, 0, 20, 255], [255, 255, 30, 255], [255, 1, 40, 255])),
  );
  expect([...new Uint8Array(half.pixels.buffer)]).toEqual([255, 64, 25, 255]);
});

test('a picture with transparency is not halved', () => {
  expect(
    finish(halve(square([0, 0, 0, 255], [0, 0, 0, 255], [0, 0, 0, 254], [0, 0, 0, 255]))),
  ).toBeNull();
});

test('a photo cut out at half size takes taps and gives its box in full-size pixels', () => {
  const side = 400;
  const data = new Uint8Array(side * side * 4).fill(255);
  const isWithin = (at, from, to) =>
    [at % side, Math.floor(at / side)].every((along) => along >= from && along < to);
  for (let at = 0; at < side * side; at++) {
    if (isWithin(at, 160, 360) && !isWithin(at, 210, 310)) data.set([200, 20, 30], at * 4);
  }
  const settings = {
    style: 'photo',
    width: 20,
    removeBackground: true,
    backgroundPoints: [{ x: 260, y: 260 }],
  };
  const { cells, sourceRect } = finish(
    createConverter({ width: side, height: side, data }).run(settings),
  );
  expect(sourceRect).toEqual({ x: 160, y: 160, width: 200, height: 200 });
  expect(cells.filter(Boolean)).toHaveLength(20 * 20 - 10 * 10);
});
