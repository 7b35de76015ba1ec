// Sync through the screens: two devices, conflicts, and signing in and out.
import { makeUser, signIn, signInByCode } from '../support/accounts.js';
import { pushPattern, smallPattern } from '../support/otherDevice.js';
import {
  button,
  openApp,
  openTab,
  patternCard,
  restartApp,
  shownText,
  tap,
} from './support/app.js';
import { findBoard } from './support/canvas.js';
import { expect, test } from './support/twoPhones.js';

const fox = smallPattern('Fox', [0]);

const badge = (page, title, state) => patternCard(page, title).getByLabel(state, { exact: true });
const pegsOn = async (board) => (await board.beads()).map(({ x, y }) => [x, y]);

async function openFox(page, title = 'Fox') {
  await patternCard(page, title).tap();
  return findBoard(page, fox);
}

async function openSettings(page) {
  await openTab(page, 'Me');
  await tap(page, 'Settings');
}

async function signOut(page) {
  await openSettings(page);
  await tap(page, 'Sign out');
  await tap(page.getByRole('alertdialog'), 'Sign out');
}

async function signInAs(page, user) {
  await openTab(page, 'Me');
  await tap(page, 'Sign in');
  await signInByCode(page, user.email);
}

test('check 7: an offline edit goes from local to synced, and matches on a second device', async ({
  page,
  otherPage,
}) => {
  const ann = await makeUser();
  await pushPattern(ann, fox);
  await signIn(page, ann);
  await expect(badge(page, 'Fox', 'Synced')).toBeVisible();

  const board = await openFox(page);
  await page.context().setOffline(true);
  await board.tap(2, 3);
  await board.tap(7, 8);
  await expect.poll(board.beads).toHaveLength(3);
  const drawn = await board.read();
  await tap(page, 'Back');
  await expect(badge(page, 'Fox', 'Only on this device')).toBeVisible();
  await page.context().setOffline(false);
  await expect(badge(page, 'Fox', 'Synced')).toBeVisible();

  await signIn(otherPage, ann);
  await expect.poll((await openFox(otherPage)).read).toEqual(drawn);
});

test('sync: an open pattern follows another device, and a concurrent edit can keep both', async ({
  page,
  context,
}) => {
  const ann = await makeUser();
  const first = await pushPattern(ann, fox);
  await signIn(page, ann);
  const board = await openFox(page);

  await context.setOffline(true);
  const second = await pushPattern(ann, smallPattern('Fox', [1]), first);
  await context.setOffline(false);
  await expect.poll(() => pegsOn(board)).toEqual([[1, 0]]);

  await context.setOffline(true);
  await board.tap(4, 4);
  await pushPattern(ann, smallPattern('Fox', [2]), second);
  await context.setOffline(false);
  await tap(page, 'Back');
  await expect(badge(page, 'Fox', 'Changed on two devices')).toBeVisible();
  await patternCard(page, 'Fox').tap();
  await expect(shownText(page, '3 pegs are different')).toBeVisible();
  await tap(page, 'Keep both');

  await expect(badge(page, 'Fox copy', 'Synced')).toBeVisible();
  expect(await pegsOn(await openFox(page))).toEqual([[2, 0]]);
  await tap(page, 'Back');
  expect(await pegsOn(await openFox(page, 'Fox copy'))).toEqual([
    [1, 0],
    [4, 4],
  ]);
});

test('sync: signed-out work goes only to the account that accepts it', async ({ page }) => {
  const [ann, bob] = [await makeUser(), await makeUser()];
  await openApp(page, { patterns: [fox] });
  await openTab(page, 'Inventory');
  await button(page, 'New inventory').first().tap();
  await tap(page, 'Create');
  await tap(page, 'Back');

  await signInAs(page, bob);
  await expect(page.getByRole('alertdialog')).toContainText('1 pattern and 1 inventory');
  await tap(page, 'Not now');
  await signOut(page);

  await signInAs(page, ann);
  await tap(page, 'Upload to my account');
  await openTab(page, 'Design');
  await expect(badge(page, 'Fox', 'Synced')).toBeVisible();
  await expect
    .poll(async () => (await ann.api.get('/sync')).fields)
    .toContainEqual(expect.objectContaining({ value: 'My beads' }));
  expect((await bob.api.get('/sync')).until).toBe(0);
});

test('sync: unsynced work is named at sign-out, hidden from others, and sent at the next sign-in', async ({
  page,
}) => {
  const [ann, bob] = [await makeUser(), await makeUser()];
  await page.route('**/sync*', (route) => route.abort());
  await signIn(page, ann, { patterns: [fox] });
  await openSettings(page);
  await shownText(page, 'Sync').tap();
  await tap(page, 'Upload to my account');
  await expect(shownText(page, 'Waiting to upload')).toBeVisible();
  await tap(page, 'Back');
  await tap(page, 'Sign out');
  await expect(page.getByRole('alertdialog')).toContainText('Not uploaded yet: 1 pattern.');
  await tap(page, 'Sign out anyway');
  await expect(button(page, 'Sign in')).toBeVisible();

  await page.unroute('**/sync*');
  await restartApp(page);
  await signInAs(page, bob);
  await tap(page, 'Settings');
  await expect(shownText(page, 'Up to date')).toBeVisible();
  await tap(page, 'Back');
  await openTab(page, 'Design');
  await expect(shownText(page, 'Create your first pattern')).toBeVisible();

  await signOut(page);
  await signInAs(page, ann);
  await openTab(page, 'Design');
  await expect(badge(page, 'Fox', 'Synced')).toBeVisible();
  expect((await bob.api.get('/sync')).until).toBe(0);
});
