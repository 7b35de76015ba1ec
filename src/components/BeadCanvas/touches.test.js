// Telling strokes, drags and taps apart.
import { fingersDown, fingersLost, fingersMove, fingersUp, restingFinger } from './touches.js';

/** Fingers are `[id, x, y]`. */
function createHand({ draws = true } = {}) {
  const hand = { touch: null, time: 0, events: [], values: {} };
  const emit = (event, value) => {
    hand.events.push(event);
    hand.values[event] = value;
  };
  const act =
    (step) =>
    (...fingers) => {
      hand.touch = step(fingers.map(([id, x, y]) => ({ id, x, y })));
      return hand;
    };
  return Object.assign(hand, {
    down: act((changed) => fingersDown(hand.touch, changed, { time: hand.time, draws }, emit)),
    move: act((changed) => fingersMove(hand.touch, changed, emit)),
    up: act((changed) => fingersUp(hand.touch, changed, { time: hand.time }, emit)),
    lose: act(() => fingersLost(hand.touch, emit)),
    wait: (ms) => Object.assign(hand, { time: hand.time + ms }),
  });
}

test('a tap that wobbles is one point', () => {
  const hand = createHand().down([0, 50, 50]).move([0, 53, 54]).up([0, 53, 54]);
  expect(hand.events).toEqual(['strokeStart', 'strokeEnd']);
});

test('a stroke reaches the point where the finger left', () => {
  const hand = createHand().down([0, 50, 50]).up([0, 90, 50]);
  expect(hand.events).toEqual(['strokeStart', 'strokeMove', 'strokeEnd']);
  expect(hand.values.strokeMove).toMatchObject({ x: 90, y: 50 });
});

test('a second finger cancels the stroke, and the finger that stays never draws', () => {
  const hand = createHand().down([0, 50, 50]).wait(80).down([1, 150, 50]);
  hand.move([0, 0, 50], [1, 200, 50]);
  const middle = { x: 100, y: 50 };
  expect(hand.values.drag).toEqual({ from: middle, to: middle, zoom: 2, turn: 0 });
  hand.up([0, 0, 50]).move([1, 210, 50]).up([1, 210, 50]);
  expect(hand.values.drag).toMatchObject({ from: { x: 200 }, to: { x: 210 }, zoom: 1 });
  expect(hand.events.join(' ')).toBe(
    'strokeStart strokeCancel dragStart drag dragStart drag dragEnd',
  );
});

test.each([
  ['a long stroke', [20, 40, 60, 80, 100, 120, 140]],
  ['a quick dash', [15, 30, 45]],
  ['a scribble that is back where it began', [30, 15, 0]],
])('a stray touch keeps %s, and is no undo', (_name, places) => {
  const hand = createHand().down([0, 0, 0]);
  for (const x of places) hand.wait(80).move([0, x, 0]);
  hand.down([1, 300, 300]).up([1, 300, 300], [0, places.at(-1), 0]);
  expect(hand.events.slice(-3)).toEqual(['strokeEnd', 'dragStart', 'dragEnd']);
});

test.each([80, 150, 350])('a second finger %d ms late that lifts at once is no undo', (ms) => {
  const hand = createHand().down([0, 50, 50]).wait(ms).down([1, 150, 50]);
  hand.wait(20).up([1, 150, 50]).up([0, 50, 50]);
  expect(hand.events).toEqual(['strokeStart', 'strokeCancel']);
});

test.each([2, 3])('%d fingers tap, whether they land together or one by one', (count) => {
  const fingers = Array.from({ length: count }, (_, id) => [id, 50 * id, 0]);
  const together = createHand().down(...fingers);
  expect(together.up(...fingers).values).toEqual({ fingersTap: count });
  const inTurn = createHand();
  fingers.forEach((finger) => inTurn.down(finger).wait(30));
  fingers.forEach((finger) => inTurn.up(finger).wait(30));
  expect(inTurn.events).toEqual(['strokeStart', 'strokeCancel', 'fingersTap']);
  expect(inTurn.values.fingersTap).toBe(count);
});

test('two fingers that rest are no tap', () => {
  const hand = createHand().down([0, 0, 0], [1, 50, 0]).wait(600).up([0, 0, 0], [1, 50, 0]);
  expect(hand.events).toEqual([]);
});

test('a twist is measured the short way round', () => {
  const hand = createHand().down([0, 100, 0], [1, 0, 10]).move([1, 0, -10]);
  expect(hand.values.drag.turn).toBeCloseTo(11.42, 1);
});

test('without drawing, one finger taps or drags', () => {
  const hand = createHand({ draws: false }).down([0, 5, 5]).up([0, 5, 5]);
  hand.down([0, 5, 5]).move([0, 50, 5]).up([0, 50, 5]);
  expect(hand.events).toEqual(['tap', 'dragStart', 'drag', 'dragEnd']);
});

test('only the same finger, standing still, makes a long press', () => {
  const hand = createHand().down([0, 5, 5]);
  expect(restingFinger(hand.touch, 0)).toEqual({ x: 5, y: 5 });
  expect(restingFinger(hand.move([0, 20, 5]).move([0, 5, 5]).touch, 0)).toBeNull();
  expect(restingFinger(hand.up([0, 5, 5]).wait(300).down([0, 5, 5]).touch, 0)).toBeNull();
});

test('a touch that the system takes away is cancelled once', () => {
  const hand = createHand().down([0, 5, 5]).lose().move([0, 50, 5]).up([0, 50, 5]).lose();
  expect(hand.events).toEqual(['strokeStart', 'strokeCancel']);
});
