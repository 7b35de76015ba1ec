// Draws nothing: while it is chosen, the canvas lets one finger or the mouse move the board.
export const hand = { options: [], begin: () => () => undefined };
