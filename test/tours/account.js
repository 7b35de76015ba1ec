// Sign-in, the Me tab, the profile, the account's settings and feedback.
import { chooseFile, openTab, tap } from '../e2e/support/app.js';
import { pictureFile } from '../e2e/support/commissions.js';
import { makeUser, signIn } from '../support/accounts.js';

export default async function tour({ page, t, open, shot }) {
  await open();
  await openTab(page, t('common.tabs.me'));
  await shot('signed-out');
  await tap(page, t('account.signIn'));
  await page.getByRole('radio', { name: t('account.phone') }).tap();
  await page.getByLabel(t('account.phoneNumber')).fill('138 0013');
  await tap(page, t('account.sendCode'));
  await shot('phone');
  const user = await makeUser({
    displayName: 'Ann Lin',
    bio: 'Coasters, keyrings and far too many jars of beads.',
  });
  await page.getByRole('radio', { name: t('account.email') }).tap();
  await page.getByLabel(t('account.emailAddress')).fill(user.email);
  await shot('email');
  await tap(page, t('account.sendCode'));
  await page.getByLabel(t('account.code')).fill('482');
  await shot('code');

  await signIn(page, user, { open });
  await openTab(page, t('common.tabs.me'));
  await tap(page, t('account.editProfile'));
  await tap(page, t('account.addPhoto'));
  await chooseFile(page, t('pictures.gallery'), await pictureFile('panda'));
  await page.getByRole('button', { name: t('account.changePhoto') }).waitFor();
  await shot('profile');
  await tap(page, t('common.save'));
  await page.getByText(t('account.profileSaved')).waitFor();
  await shot('me');
  await tap(page, t('settings.title'));
  await tap(page, t('account.delete'));
  await shot('delete');
  await tap(page, t('common.cancel'));
  await shot('settings');
  await page.getByRole('button', { name: t('settings.feedback') }).tap();
  await shot('feedback');
}
