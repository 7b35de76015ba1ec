// The catalogue, and the operator's changes to it.
import { makeProduct, placeOrder, stockOf } from '../support/shopping.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let operator;

const page = async (query, caller = server.guest, path = '/products') =>
  (await caller.get(`${path}?${new URLSearchParams(query)}`).expect(200)).body;
const titles = async (...request) => (await page(...request)).items.map(({ title }) => title);
const change = (product, changes) =>
  operator.put(`/admin/products/${product.id}`, { ...product, ...changes });

beforeAll(async () => {
  operator = await server.makeUser({ isOperator: true });
});

test('a category is listed newest first, page by page, without what is off sale', async () => {
  for (const title of ['Iron', 'Pen', 'Tray'])
    await makeProduct(server, { title, category: 'tools' });
  await makeProduct(server, { title: 'Old iron', category: 'tools', active: false });

  const { nextCursor: cursor } = await page({ category: 'tools', limit: 2 });
  expect(await titles({ category: 'tools', limit: 2 })).toEqual(['Tray', 'Pen']);
  expect(await titles({ category: 'tools', cursor })).toEqual(['Iron']);
  expect(await titles({ search: 'iron' }, operator, '/admin/products')).toEqual([
    'Old iron',
    'Iron',
  ]);
});

test('a search finds a product however it is typed, and takes no wildcards', async () => {
  const title = 'Pegboard 29×29 拼豆板, 2.6 mm';
  await makeProduct(server, { title });
  for (const search of ['PEGBOARD', ' ｐｅｇ ', '29x29 peg', '29*29', '豆板', '2,6']) {
    expect(await titles({ search })).toEqual([title]);
  }
  expect(await titles({ search: '%' })).toEqual([]);
});

test('an edit keeps the sales made meanwhile, and leaves orders as they were bought', async () => {
  const product = await makeProduct(server);
  const order = await placeOrder(server, { product });
  const imageIds = [(await operator.upload()).id];
  await change(product, {
    title: 'Blue refill',
    priceFen: 500,
    stockAdjustment: 5,
    imageIds,
  }).expect(200);

  expect(await stockOf(server, product)).toBe(13);
  const [line] = (await order.read()).lines;
  expect(line).toMatchObject({ title: 'Red refill', priceFen: 1999, image: product.images[0] });
  await order.buyer.get(line.image).expect(200);
});

test('a restock that is saved again, with other changes, counts once', async () => {
  const product = await makeProduct(server);
  await change(product, { stockAdjustment: 5 }).expect(200);
  await change(product, { stockAdjustment: 5, title: 'Blue refill' }).expect(200);
  expect(await stockOf(server, product)).toBe(15);
});

test('a product taken off sale is hidden with its pictures', async () => {
  const product = await makeProduct(server);
  await server.guest.get(product.images[0]).expect(200);
  await change(product, { active: false }).expect(200);

  await server.guest.get(`/products/${product.id}`).expect(404);
  await server.guest.get(product.images[0]).expect(404);
  await operator.get(product.images[0]).expect(200);
  expect((await server.guest.post('/products/lookup', { ids: [product.id] })).body).toEqual([]);
});

test('a product cannot show someone else’s private picture', async () => {
  const { id } = await (await server.makeUser()).upload();
  const { body } = await change(await makeProduct(server), { imageIds: [id] }).expect(400);
  expect(body.error.code).toBe('account.pictureMissing');
});
