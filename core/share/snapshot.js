// A pattern as it is handed to other people: its title and beads, and never its underlay.
import { getBoard } from '../pattern/boards.js';
import { MAX_HEIGHT, MAX_TITLE_LENGTH, MAX_WIDTH } from '../pattern/limits.js';
import { packCells, unpackCells } from '../pattern/packCells.js';
import { Problem } from '../Problem.js';
import { readText } from '../text/readText.js';

// Two bytes a cell that deflate cannot shrink, in base64, stay under three characters a cell.
const MAX_PACKED_LENGTH = MAX_WIDTH * MAX_HEIGHT * 3;

/** From a pattern with either `cells` or `packedCells`. */
export function toSnapshot({ title, width, height, paletteId, boardId, cells, packedCells }) {
  const packed = cells ? packCells(cells) : packedCells;
  return { title, width, height, paletteId, boardId, packedCells: packed };
}

/** The snapshot with `cells`, ready to show or to save as a new pattern. */
export function fromSnapshot(snapshot) {
  const { packedCells, ...facts } = toSnapshot(snapshot);
  return { ...facts, cells: unpackCells(snapshot) };
}

export function readTitle(title) {
  if (typeof title !== 'string') throw new Problem('common.required');
  return readText(title, { max: MAX_TITLE_LENGTH });
}

export function readBoardId(boardId) {
  const board = getBoard(boardId);
  if (!board) throw new Problem('patterns.unreadable');
  return board.id;
}

/** The size, palette and cells of untrusted input, checked against each other. */
export function readBeads(input) {
  const { width, height, paletteId, packedCells } = input ?? {};
  if (typeof packedCells !== 'string' || packedCells.length > MAX_PACKED_LENGTH) {
    throw new Problem('patterns.unreadable');
  }
  const beads = { width, height, paletteId, packedCells };
  unpackCells(beads);
  return beads;
}

/** Untrusted input as a snapshot with no other field, or a Problem. */
export function readSnapshot(input) {
  return {
    ...readBeads(input),
    title: readTitle(input.title),
    boardId: readBoardId(input.boardId),
  };
}
