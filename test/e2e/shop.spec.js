// Buying in the shop, through the screens.
import { ADDRESS, TRACKING } from '../../dev/goods/parcel.js';
import { makeUser, signIn, signInByCode, startPrivateServer } from '../support/accounts.js';
import { answerAlipay } from './support/alipay.js';
import { button, openApp, openTab, restartApp, shownText, tap } from './support/app.js';
import {
  answerDialog,
  changeProduct,
  heading,
  makePaidOrder,
  makeProduct,
  openProduct,
} from './support/shop.js';
import { expect, test } from './support/test.js';

async function fillAddress(page, phone = '138 0013 8000') {
  await page.getByLabel('Recipient').fill(ADDRESS.name);
  await page.getByLabel('Mobile number').fill(phone);
  await page.getByLabel('Province, city and district').fill(ADDRESS.region);
  await page.getByLabel('Street, building and flat').fill(ADDRESS.street);
  await tap(page, 'Use this address');
}

test('check 10: an order left unpaid for 15 minutes is cancelled and its stock restored', async ({
  page,
  context,
}) => {
  const server = await startPrivateServer();
  try {
    await server.serve(context);
    const product = await makeProduct(await server.makeUser({ isOperator: true }));
    await signIn(page, await server.makeUser());
    await openProduct(page, product);
    await expect(shownText(page, 'Only 3 left')).toBeVisible();
    await tap(page, 'Add to cart');
    await tap(page, 'Cart');
    await tap(page, 'Check out');
    await tap(page, 'Add a delivery address');
    await fillAddress(page);
    await tap(page, 'Pay ¥12.50 with Alipay');
    await answerAlipay(page, 'Cancel');
    await expect(heading(page, 'Awaiting payment')).toBeVisible();

    await server.passTime({ minutes: 10 });
    await expect(page.getByRole('timer')).toHaveText(/^[1-4]:\d\d$/);
    await tap(page, product.title);
    await expect(shownText(page, 'Only 2 left')).toBeVisible();
    await tap(page, 'Back');

    await server.passTime({ minutes: 5 });
    await expect(heading(page, 'Cancelled')).toBeVisible();
    await expect(page.getByText("It wasn't paid within 15 minutes")).toBeVisible();
    await tap(page, product.title);
    await expect(shownText(page, 'Only 3 left')).toBeVisible();
  } finally {
    await server.stop();
  }
});

test('a guest’s cart survives a restart and a sign-in, and is paid at the second try', async ({
  page,
}) => {
  const [operator, buyer] = await Promise.all([makeUser({ isOperator: true }), makeUser()]);
  const product = await makeProduct(operator);
  await openApp(page);
  await openProduct(page, product);
  await tap(page, 'Quantity: more');
  await tap(page, 'Add to cart');
  await tap(page, 'Add to cart');
  await expect(page.getByText('You can buy at most 3, and your cart already has 2.')).toBeVisible();

  await restartApp(page);
  await openTab(page, 'Shop');
  await tap(page, 'Cart');
  await tap(page, 'Check out');
  await signInByCode(page, buyer.email);
  await tap(page, 'Continue');
  await fillAddress(page, '12345');
  await expect(page.getByRole('alert')).toContainText('number');
  await tap(page, 'Close');
  await answerDialog(page, 'Keep editing');
  await fillAddress(page);

  await tap(page, 'Pay ¥25.00 with Alipay');
  await answerAlipay(page, 'Fail');
  await expect(page.getByText("Alipay couldn't take the payment.")).toBeVisible();
  await tap(page, 'Pay ¥25.00 with Alipay');
  await answerAlipay(page, 'Pay');
  await expect(heading(page, 'Paid')).toBeVisible();
  expect((await buyer.api.get('/orders')).items).toMatchObject([
    { status: 'paid', totalFen: 2500 },
  ]);

  await tap(page, 'Back');
  await tap(page, 'Cart');
  await expect(heading(page, 'Your cart is empty')).toBeVisible();
});

test('a price or stock that changes at checkout is shown before anything is ordered', async ({
  page,
}) => {
  const [operator, buyer] = await Promise.all([makeUser({ isOperator: true }), makeUser()]);
  const [dearer, soldOut] = [await makeProduct(operator), await makeProduct(operator)];
  await makePaidOrder(buyer, dearer);
  await signIn(page, buyer);
  for (const product of [dearer, soldOut]) {
    await openProduct(page, product);
    await tap(page, 'Add to cart');
    await tap(page, 'Back');
  }
  await tap(page, 'Cart');
  await tap(page, 'Check out');
  await expect(shownText(page, ADDRESS.name)).toBeVisible();

  await page.route(
    '**/checkout',
    async (route) => {
      await changeProduct(operator, dearer, { priceFen: 1400 });
      await changeProduct(operator, soldOut, { stockAdjustment: -3 });
      await route.continue();
    },
    { times: 1 },
  );
  await tap(page, 'Pay ¥25.00 with Alipay');
  await expect(shownText(page, 'Was ¥12.50')).toBeVisible();
  await expect(shownText(page, 'Sold out')).toBeVisible();
  expect((await buyer.api.get('/orders')).items).toHaveLength(1);

  await tap(page, 'Pay ¥14.00 with Alipay');
  await answerAlipay(page, 'Cancel');
  await tap(page, 'Back');
  await tap(page, 'View order');
  await tap(page, 'Cancel order');
  await answerDialog(page, 'Cancel order');
  await tap(page, 'Buy again');
  await expect(button(page, `Remove ${dearer.title}`)).toBeVisible();
});

test('“Buy now” orders one product and leaves the cart alone', async ({ page }) => {
  const [operator, buyer] = await Promise.all([makeUser({ isOperator: true }), makeUser()]);
  const product = await makeProduct(operator);
  await signIn(page, buyer);
  await openProduct(page, product);
  await tap(page, 'Add to cart');
  await tap(page, 'Quantity: more');
  await tap(page, 'Buy now');
  await tap(page, 'Continue');
  await fillAddress(page);
  await tap(page, 'Pay ¥25.00 with Alipay');
  await answerAlipay(page, 'Pay');
  await tap(page, 'Ask for a refund');
  await page.getByLabel('What went wrong?').fill('Wrong colour');
  await tap(page, 'Send');
  await expect(shownText(page, 'Refund requested: “Wrong colour”')).toBeVisible();

  await tap(page, 'Back');
  await tap(page, 'Cart');
  await tap(page, `Remove ${product.title}`);
  await tap(page, 'Undo');
  await expect(shownText(page, '1 item · Shipping included')).toBeVisible();
});

test('a shipped order can be read offline, and confirmed once back online', async ({
  page,
  context,
}) => {
  const [operator, buyer] = await Promise.all([makeUser({ isOperator: true }), makeUser()]);
  const order = await makePaidOrder(buyer, await makeProduct(operator));
  await operator.api.post(`/admin/orders/${order.id}/ship`, { tracking: TRACKING });
  await signIn(page, buyer);
  await openTab(page, 'Shop');
  await tap(page, 'Shop orders');
  await shownText(page, `Order ${order.number}`).tap();
  await expect(heading(page, 'Shipped')).toBeVisible();

  await context.setOffline(true);
  await tap(page, 'Back');
  await shownText(page, `Order ${order.number}`).tap();
  await expect(shownText(page, "You're offline")).toBeVisible();
  await expect(shownText(page, TRACKING.number)).toBeVisible();

  await context.setOffline(false);
  await tap(page, 'Confirm receipt');
  await answerDialog(page, 'Confirm receipt');
  await expect(heading(page, 'Delivered')).toBeVisible();
  await tap(page, 'Back');
  await expect(page.getByRole('button', { name: `Order ${order.number}` })).toContainText(
    'Delivered',
  );
});
