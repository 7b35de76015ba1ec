export const ledScreen = {};
