// The editor, its menus and its sheets.
import { samplePattern } from '../../dev/samples/patterns.js';
import { patternCard, tap } from '../e2e/support/app.js';
import { findBoard } from '../e2e/support/canvas.js';

export default async function tour({ page, t, open, shot }) {
  const shiba = samplePattern('shiba');
  const press = async (...keys) => {
    for (const key of keys) await tap(page, t(key));
  };
  const chooseRadio = (name) => page.getByRole('radio', { name }).first().tap();
  const visit = async (name, keys, closeKey = 'common.close') => {
    await press(...keys);
    await shot(name);
    await press(closeKey);
  };

  const [blank] = await open({ patterns: [{}, shiba] });
  await patternCard(page, blank.title).tap();
  await findBoard(page, blank);
  await shot('blank');
  await press('common.back');

  await patternCard(page, shiba.title).tap();
  const board = await findBoard(page, shiba);
  await shot('drawing');
  await visit('next-steps', ['editor.makeAndShare']);
  await visit('more', ['common.more']);
  await visit('symmetry', ['editor.symmetry']);
  await visit('palette', ['editor.allColors']);
  await visit('arrange', ['common.more', 'editor.arrange'], 'common.done');
  await visit('view', ['common.more', 'editor.view.title']);

  await page
    .getByRole('group', { name: t('editor.legend') })
    .getByRole('button')
    .first()
    .tap();
  await shot('color-menu');
  await visit('merge', ['editor.names.merge']);

  await press('common.more', 'editor.names.resize');
  await page.getByRole('textbox', { name: t('patterns.width') }).fill('16');
  await visit('resize', []);

  await press('common.more', 'editor.names.palette');
  await chooseRadio(/Pyssla/);
  await visit('substitutions', []);

  await page.getByRole('button', { name: t('editor.allTools') }).tap();
  await shot('tools');
  await chooseRadio(t('editor.names.select'));
  await board.locate();
  await board.drag([0, 7].map((peg) => [peg, peg]));
  await board.drag([3, 1].map((peg) => [peg, peg]));
  await shot('selection');
  await visit('loose-beads', ['common.more', 'editor.loose.title'], 'common.done');
}
