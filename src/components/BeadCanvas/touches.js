// Turns raw touches into strokes, drags and taps. One recognizer sees every finger, because the
// library's separate pan and pinch miss taps and a stroke's first peg.
//
// Each function takes the touch in progress (null for none) and returns the next, telling `emit`:
//   strokeStart, strokeMove, tap (a point) · strokeEnd, strokeCancel · fingersTap (a count)
//   dragStart, drag (the motion since dragStart), dragEnd, dragCancel

const TAP_MS = 400;
// The fingers of one tap land this close together. A later one is a stray touch or a pinch.
const TOGETHER_MS = 60;
// How far a finger may roll, in points, and still be standing.
const STROKE_SLOP = 6;
const DRAG_SLOP = 10;
// A stroke this far along was meant, so a stray touch ends it and does not wipe it out.
const MEANT_STROKE = { ms: 200, points: 24 };

function distance(a, b) {
  'worklet';
  return Math.hypot(a.x - b.x, a.y - b.y);
}

function gripOf(points) {
  'worklet';
  const a = points[0];
  const b = points[1] ?? a;
  return {
    middle: { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 },
    span: Math.max(1, distance(a, b)),
    degrees: (Math.atan2(b.y - a.y, b.x - a.x) * 180) / Math.PI,
  };
}

function motionOf(fingers) {
  'worklet';
  const before = gripOf(fingers.map((finger) => finger.anchor));
  const now = gripOf(fingers);
  const turn = ((now.degrees - before.degrees + 540) % 360) - 180;
  return { from: before.middle, to: now.middle, zoom: now.span / before.span, turn };
}

/** Motion is measured afresh whenever a finger comes or goes, so that nothing jumps. */
function regrip(touch, points, emit) {
  'worklet';
  if (touch.phase === 'drag') emit('dragStart');
  const fingers = points.map(({ id, x, y }) => ({ id, x, y, anchor: { x, y } }));
  return { ...touch, fingers, mostFingers: Math.max(touch.mostFingers, fingers.length) };
}

function without(fingers, changed) {
  'worklet';
  return fingers.filter((finger) => !changed.some(({ id }) => id === finger.id));
}

export function fingersDown(touch, changed, { time, draws }, emit) {
  'worklet';
  if (!touch) {
    const phase = draws && changed.length === 1 ? 'stroke' : 'rest';
    if (phase === 'stroke') emit('strokeStart', changed[0]);
    const first = { phase, startedAt: time, landedAt: time, isTogether: true, reach: 0 };
    return regrip({ ...first, mostFingers: 0 }, changed, emit);
  }
  let { phase } = touch;
  if (phase === 'stroke') {
    const meant = time - touch.startedAt > MEANT_STROKE.ms && touch.reach > MEANT_STROKE.points;
    emit(meant ? 'strokeEnd' : 'strokeCancel');
    phase = touch.reach > DRAG_SLOP ? 'drag' : 'rest';
  }
  const isTogether = touch.isTogether && time - touch.landedAt <= TOGETHER_MS;
  const fingers = [...without(touch.fingers, changed), ...changed];
  return regrip({ ...touch, phase, landedAt: time, isTogether }, fingers, emit);
}

export function fingersMove(touch, changed, emit) {
  'worklet';
  if (!touch) return null;
  const fingers = touch.fingers.map((finger) => {
    const { x, y } = changed.find(({ id }) => id === finger.id) ?? finger;
    return { ...finger, x, y };
  });
  const travel = Math.max(...fingers.map((finger) => distance(finger, finger.anchor)));
  if (touch.phase === 'stroke' && (touch.reach > 0 || travel > STROKE_SLOP)) {
    emit('strokeMove', fingers[0]);
    return { ...touch, fingers, reach: Math.max(touch.reach, travel) };
  }
  const starts = touch.phase === 'rest' && travel > DRAG_SLOP;
  if (!starts && touch.phase !== 'drag') return { ...touch, fingers };
  if (starts) emit('dragStart');
  emit('drag', motionOf(fingers));
  return { ...touch, fingers, phase: 'drag' };
}

export function fingersUp(touch, changed, { time }, emit) {
  'worklet';
  if (!touch) return null;
  const staying = without(touch.fingers, changed);
  if (staying.length > 0) return regrip(touch, staying, emit);
  if (touch.phase === 'stroke') {
    fingersMove(touch, changed, emit);
    emit('strokeEnd');
  } else if (touch.phase === 'drag') {
    emit('dragEnd');
  } else if (touch.phase === 'rest' && touch.isTogether && time - touch.startedAt <= TAP_MS) {
    if (touch.mostFingers === 1) emit('tap', touch.fingers[0].anchor);
    else emit('fingersTap', touch.mostFingers);
  }
  return null;
}

/** Where the finger that began a stroke at `startedAt` is, if it has neither moved nor lifted. */
export function restingFinger(touch, startedAt) {
  'worklet';
  const rests = touch?.phase === 'stroke' && touch.startedAt === startedAt && touch.reach === 0;
  return rests ? touch.fingers[0].anchor : null;
}

/** The system took the touch away, for a call or a swipe from the edge. */
export function fingersLost(touch, emit) {
  'worklet';
  if (touch?.phase === 'stroke') emit('strokeCancel');
  if (touch?.phase === 'drag') emit('dragCancel');
  return null;
}
