// Stands in for the Alipay app, in a browser or a development build: the developer picks the outcome.
import axios from 'axios';
import { device } from '../../src/services/device.js';
import { choose } from '../../src/stores/dialogStore.js';

async function pay(orderString) {
  const order = JSON.parse(new URLSearchParams(orderString).get('biz_content'));
  const choice = await choose({
    title: 'Pretend Alipay',
    message: `${order.subject}: ¥${order.total_amount}. No real money moves.`,
    choices: [
      { value: 'paid', label: 'Pay', variant: 'filled' },
      { value: 'failed', label: 'Fail' },
    ],
    cancelLabel: 'Cancel',
  });
  if (choice !== 'paid') return choice ?? 'cancelled';
  return axios.post(`${device.apiUrl}/dev/alipay/pay`, { orderString }).then(
    () => 'paid',
    () => 'failed',
  );
}

export const payProvider = { pay };
