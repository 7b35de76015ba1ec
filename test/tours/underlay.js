// The underlay: choosing a picture, tracing it, its sheet, adjusting it, and a missing file.
import { alignedUnderlay } from '../../core/underlay/place.js';
import { samplePattern } from '../../dev/samples/patterns.js';
import { samplePicture } from '../../dev/samples/pictures.js';
import { button, chooseFile, patternCard, tap } from '../e2e/support/app.js';
import { findBoard } from '../e2e/support/canvas.js';

export default async function tour({ page, t, open, shot }) {
  const frog = samplePattern('frog');
  const [blank] = await open({
    patterns: [{ title: 'Shiba' }, { ...frog, underlay: alignedUnderlay('picture-gone', frog) }],
  });
  await patternCard(page, blank.title).tap();
  await tap(page, t('underlay.offer'));
  await shot('choose');
  const buffer = await samplePicture('shiba');
  await chooseFile(page, t('pictures.gallery'), { name: 'a.jpg', mimeType: 'image/jpeg', buffer });
  await tap(page, t('editor.names.trace'));

  const board = await findBoard(page, blank);
  await board.fingers.down(board.pointOf(6, 6));
  for (let y = 6; y <= 16; y++) {
    for (const x of y % 2 ? [14, 6] : [6, 14]) await board.fingers.move(board.pointOf(x, y));
  }
  await shot('tracing');
  await board.fingers.up();

  await tap(page, t('underlay.options'));
  await shot('sheet');
  await tap(page, t('common.close'));
  await button(page, t('common.close')).waitFor({ state: 'hidden' });
  await tap(page, t('underlay.adjust'));
  await board.locate();
  await board.pinch({ zoom: 0.8, turn: 20 });
  await shot('adjust');

  await tap(page, t('common.back'));
  await patternCard(page, frog.title).tap();
  await button(page, t('underlay.missing')).waitFor();
  await shot('missing');
}
