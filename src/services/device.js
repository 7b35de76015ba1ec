// The adapters that the entry point hands in. src/device/index.js lists them.
export const device = {};

export const provideDevice = (adapters) => Object.assign(device, adapters);
