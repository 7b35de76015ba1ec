// The colors of exported sheets. They are made for paper, so no theme touches them.
export const INKS = {
  paper: '#FFFFFF',
  text: '#1F2328',
  muted: '#5B616B',
  emptyPeg: '#EEF0F3',
  peg: '#B4BAC4',
  grid: '#A9AFB8',
  guide: '#4B5058',
  seam: '#E0281E',
};
