// Commissions through the screens, with the client and the maker each on a phone of their own.
import { randomUUID } from 'node:crypto';

import { makeUser, signIn, signInByCode } from '../support/accounts.js';
import { answerAlipay } from './support/alipay.js';
import {
  button,
  chooseFile,
  openApp,
  openTab,
  restartApp,
  shownText,
  tap,
  apiUrl,
} from './support/app.js';
import { chooseList, makeCommission, openRequest, pictureFile } from './support/commissions.js';
import { expect, test } from './support/twoPhones.js';

const uniqueTitle = () => `Fox ${randomUUID().slice(0, 8)}`;
const fill = (page, label, text) => page.getByRole('textbox', { name: label }).fill(text);

async function openOwn(page, user, list, title) {
  await signIn(page, user);
  await openTab(page, 'Orders');
  await chooseList(page, list);
  await openRequest(page, title);
}

test('check 9: a client awards and pays, the maker ships, and the payout is recorded', async ({
  page: client,
  otherPage: maker,
}) => {
  const title = uniqueTitle();
  await signIn(client, await makeUser({ displayName: 'Ann Lin' }));
  await openTab(client, 'Orders');
  await tap(client, 'Post a request');
  await tap(client, 'Post to the board');
  await expect(shownText(client, 'Fill this in.')).toHaveCount(3);
  await fill(client, 'What would you like made?', title);
  await fill(client, 'Details', 'Orange and white, ironed flat.');
  await fill(client, 'Budget', '¥１５０');
  await tap(client, 'Post to the board');
  await expect(client.getByText('Your request is on the board.')).toBeVisible();

  await openOwn(maker, await makeUser({ displayName: 'Mei Chen' }), 'Board', title);
  await tap(maker, 'Place a bid');
  await fill(maker, 'Price', '128,5');
  await fill(maker, 'Days you need', '7');
  await tap(maker, 'Send bid');

  await tap(client, 'Accept');
  await tap(client, 'Accept this bid');
  await button(client, 'Add a delivery address').waitFor();
  await expect(button(client, 'Pay ¥128.50 with Alipay')).toHaveCount(0);
  await tap(client, 'Add a delivery address');
  const address = ['Ann Lin', '138 0013 8000', 'Hangzhou', '88 Wensan Road'];
  for (const [place, text] of address.entries()) {
    await client.getByRole('dialog').getByRole('textbox').nth(place).fill(text);
  }
  await tap(client, 'Use this address');
  await tap(client, 'Pay ¥128.50 with Alipay');
  await answerAlipay(client, 'Fail');
  await tap(client, 'Pay ¥128.50 with Alipay');
  await answerAlipay(client, 'Pay');

  await tap(maker, 'Start work');
  await expect(maker.getByText('88 Wensan Road')).toBeVisible();
  await tap(maker, 'Add tracking number');
  await fill(maker, 'Tracking number', 'sf 1234 5678');
  await tap(maker, 'Mark as shipped');

  await expect(shownText(client, 'SF12345678')).toBeVisible();
  await tap(client, 'Confirm receipt');
  await tap(client, 'Yes, release the payment');
  await expect(shownText(client, 'Completed')).toBeVisible();

  await tap(maker, 'Set up your payout');
  const payout = maker.getByRole('button').filter({ hasText: title });
  await expect(payout).toContainText('¥128.50');
  await maker.getByRole('button', { name: 'Add your Alipay account' }).tap();
  await fill(maker, 'Alipay login', '138 0013 8000');
  await fill(maker, 'Real name', '陈小梅');
  await tap(maker, 'Save');
  await expect(payout).toContainText('Paid out');
});

test('a chat marks what is unread, follows while open and keeps a message that failed', async ({
  page,
  context,
}) => {
  const { client, maker, thread, title } = await makeCommission('paid');
  const say = (text) => maker.api.post(`${thread}/messages`, { text });
  await say('Matte or glossy?');
  await openOwn(page, client, 'My requests', title);
  await tap(page, '1 new message');
  await expect(shownText(page, 'New')).toBeVisible();
  await say('I have both.');
  await expect(shownText(page, 'I have both.')).toBeVisible();
  await expect.poll(() => client.api.get('/threads/unread')).toMatchObject({ mine: 0 });

  await fill(page, 'Message', 'Like this one');
  await tap(page, 'Attach a picture');
  await chooseFile(page, 'Choose from gallery', await pictureFile('shiba'));
  await button(page, 'Remove').waitFor();
  const loseAnswer = async (route) => {
    if (route.request().method() !== 'POST') return route.fallback();
    await route.fetch();
    await route.abort();
  };
  await context.route(`**${thread}/messages`, loseAnswer);
  await tap(page, 'Send');
  await expect(page.getByText("You're offline. Try again")).toBeVisible();
  await context.unroute(`**${thread}/messages`);
  await tap(page, 'Send');

  await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue('');
  await expect(button(page, 'View picture').locator('img')).toHaveJSProperty('naturalWidth', 640);
  expect((await maker.api.get(`${thread}/messages`)).items).toHaveLength(3);
});

test('a client disputes, and an operator reads the chat and refunds', async ({
  page,
  otherPage: operator,
}) => {
  const { client, thread, title } = await makeCommission('shipped', { title: uniqueTitle() });
  await client.api.post(`${thread}/messages`, { text: 'An ear is missing.' });
  await openOwn(page, client, 'My requests', title);
  await tap(page, 'More');
  await expect(button(page, 'Open a dispute')).toBeVisible();
  await expect(button(page, 'Cancel commission')).toHaveCount(0);
  await tap(page, 'Open a dispute');
  await fill(page, 'What went wrong?', 'It arrived broken.');
  await tap(page, 'Freeze the payment');
  await expect(shownText(page, 'Disputed')).toBeVisible();

  await signIn(operator, await makeUser({ isOperator: true }));
  await openTab(operator, 'Me');
  await tap(operator, 'Admin');
  await operator.getByRole('button', { name: 'Disputes' }).tap();
  await openRequest(operator, title);
  await expect(shownText(operator, 'It arrived broken.')).toBeInViewport();
  await tap(operator, 'Chat');
  await expect(shownText(operator, 'An ear is missing.')).toBeVisible();
  await tap(operator, 'Back');
  await tap(operator, 'Refund client');
  await fill(operator, 'Your reason', 'It was badly packed.');
  await tap(operator, 'Send ¥128.50 to Ann Lin');

  await expect(shownText(page, '¥128.50 was refunded to Ann Lin.')).toBeVisible();
  await expect(shownText(page, 'It was badly packed.')).toBeVisible();
});

test('signed out, a bid asks for sign-in and then carries on', async ({ page }) => {
  const { title } = await makeCommission('open', { title: uniqueTitle() });
  await openApp(page);
  await openTab(page, 'Orders');
  await openRequest(page, title);
  await tap(page, 'Place a bid');
  await signInByCode(page, `${randomUUID()}@example.com`);
  await fill(page, 'Days you need', '45');
  await tap(page, 'Send bid');
  await expect(page.getByText("That's past the date needed")).toBeVisible();
  await tap(page, 'More');
  await tap(page, 'Withdraw bid');
  await button(page, 'Keep it').waitFor();
  await tap(page, 'Withdraw bid');
  await expect(shownText(page, 'Withdrawn').first()).toBeVisible();
});

test('what was seen stays readable offline, after a restart too', async ({ page, context }) => {
  const { client, title } = await makeCommission('shipped');
  await openOwn(page, client, 'My requests', title);
  await expect(shownText(page, 'SF1234567890')).toBeVisible();
  await context.route(`${apiUrl()}/**`, (route) => route.abort());
  await expect(shownText(page, "You're offline")).toBeVisible();

  await restartApp(page);
  await openTab(page, 'Orders');
  await chooseList(page, 'My requests');
  await openRequest(page, title);
  await expect(shownText(page, 'SF1234567890')).toBeVisible();
  await expect(shownText(page, "You're offline")).toBeVisible();
});
