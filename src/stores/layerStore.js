// The sheets and dialogs now on screen, lowest first.
import { create } from 'zustand';

export const ROOT_LAYER = 'root';

export const useLayers = create(() => ({ stack: [ROOT_LAYER] }));

/** iOS shows a modal only from the one on top, so a layer waits until its parent is there. */
export const raiseLayer = (id, parent) =>
  useLayers.setState((state) =>
    state.stack.at(-1) === parent ? { stack: [...state.stack, id] } : state,
  );

export const dropLayer = (id) =>
  useLayers.setState((state) =>
    state.stack.includes(id) ? { stack: state.stack.filter((other) => other !== id) } : state,
  );
