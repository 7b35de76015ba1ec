// The underlay of the open pattern: what its bar, its panel, the canvas and the tools need of it.
import { useEffect, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { shallow } from 'zustand/shallow';
import { getPalette, solidColors } from '../../../../../core/palettes/index.js';
import { EMPTY } from '../../../../../core/pattern/limits.js';
import { revealUnderlay, underlayFor } from '../../../../../core/underlay/place.js';
import { createBeadSampler } from '../../../../../core/underlay/sample.js';
import { BAR_ROOM } from '../../../../components/BeadCanvas/CanvasBar.js';
import { useSheet } from '../../../../hooks/useSheet.js';
import { keepPicture } from '../../../../services/pictures/pixels.js';
import { useUnderlayPicture } from './useUnderlayPicture.js';

/** `onChange(underlay)` is called once for each finished change, and is one undo step. */
export function useUnderlay({ pattern, onChange }) {
  const { underlay } = pattern;
  const { image, pixels, missing } = useUnderlayPicture(underlay?.file, underlay?.visible);
  const sheet = useSheet();
  const isShown = Boolean(underlay?.visible) && !missing;
  const [adjusting, setAdjusting] = useState(false);
  // An undo can take the picture away in the middle of adjusting it.
  if (adjusting && !isShown) setAdjusting(false);

  // Not a plain prop: React's development build walks props, and in a browser this one leads to
  // all of Skia's memory.
  const shownImage = useSharedValue(null);
  useEffect(() => shownImage.set(image ?? null), [shownImage, image]);
  // What the canvas shows while a finger is still down, before it becomes a step.
  const draft = useSharedValue(null);
  useEffect(() => draft.set(null), [draft, underlay]);

  function change(next) {
    if (shallow(next, underlay)) draft.set(null);
    else onChange(next);
  }

  const traceable = isShown && Boolean(pixels);
  return {
    value: underlay,
    board: { width: pattern.width, height: pattern.height },
    missing,
    traceable,
    adjusting,
    change,
    preview: (next) => draft.set(next),
    open: sheet.open,
    sheetProps: sheet.props,
    take: async (picture) => change(underlayFor(pattern, await keepPicture(picture.uri), picture)),
    startAdjusting() {
      change(revealUnderlay(underlay));
      setAdjusting(true);
    },
    stopAdjusting: () => setAdjusting(false),
    createSampler(colors) {
      if (!traceable) return () => EMPTY;
      const allowed = colors ?? solidColors(getPalette(pattern.paletteId));
      return createBeadSampler(underlay, pixels, allowed);
    },
    canvasProps: {
      underlayPicture: shownImage,
      underlayDraft: draft,
      onUnderlayChange: change,
      bottomInset: BAR_ROOM,
      ...(adjusting && { mode: 'adjust' }),
    },
  };
}
