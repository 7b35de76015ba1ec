// Sync of patterns and stock between devices.
export const syncArea = {};
