// The shop's server reads, as query options.
import { paymentsApi } from '../../services/api/paymentsApi.js';
import { shopApi } from '../../services/api/shopApi.js';

const paged = (name, fetchList) => (params) => ({
  queryKey: ['shop', name, params],
  fetchPage: (cursor) => fetchList({ ...params, cursor }),
  meta: { keep: !params.search },
});

export const productsQuery = paged('products', shopApi.products);
export const allProductsQuery = paged('allProducts', shopApi.allProducts);
export const ordersQuery = paged('orders', shopApi.orders);
export const allOrdersQuery = paged('allOrders', shopApi.allOrders);

export const productQuery = (id) => ({
  queryKey: ['shop', 'product', id],
  queryFn: () => shopApi.product(id),
});

export const orderQuery = (id) => ({
  queryKey: ['shop', 'order', id],
  queryFn: () => shopApi.order(id),
});

export const balancesQuery = { queryKey: ['payments', 'balances'], queryFn: paymentsApi.balances };

export const failedTransfersQuery = {
  queryKey: ['payments', 'failedTransfers'],
  fetchPage: paymentsApi.failedTransfers,
};
