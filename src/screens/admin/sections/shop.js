// The shop's rows on the Admin screen.
import { allOrdersQuery, failedTransfersQuery } from '../../shop/shopQueries.js';

export const shopSections = [
  {
    title: 'shop.admin.shipping',
    hint: 'shop.admin.shippingHint',
    icon: 'mci:truck-outline',
    route: 'AdminShipping',
    waiting: allOrdersQuery({ filter: 'paid' }),
  },
  {
    title: 'shop.admin.refunds',
    hint: 'shop.admin.refundsHint',
    icon: 'arrow-undo-outline',
    route: 'AdminRefunds',
    waiting: allOrdersQuery({ filter: 'refund_asked' }),
  },
  {
    title: 'shop.admin.products',
    hint: 'shop.admin.productsHint',
    icon: 'pricetags-outline',
    route: 'AdminProducts',
  },
  {
    title: 'payments.admin.title',
    hint: 'payments.admin.hint',
    icon: 'wallet-outline',
    route: 'AdminMoney',
    waiting: failedTransfersQuery,
  },
];
