// Goods and orders for the shop's browser tests.
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { lineFor } from '../../../core/shop/cart.js';
import { ADDRESS } from '../../../dev/goods/parcel.js';
import { openTab, shownText } from './app.js';

export const picture = () =>
  sharp({ create: { width: 64, height: 64, channels: 3, background: '#E5383B' } })
    .png()
    .toBuffer();

export const uniqueTitle = () => `Refill ${randomUUID().slice(0, 8)}`;

export const makeProduct = async ({ api }, traits) =>
  api.post('/admin/products', {
    category: 'beads',
    title: uniqueTitle(),
    priceFen: 1250,
    stock: 3,
    active: true,
    imageIds: [(await api.upload(await picture())).id],
    ...traits,
  });

export const changeProduct = ({ api }, product, changes) =>
  api.put(`/admin/products/${product.id}`, { ...product, ...changes });

export async function makePaidOrder({ api }, product) {
  const order = await api.post('/checkout', { lines: [lineFor(product, 1)], address: ADDRESS });
  await api.post('/dev/alipay/pay', await api.post('/payments', { kind: 'order', id: order.id }));
  return order;
}

export const heading = (page, name) => page.getByRole('heading', { name, exact: true });

export async function openProduct(page, { title }) {
  await openTab(page, 'Shop');
  await page.getByRole('textbox', { name: 'Search the shop' }).fill(title);
  await page
    .getByRole('button', { name: /^Add .* to the cart$/ })
    .nth(1)
    .waitFor({ state: 'hidden' });
  await shownText(page, title).tap();
  await heading(page, title).waitFor();
}

export const answerDialog = (page, name) =>
  page.getByRole('alertdialog').getByRole('button', { name, exact: true }).tap();
