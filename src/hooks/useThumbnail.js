// A pattern's thumbnail and legend, drawn only once it is on screen, and remembered.
import { useEffect, useState } from 'react';
import { countColors } from '../../core/pattern/countColors.js';
import { unpackCells } from '../../core/pattern/packCells.js';
import { Problem } from '../../core/Problem.js';
import { drawThumbnail } from '../services/pictures/drawThumbnail.js';

const REMEMBERED = 200;

const remembered = new Map();

function draw(pattern) {
  try {
    const cells = pattern.cells ?? unpackCells(pattern);
    return { uri: drawThumbnail({ ...pattern, cells }), legend: countColors(cells) };
  } catch (error) {
    // A damaged pattern is reported when it is opened; its card stays blank.
    if (error instanceof Problem) return null;
    throw error;
  }
}

export function useThumbnail({ width, height, paletteId, packedCells, cells }) {
  const key = packedCells ? `${width} ${paletteId} ${packedCells}` : cells;
  const [drawn, setDrawn] = useState(null);
  const thumbnail = drawn?.key === key ? drawn.thumbnail : remembered.get(key);
  const isMissing = thumbnail === undefined;

  useEffect(() => {
    if (!isMissing) return undefined;
    const timer = setTimeout(() => {
      const fresh = draw({ width, height, paletteId, packedCells, cells });
      if (packedCells) remembered.set(key, fresh);
      if (remembered.size > REMEMBERED) remembered.delete(remembered.keys().next().value);
      setDrawn({ key, thumbnail: fresh });
    });
    return () => clearTimeout(timer);
  }, [cells, height, isMissing, key, packedCells, paletteId, width]);

  return thumbnail;
}
