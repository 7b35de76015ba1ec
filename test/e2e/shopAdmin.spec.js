// Running the shop, through the operator's screens.
import { Declined } from '../../dev/alipay/merchantAccount.js';
import { makeUser, signIn, startPrivateServer } from '../support/accounts.js';
import { button, chooseFile, openTab, shownText, tap } from './support/app.js';
import {
  answerDialog,
  heading,
  makePaidOrder,
  makeProduct,
  picture,
  uniqueTitle,
} from './support/shop.js';
import { expect, test } from './support/test.js';

async function openAdmin(page, operator, row) {
  await signIn(page, operator);
  await openTab(page, 'Me');
  await shownText(page, 'Admin').tap();
  await shownText(page, row).tap();
}

test('the operator lists a product, restocks it and takes it off sale', async ({ page }) => {
  const operator = await makeUser({ isOperator: true });
  const title = uniqueTitle();
  const listed = async (path) => (await operator.api.get(`${path}?search=${title}`)).items;
  await openAdmin(page, operator, 'Products');
  await tap(page, 'New product');
  await page.getByLabel('Title').fill(title);
  await page.getByLabel('Price').fill('￥１９，９');
  await page.getByLabel('Stock', { exact: true }).fill('10');
  await page.getByRole('radio', { name: 'Tools' }).tap();
  await tap(page, 'Save');
  await expect(shownText(page, 'Add at least one picture.')).toBeVisible();
  await tap(page, 'Add a picture');
  await chooseFile(page, 'Choose from gallery', {
    name: 'red.png',
    mimeType: 'image/png',
    buffer: await picture(),
  });
  await expect(button(page, 'Picture 1 of 1')).toBeVisible();
  await tap(page, 'Save');

  await shownText(page, title).tap();
  const [product] = await listed('/products');
  expect(product).toMatchObject({ category: 'tools', priceFen: 1990, stock: 10 });
  await page.getByLabel('Stock', { exact: true }).fill('30');
  await makePaidOrder(await makeUser(), product);
  await page.getByRole('switch', { name: 'On sale' }).tap();
  await tap(page, 'Save');
  await expect(page.getByRole('button', { name: title })).toContainText(/29 in stock.*Off sale/);
  expect(await listed('/products')).toEqual([]);
});

test('the operator ships an order, refunds it, and retries when Alipay refuses', async ({
  page,
  context,
}) => {
  const server = await startPrivateServer();
  try {
    await server.serve(context);
    const { alipay } = server.standIns.payments;
    const operator = await server.makeUser({ isOperator: true });
    const buyer = await server.makeUser({ displayName: 'Ann' });
    const order = await makePaidOrder(buyer, await makeProduct(operator));
    await openAdmin(page, operator, 'Shipping');
    await expect(shownText(page, 'Ann Lin')).toBeVisible();
    await shownText(page, `Order ${order.number}`).tap();
    await tap(page, 'Ship order');
    await page.getByLabel('Tracking number').fill('sf 123 456');
    await tap(page, 'Mark as shipped');
    await expect(shownText(page, 'SF123456')).toBeVisible();
    await tap(page, 'Back');
    await expect(heading(page, 'No orders here')).toBeVisible();

    await buyer.api.post(`/orders/${order.id}/refund-request`, { note: 'It came broken' });
    alipay.intercept((path, work) => {
      if (path.endsWith('/refund')) throw new Declined('ACQ.SELLER_BALANCE_NOT_ENOUGH');
      return work();
    });
    await tap(page, 'Back');
    await shownText(page, 'Refunds').tap();
    await shownText(page, `Order ${order.number}`).tap();
    await expect(page.getByText('It came broken')).toBeVisible();
    await tap(page, 'Refund in full');
    await answerDialog(page, 'Refund in full');
    await expect(heading(page, 'Refunded')).toBeVisible();
    await server.runJobs();

    alipay.intercept();
    await tap(page, 'Back');
    await tap(page, 'Back');
    await shownText(page, 'Money').tap();
    await expect(shownText(page, 'Refund to Ann')).toBeVisible();
    await tap(page, 'Try again');
    await expect(heading(page, 'Nothing has failed')).toBeVisible();
    await expect.poll(() => alipay.books.balanceFen).toBe(0);
  } finally {
    await server.stop();
  }
});
