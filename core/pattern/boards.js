// Real pegboards. Bead size is not peg pitch, so a true size needs the board.
import { getPalette } from '../palettes/index.js';

export const DEFAULT_BOARD_ID = 'square-29';

// A board with no pitch of its own is sold for several bead sizes.
const BOARDS = [
  { id: 'square-29', pegs: 29 },
  { id: 'mini-26', pegs: 26, beadSizeMm: 2.6 },
  { id: 'mini-50', pegs: 50, beadSizeMm: 2.6 },
  { id: 'mini-52', pegs: 52, beadSizeMm: 2.6, isCommon: true },
  { id: 'mini-75', pegs: 75, beadSizeMm: 2.6 },
  { id: 'mini-78', pegs: 78, beadSizeMm: 2.6 },
  { id: 'mini-100', pegs: 100, beadSizeMm: 2.6 },
  { id: 'mini-104', pegs: 104, beadSizeMm: 2.6, isCommon: true },
  { id: 'artkal-50', pegs: 50, beadSizeMm: 2.6, brand: 'Artkal', pitchMm: 2.812 },
  { id: 'artkal-78', pegs: 78, beadSizeMm: 2.6, brand: 'Artkal', pitchMm: 2.812 },
  { id: 'perler-56', pegs: 56, beadSizeMm: 2.6, brand: 'Perler', pitchMm: 2.689 },
];

// The mini figure is the 52-peg board's 14.4 cm over its pegs; no measured one is known.
const PITCH_BY_BEAD_SIZE = { 2.5: 2.5, 2.6: 2.77, 5: 5, 10: 10 };
const MEASURED_PITCH = { 'Perler 5': 4.991, 'Perler 2.6': 2.689, 'Artkal 2.6': 2.812 };

export const getBoard = (id = DEFAULT_BOARD_ID) => BOARDS.find((board) => board.id === id);

export const boardsFor = (palette) =>
  BOARDS.filter((board) => !board.beadSizeMm || palette.beadSizeMm <= board.beadSizeMm);

export function pegPitchMm({ paletteId, boardId }) {
  const palette = getPalette(paletteId);
  return (
    boardsFor(palette).find((board) => board.id === boardId)?.pitchMm ??
    MEASURED_PITCH[`${palette.brand} ${palette.beadSizeMm}`] ??
    PITCH_BY_BEAD_SIZE[palette.beadSizeMm]
  );
}

export function boardGrid({ width, height, boardId }) {
  const { pegs } = getBoard(boardId);
  const across = Math.ceil(width / pegs);
  const down = Math.ceil(height / pegs);
  return { pegs, across, down, count: across * down };
}

export function sizeInCm(pattern) {
  const pitchCm = pegPitchMm(pattern) / 10;
  return { width: pattern.width * pitchCm, height: pattern.height * pitchCm };
}

/** The standard board, then the mini boards that users of this palette mostly have. */
export function usualBoards(palette) {
  const boards = boardsFor(palette);
  const ownBrand = boards.filter((board) => board.brand === palette.brand);
  return [
    getBoard(),
    ...(ownBrand.length > 0 ? ownBrand : boards.filter((board) => board.isCommon)),
  ];
}

/** Sizes to start from: one, two and four standard boards, and each usual mini board. */
export function boardPresets(palette) {
  const preset = ({ id, pegs }, across = 1, down = 1) => ({
    width: pegs * across,
    height: pegs * down,
    boardId: id,
  });
  const [standard, ...minis] = usualBoards(palette);
  return [
    preset(standard),
    preset(standard, 2),
    preset(standard, 2, 2),
    ...minis.map((board) => preset(board)),
  ];
}
