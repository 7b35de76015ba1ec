// The sync badges, a conflict, the Sync screen and the warning at sign-out.
import { toSnapshot } from '../../core/share/snapshot.js';
import { samplePattern } from '../../dev/samples/patterns.js';
import { openTab, shownText, tap } from '../e2e/support/app.js';
import { makeUser, signIn } from '../support/accounts.js';
import { pushPattern } from '../support/otherDevice.js';

export default async function tour({ page, t, open, shot }) {
  const openSync = async () => {
    await openTab(page, t('common.tabs.me'));
    await tap(page, t('settings.title'));
    await shownText(page, t('sync.title')).tap();
  };
  await open();
  await openSync();
  await shot('signed-out');

  const user = await makeUser();
  for (const name of ['cactus', 'whale', 'panda']) await pushPattern(user, samplePattern(name));
  const shiba = samplePattern('shiba');
  const { id } = await pushPattern(user, shiba);
  const isCollar = (cell, peg) => cell && peg > shiba.cells.length * 0.8;
  const cells = shiba.cells.map((cell, peg) => (isCollar(cell, peg) ? 66 : cell));
  const mine = {
    ...toSnapshot({ ...shiba, cells }),
    id,
    source: 'draw',
    underlay: null,
    createdAt: 1,
    updatedAt: Date.now() - 1_500_000,
  };
  await signIn(page, user, {
    open,
    patterns: [samplePattern('frog')],
    records: [[`${user.id}/pattern/${id}`, mine]],
  });
  await page.getByLabel(t('sync.states.synced'), { exact: true }).nth(2).waitFor();
  await shot('list');

  await openSync();
  await shot('status');
  await shownText(page, shiba.title).tap();
  await shot('conflict');
  await page.getByRole('switch', { name: t('sync.showDifferences') }).tap();
  await shot('differences');
  await tap(page, `${t('sync.keepThis')}: ${t('sync.thisDevice')}`);
  await shot('keep-one');
  await page.context().setOffline(true);
  await tap(page, t('sync.keepOnly'));
  await shownText(page, t('sync.waiting')).waitFor();
  await shot('offline');
  await tap(page, t('common.back'));
  await tap(page, t('account.signOut'));
  await shownText(page, t('sync.signOutTitle')).waitFor();
  await shot('sign-out');
  await tap(page, t('sync.staySignedIn'));
  await page.context().setOffline(false);
  await shownText(page, t('sync.upToDate')).tap();
  await shot('up-to-date');
}
