// Photo-to-pattern. docs/conversion.md explains the method.
export { createConverter } from './converter.js';
export { allowedIndexes, DEFAULT_SETTINGS, LIMITS, STYLES } from './settings.js';
export { workingSize } from './sizes.js';
export { finish } from './stages.js';
