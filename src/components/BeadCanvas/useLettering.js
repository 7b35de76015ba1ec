// The canvas's text: fonts for the rulers and the readout, and the labels in the cells.
import { Skia } from '@shopify/react-native-skia';
import { useEffect, useMemo, useState } from 'react';
import { PixelRatio } from 'react-native';
import { cellCode } from '../../../core/palettes/cellCode.js';
import { getPalette } from '../../../core/palettes/index.js';
import { device } from '../../services/device.js';
import { loadedTypeface, loadTypeface } from '../../services/typefaces.js';
import { getEffect } from './shaders/index.js';
import { cellsTexture, labelAtlas } from './textures.js';

// Text size as a share of the cell, and the points to a peg from which it can be read.
const CODES = { textSize: 0.44, fromScale: 16 };
const NUMBERS = { textSize: 0.72, fromScale: 7 };

// Only a development build fetches the file, and the board works without its numbers.
export const loadLabelTypeface = () => loadTypeface(device.fonts.latin).catch(() => null);

function useLabelTypeface() {
  const [typeface, setTypeface] = useState(() => loadedTypeface(device.fonts.latin));
  useEffect(() => {
    if (!typeface) loadLabelTypeface().then(setTypeface);
  }, [typeface]);
  return typeface;
}

function useLabels({ width, height, paletteId }, view, numbers, typeface) {
  const kind = numbers ? NUMBERS : view === 'chart' && CODES;
  const atlas = useMemo(() => {
    if (!kind || !typeface) return null;
    const texts =
      kind === CODES
        ? getPalette(paletteId).colors.map((color) => cellCode(color))
        : Array.from({ length: width }, (_, place) => String(place + 1));
    return labelAtlas(texts, kind.textSize, typeface, PixelRatio.get());
  }, [kind, paletteId, width, typeface]);

  return useMemo(
    () =>
      atlas && {
        atlas,
        effect: getEffect('labels'),
        fromScale: kind.fromScale,
        cells: numbers ? cellsTexture({ cells: numbers, width, height }) : null,
      },
    [atlas, kind, numbers, width, height],
  );
}

export function useLettering({ pattern, view, numbers }) {
  const typeface = useLabelTypeface();
  const fonts = useMemo(
    () => typeface && { ruler: Skia.Font(typeface, 9), readout: Skia.Font(typeface, 12) },
    [typeface],
  );
  return { fonts, labels: useLabels(pattern, view, numbers, typeface) };
}
