import { getPalette } from '../palettes/index.js';
import { boardGrid, boardPresets, pegPitchMm } from './boards.js';

test('a 58×39 pattern takes four standard boards, or two of 52', () => {
  expect(boardGrid({ width: 58, height: 39 }).count).toBe(4);
  expect(boardGrid({ width: 58, height: 39, boardId: 'mini-52' }).count).toBe(2);
});

test.each([
  ['perler-midi', 'square-29', 4.991],
  ['hama-midi', 'square-29', 5],
  ['mard-221', 'mini-52', 2.77],
  ['mard-221', 'artkal-50', 2.812],
  ['hama-midi', 'artkal-50', 5],
])('%s on %s has a pitch of %f mm', (paletteId, boardId, pitch) => {
  expect(pegPitchMm({ paletteId, boardId })).toBe(pitch);
});

test('mini boards are offered only for mini beads', () => {
  const widths = (id) => boardPresets(getPalette(id)).map(({ width }) => width);
  expect(widths('hama-midi')).toEqual([29, 58, 58]);
  expect(widths('mard-221')).toEqual([29, 58, 58, 52, 104]);
  expect(widths('perler-mini')).toEqual([29, 58, 58, 56]);
});
