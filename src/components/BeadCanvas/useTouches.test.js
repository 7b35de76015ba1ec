// The canvas's gesture, run as the phone's UI thread would run it.
import { renderHook } from '@testing-library/react-native';
import { makeMutable } from 'react-native-reanimated';
import { alignedUnderlay } from '../../../core/underlay/place.js';
import { onUiThread } from '../../../test/support/uiRuntime.js';
import { fitCamera } from './camera.js';
import { useTouches } from './useTouches.js';

const size = { width: 200, height: 200 };
const board = { x: 0, y: 0, width: 10, height: 10 };
const stage = { room: { x: 0, y: 0, ...size }, board };
const NAMES =
  'StrokeStart StrokeMove StrokeEnd StrokeCancel LongPress Tap TwoFingerTap UnderlayChange';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Fingers are `[id, x, y]`, at 20 points to a peg. */
function mount(mode) {
  const heard = [];
  const listener = (name) => [`on${name}`, (value) => heard.push(value ? [name, value] : name)];
  const handlers = Object.fromEntries(NAMES.split(' ').map(listener));
  const [camera, aim, draft] = [fitCamera(stage), null, null].map((value) => makeMutable(value));
  const underlay = alignedUnderlay('a', board);
  const { result } = renderHook(() =>
    useTouches({ mode, camera, stage, size, aim, underlay, draft, handlers }),
  );
  const manager = { activate: jest.fn(), end: jest.fn() };
  const [down, move, up, cancel] = ['Down', 'Move', 'Up', 'Cancelled'].map((name) => {
    const worklet = onUiThread(result.current.handlers[`onTouches${name}`]);
    return (...fingers) =>
      worklet({ changedTouches: fingers.map(([id, x, y]) => ({ id, x, y })) }, manager);
  });
  return { heard, camera, aim, draft, manager, down, move, up, cancel };
}

test('a stroke is told peg by peg, and the loupe follows it', () => {
  const { heard, aim, manager, down, move, up } = mount('draw');
  down([0, 21, 41]);
  move([0, 38, 41]);
  move([0, 230, 41]);
  expect(aim.get()).toMatchObject({ x: 11, y: 2 });
  up([0, 230, 41]);
  expect(heard).toEqual([
    ['StrokeStart', { x: 1, y: 2 }],
    ['StrokeMove', { x: 11, y: 2 }],
    'StrokeEnd',
  ]);
  expect(aim.get()).toBeNull();
  expect(manager.end).toHaveBeenCalledTimes(1);
});

test('a resting finger brings the loupe, then a long press; a tap brings neither', () => {
  const { heard, aim, down, up } = mount('draw');
  down([0, 5, 5]);
  up([0, 5, 5]);
  jest.advanceTimersByTime(400);
  expect(aim.get()).toBeNull();
  down([0, 50, 50]);
  jest.advanceTimersByTime(400);
  expect(aim.get()).toMatchObject({ x: 2, y: 2 });
  expect(heard).toHaveLength(3);
  jest.advanceTimersByTime(100);
  expect(heard.at(-1)).toEqual(['LongPress', { x: 2, y: 2 }]);
});

test('a pinch moves the camera without a word to JavaScript', () => {
  const { heard, camera, down, move, up } = mount('draw');
  down([0, 80, 100], [1, 120, 100]);
  move([0, 60, 100], [1, 140, 100]);
  up([0, 60, 100], [1, 140, 100]);
  expect(camera.get()).toEqual({ x: -100, y: -100, scale: 40 });
  expect(heard).toEqual([]);
});

test('in adjust mode a drag that grows into a pinch is one change, and the board stays', () => {
  const { heard, camera, down, move, up } = mount('adjust');
  down([0, 60, 100]);
  move([0, 100, 100]);
  down([1, 140, 100]);
  move([0, 120, 60], [1, 120, 140]);
  up([0, 120, 60]);
  up([1, 120, 140]);
  const placed = { centerX: 6, centerY: 7, width: 20, rotation: 90 };
  expect(heard).toEqual([['UnderlayChange', expect.objectContaining(placed)]]);
  expect(camera.get()).toEqual(fitCamera(stage));
});

test('a cancelled drag puts the picture back and ends the gesture', () => {
  const { heard, draft, manager, down, move, cancel } = mount('adjust');
  down([0, 60, 100]);
  move([0, 100, 100]);
  expect(draft.get().centerX).toBe(7);
  cancel([0, 100, 100]);
  expect([draft.get(), heard]).toEqual([null, []]);
  expect(manager.end).toHaveBeenCalledTimes(1);
});
