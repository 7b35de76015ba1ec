export const payProvider = {};
