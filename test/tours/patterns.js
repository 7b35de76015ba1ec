// The welcome screen, the pattern list, a new blank pattern and About.
import { SAMPLE_NAMES, samplePattern } from '../../dev/samples/patterns.js';
import { openTab, tap } from '../e2e/support/app.js';

export default async function tour({ page, t, open, shot }) {
  await open({ welcomed: false });
  await shot('welcome');
  await tap(page, t('settings.language'));
  await shot('languages');
  await tap(page, t('common.close'));
  await tap(page, t('welcome.skip'));
  await shot('empty');

  const [first] = await open({
    patterns: SAMPLE_NAMES.map((name) => samplePattern(name)).reverse(),
  });
  await shot('list');
  await tap(page, t('patterns.menuFor', { title: first.title }));
  await shot('menu');
  await tap(page, t('common.rename'));
  await shot('rename');
  await tap(page, t('common.cancel'));
  await tap(page, t('patterns.blank'));
  await shot('blank');
  await page.getByRole('button', { name: t('patterns.beads') }).tap();
  await shot('palettes');
  await tap(page, t('common.close'));
  await tap(page, t('common.back'));

  await openTab(page, t('common.tabs.me'));
  await tap(page, t('settings.title'));
  await tap(page, t('settings.about'));
  await shot('about');
}
