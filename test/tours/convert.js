// New from photo: the first step, the preview, the crop and the options.
import { chooseFile, tap } from '../e2e/support/app.js';
import { asFile, lakeAtSunset, spriteOf } from '../e2e/support/pictures.js';

export default async function tour({ page, t, open, shot }) {
  const convert = async (picture) => {
    await chooseFile(page, t('pictures.gallery'), await asFile(picture));
    await page.getByLabel(t('convert.preview')).waitFor();
  };
  await open();
  await tap(page, t('patterns.fromPhoto'));
  await shot('choose');
  await convert(lakeAtSunset());
  await shot('photo');
  await tap(page, t('convert.crop'));
  await page.getByRole('radio', { name: t('convert.square') }).tap();
  await shot('crop');
  await tap(page, t('common.back'));
  await tap(page, t('convert.moreOptions'));
  await shot('options');
  await page.getByRole('radiogroup', { name: t('convert.boardSize') }).scrollIntoViewIfNeeded();
  await shot('options-end');
  await page.getByRole('button', { name: t('convert.wholePalette') }).tap();
  await shot('limit');
  await tap(page, t('convert.newSet'));
  await tap(page, t('convert.addInUse'));
  await shot('own-colours');

  await open();
  await tap(page, t('patterns.fromPhoto'));
  await convert(spriteOf('frog', 12));
  await shot('pixel-art');
  await tap(page, t('convert.moreOptions'));
  await page.getByRole('switch', { name: t('convert.removeBackground') }).tap();
  await shot('background');
}
