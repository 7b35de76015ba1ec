// Plays the phone's UI thread, which a browser lacks. A worklet is rebuilt from the source that the
// Babel plugin made for it, with copies of what it captured, and may call only other worklets.
import { scheduleOnRN } from 'react-native-worklets';

const originals = new WeakMap();

function remote(jsFunction) {
  const refuse = () => {
    throw new Error(`${jsFunction.name} is not a worklet, and was called on the UI thread`);
  };
  originals.set(refuse, jsFunction);
  return refuse;
}

export function onUiThread(value) {
  if (value === scheduleOnRN) return (target, ...args) => originals.get(target)(...args);
  if (typeof value === 'function') {
    if (!value.__initData) return remote(value);
    const worklet = new Function(`return ${value.__initData.code}`)();
    return worklet.bind({ __closure: onUiThread(value.__closure) });
  }
  if (Array.isArray(value)) return value.map(onUiThread);
  const isPlain = Boolean(value) && Object.getPrototypeOf(value) === Object.prototype;
  // On a phone Skia is a native object, which both threads can call.
  if (!isPlain || value._isReanimatedSharedValue || value === global.SkiaApi) return value;
  const entries = Object.entries(value).map(([key, part]) => [key, onUiThread(part)]);
  return Object.freeze(Object.fromEntries(entries));
}
