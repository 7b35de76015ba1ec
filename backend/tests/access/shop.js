// Who may call the shop routes.
import { cartOf, placeOrder } from '../support/shopping.js';

const OPEN = { signedOut: 200, stranger: 200 };
const MEMBERS = { signedOut: 401, stranger: 200 };
const BUYER = { signedOut: 401, stranger: 404 };
const OPERATOR = { signedOut: 401, stranger: 403 };

export const shopAccess = {
  async arrange(server, buyer) {
    const { id, product } = await placeOrder(server, { buyer });
    return { orderId: id, product, productId: product.id };
  },
  routes: {
    'GET /products': OPEN,
    'GET /products/:productId': OPEN,
    'POST /products/lookup': { ...OPEN, body: ({ productId }) => ({ ids: [productId] }) },
    'POST /checkout': { ...MEMBERS, body: ({ product }) => cartOf([product]) },
    'GET /checkout/address': MEMBERS,
    'GET /orders': MEMBERS,
    'GET /orders/:orderId': BUYER,
    'POST /orders/:orderId/cancel': BUYER,
    'POST /orders/:orderId/receipt': BUYER,
    'POST /orders/:orderId/refund-request': { ...BUYER, body: () => ({ note: 'Broken' }) },
    'GET /admin/products': OPERATOR,
    'POST /admin/products': OPERATOR,
    'PUT /admin/products/:productId': OPERATOR,
    'GET /admin/orders': OPERATOR,
    'POST /admin/orders/:orderId/ship': OPERATOR,
    'POST /admin/orders/:orderId/refund': OPERATOR,
    'POST /admin/orders/:orderId/decline-refund': OPERATOR,
  },
};
