// Products, checkout and orders.
import { orderRoutes } from '../routes/orders.js';
import { productRoutes } from '../routes/products.js';
import { closeShopAccount } from '../services/shop/closeAccount.js';
import { deliverOldOrders, expireUnpaidOrders } from '../services/shop/deadlines.js';
import { orderPayable } from '../services/shop/orderActions.js';
import { mayViewShopPicture } from '../services/shop/products.js';

export const shopArea = {
  routes: [productRoutes, orderRoutes],
  jobs: [
    { name: 'expire-unpaid-orders', cron: '* * * * *', run: expireUnpaidOrders },
    { name: 'deliver-old-orders', cron: '40 * * * *', run: deliverOldOrders },
  ],
  payables: { order: orderPayable },
  deleteAccount: closeShopAccount,
  mayViewMedia: mayViewShopPicture,
};
