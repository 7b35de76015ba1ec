// Keeps thin lines unbroken, as font rasterisers do: wherever a line passes between the centers of
// two cells, the nearer cell takes its ink. So no fill can leak through an outline.
import { CLEAR_LEVEL, levelOf, neighborOffsets } from '../raster.js';
import { findDips } from './findDips.js';
import { lineInk } from './lineInk.js';
import { NO_INK } from './readDrawing.js';

// In cells. Anything thicker wins its cells by vote.
const MAX_THICKNESS = 1.5;
const MIN_LIGHT_DEPTH = 80;
const GROUND_SHARE = 0.5;

/** Paints the lines into `cells`, a copy of the vote's winners. */
export function* traceLines(cells, raster, drawing, { areas, filled }, { rect, width, height }) {
  const { pixels } = raster;
  const { inks, inkOf } = drawing;
  // The gaps between dark lines are light lines too, so a light ink must be thin everywhere.
  const isThin = areas.map((area, ink) => area > 3 && filled[ink] < area / 8);
  const ground = areas.findIndex((area) => area > cells.length * GROUND_SHARE);
  const isLightLine = isThin.map((thin, ink) => thin && inks[ink].luma > 128);
  const isOnDark = ground > 0 && inks[ground].luma < 128 && isLightLine.includes(true);
  // Where two lines want one cell, the darker has it.
  const claims = new Uint16Array(cells.length);
  const replaced = new Map();

  function scan(along, aside, line, levels) {
    const { pixelStep: step, length } = along;
    const { pixelStep: sideStep } = aside;
    const pitch = length / along.count;
    const position = (aside.start + ((line + 0.5) * aside.length) / aside.count) | 0;
    // The scan begins and ends one clear pixel outside, so that a line along the edge is a dip too.
    const origin = position * sideStep + (along.start - 1) * step;
    const pixelAt = (i) => (i < 1 || i > length ? 0 : pixels[origin + i * step]);
    levels[0] = levels[length + 1] = CLEAR_LEVEL;
    for (
      let i = 1, at = origin + step, last = 0, level = CLEAR_LEVEL;
      i <= length;
      i++, at += step
    ) {
      const pixel = pixels[at];
      if (pixel !== last) level = levelOf((last = pixel));
      levels[i] = level;
    }

    /** The tip or rim of a shape makes a dip too, but only a line goes on at both sides of the scan. */
    function goesThrough(from, to, isInked) {
      const away = Math.max(1, Math.round(pitch / 4));
      for (let side = -away; side <= away; side += 2 * away) {
        const start = origin + side * sideStep;
        let i = from - 2 * away;
        while (i < to + 2 * away && !isInked(pixels[start + i * step])) i++;
        if (i === to + 2 * away) return false;
      }
      return true;
    }

    function claim(from, to, ink, strength) {
      const cell = line * aside.cellStep + ((((from + to) / 2 - 1) / pitch) | 0) * along.cellStep;
      if (strength <= claims[cell]) return;
      claims[cell] = strength;
      if (!replaced.has(cell)) replaced.set(cell, cells[cell]);
      cells[cell] = ink;
    }

    const maxLength = Math.max(2, pitch * MAX_THICKNESS);
    findDips(levels, maxLength, (from, to, lowest, depth) => {
      const faintest = levels[lowest] + depth * 0.7;
      if (!goesThrough(from, to, (pixel) => levelOf(pixel) < faintest)) return;
      const ink = lineInk(pixels, drawing, {
        at: origin + lowest * step,
        sideStep,
        length: to - from,
        depth,
        before: pixelAt(from - 2),
        after: pixelAt(to + 1),
      });
      if (ink !== NO_INK && !(isOnDark && ink === ground))
        claim(from, to, ink, 257 - inks[ink].luma);
    });

    if (!isLightLine.includes(true)) return;
    for (let i = 0; i < length; i++) levels[i] = CLEAR_LEVEL - levels[i];
    findDips(levels, maxLength, (from, to, lightest, depth) => {
      const ink = inkOf(pixelAt(lightest));
      if (!isLightLine[ink] || depth < MIN_LIGHT_DEPTH) return;
      if (goesThrough(from, to, (pixel) => inkOf(pixel ?? 0) === ink)) claim(from, to, ink, 1);
    });
  }

  const across = { start: rect.x, length: rect.width, count: width, pixelStep: 1, cellStep: 1 };
  const down = {
    start: rect.y,
    length: rect.height,
    count: height,
    pixelStep: raster.width,
    cellStep: width,
  };
  let done = 0;
  for (const along of [across, down]) {
    const aside = along === across ? down : across;
    const levels = new Array(along.length + 2).fill(0);
    for (let line = 0; line < aside.count; line++) {
      scan(along, aside, line, levels);
      yield ++done / (width + height);
    }
  }

  // One bead is no line: it is a misread part of the line beside it, or else a ripple in an edge.
  const around = neighborOffsets(width);
  for (const [cell, before] of replaced) {
    if (around.some((offset) => cells[cell + offset] === cells[cell])) continue;
    const toLine = around.find((offset) => claims[cell + offset]);
    cells[cell] = toLine === undefined ? before : cells[cell + toLine];
  }
}
