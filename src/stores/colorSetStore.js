// Named choices of colors that a conversion can be limited to.
import { v4 as uuid } from 'uuid';
import { createStoredStore } from './createStoredStore.js';

export const useColorSets = createStoredStore({
  name: 'colorSets',
  perOwner: true,
  defaults: { sets: [] },
  isValid: ({ sets }) => Array.isArray(sets),
});

export function saveColorSet({ name, paletteId, indexes }) {
  const set = { id: uuid(), name, paletteId, indexes };
  useColorSets.setState(({ sets }) => ({ sets: [...sets, set] }));
  return set;
}

export const deleteColorSet = (id) =>
  useColorSets.setState(({ sets }) => ({ sets: sets.filter((set) => set.id !== id) }));
