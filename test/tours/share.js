// Making, listing and importing share codes, and importing from a link.
import { samplePattern } from '../../dev/samples/patterns.js';
import { button, patternCard, shownText, tap } from '../e2e/support/app.js';
import { makeUser, signIn } from '../support/accounts.js';
import { pushPattern, shareFrom } from '../support/otherDevice.js';

export default async function tour({ page, t, open, shot }) {
  const mei = await makeUser({ displayName: '小梅 Mei' });
  const { code } = await shareFrom(mei, samplePattern('luckyCat'));
  await shareFrom(mei, samplePattern('bubbleTea'));

  await open();
  await tap(page, t('patterns.fromLink'));
  await shot('link');
  await page
    .getByLabel(t('share.pasteStep'))
    .fill('拼豆小猫图纸 http://xhslink.com/o/Gone，快来看吧');
  await tap(page, t('share.getPicture'));
  await shownText(page, t('share.errors.linkUnreadable')).waitFor();
  await shot('link-refused');
  await tap(page, t('common.back'));

  await tap(page, t('patterns.importCode'));
  await shot('import');
  await tap(page, t('share.scan'));
  await page.getByRole('textbox').fill('abcd-2o45');
  await tap(page, t('share.find'));
  await shot('import-mistakes');
  await page.getByRole('textbox').fill(code);
  await tap(page, t('share.find'));
  await shownText(page, t('share.saveCopy')).waitFor();
  await shot('preview');

  const { title } = await pushPattern(mei, samplePattern('strawberry'));
  await signIn(page, mei, { open });
  await patternCard(page, title).tap();
  await tap(page, t('editor.makeAndShare'));
  await button(page, t('editor.next.shareCode')).last().tap();
  await page.getByLabel(t('share.qrImage')).waitFor();
  await shot('code');
  await shownText(page, t('account.myCodes')).tap();
  await shownText(page, title).waitFor();
  await shot('my-codes');
  await shownText(page, title).tap();
  await shot('my-code');
  await tap(page, t('share.revokeCode'));
  await shot('revoke');
}
