// Compiles the shader and reads the font while a list is being looked at, so that the first pattern
// opens sooner.
import { useEffect } from 'react';
import { getEffect } from './shaders/index.js';
import { loadLabelTypeface } from './useLettering.js';

const AFTER_FIRST_PAINT_MS = 300;

function warmUp() {
  getEffect('beads');
  loadLabelTypeface();
}

export function useWarmCanvas() {
  useEffect(() => {
    const timer = setTimeout(warmUp, AFTER_FIRST_PAINT_MS);
    return () => clearTimeout(timer);
  }, []);
}
