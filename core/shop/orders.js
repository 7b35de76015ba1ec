// The life of a shop order: its statuses, and who may do what in each. App and server both ask here.
export const RESERVATION_MINUTES = 15;
export const AUTO_DELIVERY_DAYS = 10;

const PAID_FOR = ['paid', 'shipped', 'delivered'];

const ACTIONS = {
  cancel: { by: 'buyer', from: ['pending_payment'] },
  confirmReceipt: { by: 'buyer', from: ['shipped'] },
  askRefund: { by: 'buyer', from: PAID_FOR, when: (order) => order.refundState !== 'asked' },
  // Shipping again corrects the tracking number.
  ship: { by: 'operator', from: ['paid', 'shipped'] },
  refund: { by: 'operator', from: PAID_FOR },
  declineRefund: { by: 'operator', from: PAID_FOR, when: (order) => order.refundState === 'asked' },
};

/** The names of the actions open to `role` ("buyer" or "operator") on an order. */
export const actionsFor = (order, role) =>
  Object.keys(ACTIONS).filter((name) => {
    const { by, from, when = () => true } = ACTIONS[name];
    return by === role && from.includes(order.status) && when(order);
  });

/** The lists that orders are sorted into. */
export const ORDER_FILTERS = [
  'all',
  'pending_payment',
  'paid',
  'shipped',
  'delivered',
  'refund_asked',
  'refunded',
  'cancelled',
];
