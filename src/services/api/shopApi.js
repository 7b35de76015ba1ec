// Shop calls.
import { api } from './client.js';

export const shopApi = {
  products: (params) => api.get('/products', params),
  product: (id) => api.get(`/products/${id}`),
  lookUp: (ids) => api.post('/products/lookup', { ids }),
  lastAddress: () => api.get('/checkout/address'),
  checkout: (lines, address) => api.post('/checkout', { lines, address }),
  orders: (params) => api.get('/orders', params),
  order: (id) => api.get(`/orders/${id}`),
  cancel: (id) => api.post(`/orders/${id}/cancel`),
  confirmReceipt: (id) => api.post(`/orders/${id}/receipt`),
  askRefund: (id, { note }) => api.post(`/orders/${id}/refund-request`, { note }),

  allProducts: (params) => api.get('/admin/products', params),
  createProduct: (product) => api.post('/admin/products', product),
  updateProduct: (id, product) => api.put(`/admin/products/${id}`, product),
  allOrders: (params) => api.get('/admin/orders', params),
  ship: (id, tracking) => api.post(`/admin/orders/${id}/ship`, { tracking }),
  refund: (id) => api.post(`/admin/orders/${id}/refund`),
  declineRefund: (id, { note }) => api.post(`/admin/orders/${id}/decline-refund`, { note }),
};
