// The underlay's parts, which the editor mounts.
export { UnderlayAdjustPanel } from './UnderlayAdjustPanel.js';
export { UnderlayBar } from './UnderlayBar.js';
export { useUnderlay } from './useUnderlay.js';
