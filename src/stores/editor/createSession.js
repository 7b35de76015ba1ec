// One open pattern: its history, the chosen tool and the cells on show.
import { createStore } from 'zustand/vanilla';
import { addStep, canRedo, canUndo, stepAt } from '../../../core/history/history.js';
import {
  changedFields,
  packStep,
  redoStep,
  stepName,
  undoStep,
} from '../../../core/history/steps.js';
import { countColors } from '../../../core/pattern/countColors.js';
import { countsOf, updateLegend } from '../../../core/pattern/liveLegend.js';
import { colorAfterChange, startingColor } from '../../../core/tools/drawingColor.js';
import { Gesture } from '../../../core/tools/Gesture.js';
import { TOOLS } from '../../../core/tools/index.js';
import { lagBehind } from './lagBehind.js';

const liveCopy = (pattern) => ({ ...pattern, cells: pattern.cells.slice() });

function startingState(pattern, history) {
  const legend = countColors(pattern.cells);
  return {
    // `pattern` is as the last step left it, and never changes in place. Gestures draw straight
    // into `shown`, which is replaced only when more than its cells changes, so that React sits
    // out a stroke.
    pattern,
    shown: liveCopy(pattern),
    history,
    legend,
    lastTravel: null,
    saveState: 'saved',
    toolId: 'pencil',
    colorToolId: 'pencil',
    color: startingColor(pattern, legend),
    sizes: { pencil: 1, eraser: 1, line: 1, trace: 3 },
    filled: false,
    erases: false,
    symmetry: 'none',
    traceColors: 'palette',
    selection: null,
  };
}

export function createSession(firstPattern, firstHistory) {
  const store = createStore(() => startingState(firstPattern, firstHistory));
  const { getState, setState } = store;
  const listeners = new Set();
  let gesture = null;

  function announce() {
    const { shown, selection } = getState();
    for (const listener of listeners) listener({ pattern: shown, selection, ...gesture?.outcome });
  }

  function show(pattern, counts, changes) {
    const state = getState();
    const keepsFrame = changedFields(state.shown, pattern).length === 0;
    const keepsPalette = state.pattern.paletteId === pattern.paletteId;
    if (keepsFrame) state.shown.cells.set(pattern.cells);
    gesture = null;
    setState({
      pattern,
      shown: keepsFrame ? state.shown : liveCopy(pattern),
      legend: updateLegend(keepsPalette ? state.legend : [], counts),
      color: colorAfterChange(state.color, state.pattern, pattern),
      selection: null,
      ...changes,
    });
    announce();
  }

  function commit(name, next, selection, changedRange) {
    const { pattern, history, legend } = getState();
    const counts = countsOf(legend);
    const step = packStep(name, pattern, next, counts, changedRange);
    if (step) show(next, counts, { history: addStep(history, step), selection });
    else showSelection(selection);
    return Boolean(step);
  }

  function showSelection(selection) {
    gesture?.cancel();
    gesture = null;
    if (selection !== getState().selection) setState({ selection });
    announce();
  }

  function travel(direction, { byFingers = false } = {}) {
    const { pattern, history, legend } = getState();
    const counts = countsOf(legend);
    const isUndo = direction === 'undo';
    if (!(isUndo ? canUndo : canRedo)(history)) return false;
    const position = history.position + (isUndo ? -1 : 1);
    const step = stepAt(history, Math.min(position, history.position));
    show((isUndo ? undoStep : redoStep)(pattern, step, counts), counts, {
      history: { ...history, position },
      lastTravel: { direction, name: stepName(step), byFingers },
    });
    return true;
  }

  function beginGesture(toolId, peg, beadFromUnderlay) {
    const { pattern, shown, sizes, color, filled, erases, symmetry, selection } = getState();
    const size = sizes[toolId];
    const settings = { size, color, filled, erases, symmetry, selection, beadFromUnderlay };
    return new Gesture(toolId, { pattern, cells: shown.cells, settings, origin: peg });
  }

  const cancelStroke = () => showSelection(getState().selection);

  function chooseTool(toolId) {
    showSelection(toolId === 'select' ? getState().selection : null);
    setState({ toolId, erases: false, ...(TOOLS[toolId].usesColor && { colorToolId: toolId }) });
  }

  function chooseColor(color) {
    chooseTool(getState().colorToolId);
    setState({ color });
  }

  return {
    id: firstPattern.id,
    store,
    laggingStore: lagBehind(store),
    chooseTool,
    chooseColor,
    cancelStroke,
    undo: (how) => travel('undo', how),
    redo: (how) => travel('redo', how),
    isDrawing: () => gesture !== null,

    /** Hears `{pattern, selection, extent}` on every change, each move of a finger included. */
    subscribeToDrawing(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    startStroke(peg, beadFromUnderlay) {
      gesture?.cancel();
      gesture = beginGesture(getState().toolId, peg, beadFromUnderlay);
      announce();
    },

    moveStroke(peg) {
      if (!gesture) return;
      gesture.moveTo(peg);
      announce();
    },

    endStroke() {
      if (!gesture) return;
      const { pattern, touched, picked, selection = null } = gesture.finish();
      commit(gesture.toolId, pattern, selection, touched);
      if (picked) chooseColor(picked);
    },

    /** Picks the color at a peg in place of the stroke under way, if there is another to pick. */
    pickAt(peg, beadFromUnderlay) {
      const { picked } = beginGesture('eyedropper', peg, beadFromUnderlay).finish();
      if (!picked || picked === getState().color) return false;
      chooseColor(picked);
      return true;
    },

    /** Makes `change(pattern)` one step, and says whether it changed anything. */
    edit: (name, change) => commit(name, change(getState().pattern), null),

    editSelection(name, change) {
      const { pattern, selection } = change(getState().pattern, getState().selection);
      commit(name, pattern, selection);
    },

    reload: (pattern, history) => show(pattern, countsOf(countColors(pattern.cells)), { history }),
  };
}
