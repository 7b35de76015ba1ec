// The sample shop: its goods, and an order of Ann's in every status.
import { storeMedia } from '../../../backend/services/media/index.js';
import { startPayment } from '../../../backend/services/payments/trades.js';
import { checkout } from '../../../backend/services/shop/checkout.js';
import { actOnOrder, payableOf } from '../../../backend/services/shop/orderActions.js';
import { createProduct } from '../../../backend/services/shop/products.js';
import { lineFor } from '../../../core/shop/cart.js';
import { GOODS } from '../../goods/index.js';
import { ADDRESS, TRACKING } from '../../goods/parcel.js';

const BUYERS_ACTIONS = ['cancel', 'confirmReceipt', 'askRefund'];
const DETAILS = { tracking: TRACKING, note: 'I ordered the wrong colour, sorry!' };

/** Each order's goods, by their place in GOODS, and what has happened to it. */
const ORDERS = [
  [
    [0, 2, 9],
    ['pay', 'ship', 'confirmReceipt'],
  ],
  [[6], ['cancel']],
  [[12], ['pay', 'refund']],
  [[10], ['pay', 'askRefund']],
  [
    [4, 3],
    ['pay', 'ship'],
  ],
  [[5, 11], ['pay']],
  [[13], []],
];

async function stockShelves(ctx, operator) {
  const store = async (picture) => (await storeMedia(ctx, operator.id, await picture)).id;
  const pictured = await Promise.all(
    GOODS.map(async (good) => ({
      ...good,
      active: true,
      imageIds: await Promise.all(good.drawPictures().map(store)),
    })),
  );
  const products = [];
  for (const good of pictured.reverse()) products.unshift(await createProduct(ctx, operator, good));
  return products;
}

export const shopDev = {
  async seed(ctx, { operator, ann }, { payments }) {
    const products = await stockShelves(ctx, operator);
    for (const [places, steps] of ORDERS) {
      const lines = places.map((place, index) => lineFor(products[place], index + 1));
      const order = await checkout(ctx, ann.id, { lines, address: ADDRESS });
      for (const step of steps) {
        if (step === 'pay') {
          await payments.pay((await startPayment(ctx, payableOf(order), ann.id)).orderString);
        } else {
          const buyerId = BUYERS_ACTIONS.includes(step) ? ann.id : null;
          await actOnOrder(ctx, step, { orderId: order.id, ...DETAILS }, buyerId);
        }
      }
    }
  },
};
