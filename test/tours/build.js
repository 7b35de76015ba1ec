// The build view: a lit color, a row read out, the map of boards, the end, and an empty pattern.
import { samplePattern } from '../../dev/samples/patterns.js';
import { button, patternCard, tap } from '../e2e/support/app.js';
import { findBoard } from '../e2e/support/canvas.js';

function doubled({ width, height, cells, ...facts }) {
  const cellAt = (_, i) => cells[Math.floor(i / (4 * width)) * width + ((i % (2 * width)) >> 1)];
  const larger = Uint16Array.from({ length: 4 * cells.length }, cellAt);
  return { ...facts, width: 2 * width, height: 2 * height, cells: larger };
}

export default async function tour({ page, t, open, shot }) {
  const [cat, large, blank] = await open({
    patterns: [samplePattern('luckyCat'), doubled(samplePattern('sunset')), {}],
  });
  async function build({ title }) {
    await patternCard(page, title).tap();
    await tap(page, t('editor.makeAndShare'));
    await button(page, t('editor.next.buildView')).last().tap();
  }
  async function leave() {
    await tap(page, t('common.back'));
    await tap(page, t('common.back'));
  }

  await build(cat);
  await button(page, t('build.tickColor')).waitFor();
  const board = await findBoard(page, cat);
  await shot('first');
  await tap(page, t('build.tickColor'));
  await board.tap(12, 10);
  await shot('row');
  await tap(page, t('build.backToColors'));
  await tap(page, t('build.allColors'));
  await shot('all');
  await tap(page, t('build.tickBoard'));
  await shot('finished');
  await leave();

  await build(large);
  await button(page, t('build.tickColor')).waitFor();
  await tap(page, t('build.allColors'));
  await tap(page, t('build.tickBoard'));
  await tap(page, t('build.goToBoard', { number: 2 }));
  await shot('board');
  await tap(page, t('build.boardOf', { number: 2, total: 6 }));
  await shot('map');
  await tap(page, t('common.close'));
  await leave();

  await build(blank);
  await button(page, t('build.backToEditor')).waitFor();
  await shot('empty');
}
