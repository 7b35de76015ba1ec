// The icon and tone of each order status.
export const STATUS_LOOKS = {
  pending_payment: { icon: 'time-outline', tone: 'warning' },
  paid: { icon: 'gift-outline', tone: 'info' },
  shipped: { icon: 'mci:truck-outline', tone: 'info' },
  delivered: { icon: 'checkmark-circle-outline', tone: 'success' },
  cancelled: { icon: 'close-circle-outline', tone: 'text' },
  refunded: { icon: 'arrow-undo-outline', tone: 'text' },
  refund_asked: { icon: 'alert-circle-outline', tone: 'warning' },
};
