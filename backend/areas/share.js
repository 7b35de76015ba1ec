// Share codes and link import.
export const shareArea = {};
