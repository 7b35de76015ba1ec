// The bounds on a pattern that the app and the server both hold.
export const EMPTY = 0;
export const MAX_WIDTH = 200;
export const MAX_HEIGHT = 400;
export const MAX_TITLE_LENGTH = 60;
export const PATTERN_SOURCES = ['photo', 'draw', 'link', 'import'];
