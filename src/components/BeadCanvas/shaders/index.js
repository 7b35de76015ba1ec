// Compiles each shader the first time it is needed.
import { Skia } from '@shopify/react-native-skia';
import { COMMON } from './common.js';
import { LAYERS } from './layers.js';
import { VIEWS } from './views.js';

const SOURCES = { ...VIEWS, ...LAYERS };
const compiled = {};

export function getEffect(name) {
  compiled[name] ??= Skia.RuntimeEffect.Make(COMMON + SOURCES[name]);
  return compiled[name];
}
