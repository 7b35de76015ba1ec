// A number held between two bounds. It is a worklet, so gestures can call it on the UI thread.
export function clamp(value, min, max) {
  'worklet';
  return Math.min(max, Math.max(min, value));
}
