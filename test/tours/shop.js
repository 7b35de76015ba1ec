// The shop from shelf to order in every status, and the operator's side of it.
import { shopDev } from '../../dev/server/areas/shop.js';
import { Declined } from '../../dev/alipay/merchantAccount.js';
import { answerAlipay } from '../e2e/support/alipay.js';
import { openTab, shownText, tap } from '../e2e/support/app.js';
import { changeProduct } from '../e2e/support/shop.js';
import { signIn, startPrivateServer } from '../support/accounts.js';

async function shopping({ page, t, open, shot }, { ann, operator }) {
  const { items: products } = await ann.api.get('/products');

  await signIn(page, ann, { open });
  await openTab(page, t('common.tabs.shop'));
  await shownText(page, products[0].title).waitFor();
  await shot('shelf');
  await tap(page, t('shop.cart.title'));
  await shot('cart-empty');
  await tap(page, t('shop.browse'));
  for (const { title } of products.slice(1, 3)) await tap(page, t('shop.addNamed', { title }));
  await shownText(page, products[0].title).tap();
  await tap(page, t('shop.picture', { number: 2, total: 2 }));
  await tap(page, t('shop.addToCart'));
  await shot('product');
  await changeProduct(operator, products[1], { stockAdjustment: -products[1].stock });
  await changeProduct(operator, products[2], { priceFen: 1650 });
  await tap(page, t('shop.cart.title'));
  await shot('cart');
  await tap(page, t('shop.cart.checkOut'));
  await shot('checkout');
  await tap(page, t('shop.address.change'));
  await shot('address');
  await tap(page, t('shop.address.use'));
  await page.getByRole('button', { name: /56[.,]40/ }).tap();
  await answerAlipay(page, 'Cancel');
  await shot('order-unpaid');
  await tap(page, t('common.back'));
  await tap(page, t('common.back'));

  await tap(page, t('shop.orders.title'));
  await shot('orders');
  for (const filter of ['shipped', 'delivered', 'refund_asked', 'refunded', 'cancelled']) {
    const [{ number }] = (await ann.api.get(`/orders?filter=${filter}`)).items;
    await page.getByRole('radio', { name: t(`shop.status.${filter}`), exact: true }).tap();
    await shownText(page, t('shop.order.title', { number })).tap();
    await shot(`order-${filter}`);
    await tap(page, t('common.back'));
  }
}

async function running({ page, t, open, shot }, { operator }) {
  await signIn(page, operator, { open });
  await openTab(page, t('common.tabs.me'));
  await shownText(page, t('account.admin')).tap();
  await shownText(page, t('shop.admin.products')).tap();
  await shot('admin-products');
  await shownText(page, (await operator.api.get('/products')).items[0].title).tap();
  await shot('admin-product');
  await tap(page, t('common.back'));
  await tap(page, t('common.back'));
  await shownText(page, t('payments.admin.title')).tap();
  await shot('admin-money');
  await tap(page, t('common.back'));
  await shownText(page, t('shop.admin.shipping')).tap();
  await shot('admin-shipping');
  const [{ number }] = (await operator.api.get('/admin/orders?filter=refund_asked')).items;
  await shownText(page, t('shop.order.title', { number })).tap();
  await shot('admin-order');
  await tap(page, t('shop.actions.ship'));
  await shot('admin-tracking');
}

export default async function tour(tools) {
  const server = await startPrivateServer();
  try {
    await server.serve(tools.page.context());
    const people = {
      ann: await server.makeUser({ displayName: 'Ann' }),
      operator: await server.makeUser({ isOperator: true }),
    };
    server.standIns.payments.alipay.intercept((path, work) => {
      if (path.endsWith('/refund')) throw new Declined('ACQ.SELLER_BALANCE_NOT_ENOUGH');
      return work();
    });
    await shopDev.seed(server.context, people, server.standIns);
    await shopping(tools, people);
    await running(tools, people);
  } finally {
    await server.stop();
  }
}
