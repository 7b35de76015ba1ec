// Signing in and out, the profile, feedback and deleting an account, through the screens.
import { randomInt } from 'node:crypto';

import { apiOf, makeUser, sentCode, signIn, signInByCode } from '../support/accounts.js';
import {
  button,
  chooseFile,
  openApp,
  openTab,
  patternCard,
  restartApp,
  shownText,
  tap,
} from './support/app.js';
import { chooseList, makeCommission, pictureFile } from './support/commissions.js';
import { expect, test } from './support/test.js';

async function openSettings(page) {
  await openTab(page, 'Me');
  await tap(page, 'Settings');
}

test('a newcomer signs in by phone, gets the code wrong once, and stays signed in', async ({
  page,
}) => {
  const digits = `139${randomInt(10_000_000, 100_000_000)}`;
  await openApp(page, { welcomed: false });
  await tap(page, 'Sign in with e-mail or phone');
  await page.getByRole('radio', { name: 'Phone' }).tap();
  await page.getByLabel('Mobile number').fill(digits.slice(0, 7));
  await tap(page, 'Send code');
  await expect(page.getByText("That isn't a mobile number.")).toBeVisible();
  await page.getByLabel('Mobile number').fill(`${digits.slice(0, 3)} ${digits.slice(3)}`);
  await tap(page, 'Send code');

  const field = page.getByLabel('Sign-in code');
  await field.waitFor();
  const code = await sentCode(`+86${digits}`);
  await field.fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByText('4 tries left')).toBeVisible();
  await field.fill(code);
  await expect(page.getByRole('tab', { name: 'Design' })).toBeVisible();

  await restartApp(page);
  await openTab(page, 'Me');
  await expect(page.getByText(`+86 139 ${digits.slice(3, 7)} ${digits.slice(7)}`)).toBeVisible();
});

test('a 401 returns to sign-in, and the half-edited profile is still there after it', async ({
  page,
}) => {
  const ann = await makeUser();
  await signIn(page, ann);
  await openTab(page, 'Me');
  await tap(page, 'Edit profile');
  await page.getByLabel('Name', { exact: true }).fill('Ann Lin');
  await tap(page, 'Add photo');
  await chooseFile(page, 'Choose from gallery', await pictureFile('panda'));
  await button(page, 'Change photo').waitFor();

  await ann.api.post('/auth/signout');
  await tap(page, 'Save');
  await expect(page.getByLabel('E-mail address')).toHaveValue(ann.email);
  await signInByCode(page, ann.email);

  const saved = page.waitForResponse((answer) => answer.request().method() === 'PATCH');
  await tap(page, 'Save');
  expect((await (await saved).json()).avatarUrl).toMatch(/^\/media\//);
  await expect(shownText(page, 'Ann Lin')).toBeVisible();
});

test("signing out revokes the token, and the next account sees nothing of the last one's", async ({
  page,
}) => {
  const { client, title } = await makeCommission('paid', { title: 'A private present' });
  await signIn(page, client);
  await openTab(page, 'Orders');
  await chooseList(page, 'My requests');
  await expect(shownText(page, title)).toBeVisible();

  await openSettings(page);
  await tap(page, 'Sign out');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).tap();
  await expect.poll(() => client.api.get('/account').catch(String)).toContain('401');

  // With the server silent, only what the device kept could show.
  await page.route('**/requests/mine*', (route) => route.abort());
  await tap(page, 'Sign in');
  await signInByCode(page, (await makeUser()).email);
  await openTab(page, 'Orders');
  await chooseList(page, 'My requests');
  await expect(shownText(page, "You're offline")).toBeVisible();
  await expect(page.getByText(title)).toHaveCount(0);
});

test('signing out offline revokes the token once the device is back online', async ({
  page,
  context,
}) => {
  const ann = await makeUser();
  await signIn(page, ann);
  await openSettings(page);
  await button(page, 'Sign out').waitFor();
  await context.setOffline(true);
  await tap(page, 'Sign out');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).tap();
  await button(page, 'Sign in').waitFor();
  await expect(ann.api.get('/account')).resolves.toMatchObject({ id: ann.id });

  await context.setOffline(false);
  await expect.poll(() => ann.api.get('/account').catch(String)).toContain('401');
});

test('feedback written offline and signed out is sent after a restart', async ({ page }) => {
  await openApp(page);
  await page.route('**/feedback', (route) => route.abort());
  await openTab(page, 'Me');
  await tap(page, 'Send feedback');
  await page.getByLabel('Your message').fill('More greens, please');
  await tap(page, 'Send');
  await expect(page.getByText("It will be sent once you're back online.")).toBeVisible();

  await page.unroute('**/feedback');
  const [answer] = await Promise.all([page.waitForResponse('**/feedback'), restartApp(page)]);
  expect(answer.status()).toBe(204);
  expect(answer.request().postDataJSON().text).toBe('More greens, please');
});

test("an account can be deleted only once no money is held, and the device's own work stays", async ({
  page,
}) => {
  const { client, path } = await makeCommission('shipped');
  await signIn(page, client, { patterns: [{ title: 'Made signed out' }] });
  await openSettings(page);
  await tap(page, 'Delete account');
  await tap(page, 'Delete for good');
  await expect(page.getByText('We still hold money for one of your commissions.')).toBeVisible();
  await tap(page, 'Close');

  await client.api.patch(path, { status: 'completed' });
  await tap(page, 'Delete account');
  await tap(page, 'Delete for good');
  await expect(shownText(page, "You're not signed in")).toBeVisible();
  await expect(apiOf(client.token).get('/account')).rejects.toThrow('401');
  await openTab(page, 'Design');
  await expect(patternCard(page, 'Made signed out')).toBeVisible();
});
