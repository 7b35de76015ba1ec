// How the editor shows the board, and the colors last picked from each palette.
import { createStoredStore } from './createStoredStore.js';

const RECENT_COLORS = 10;

export const useEditorPreferences = createStoredStore({
  name: 'editor',
  defaults: { view: 'beads', rulers: true, boldEvery: 5, boardGuides: true, recentColors: {} },
});

export const rememberColor = (paletteId, index) =>
  useEditorPreferences.setState(({ recentColors }) => {
    const indexes = [...new Set([index, ...(recentColors[paletteId] ?? [])])];
    return { recentColors: { ...recentColors, [paletteId]: indexes.slice(0, RECENT_COLORS) } };
  });
