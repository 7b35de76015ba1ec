// Whatever the Alipay app answers, the server is asked, and only it can say "paid".
import { Problem } from '../../core/Problem.js';
import { paymentsApi } from './api/paymentsApi.js';
import { provideDevice } from './device.js';
import { pay } from './pay.js';

const PAYABLE = { kind: 'order', id: 'one' };

function answerWith(answer) {
  const payProvider = { pay: jest.fn().mockResolvedValue(answer) };
  provideDevice({ payProvider });
  return payProvider.pay;
}

beforeEach(() => jest.spyOn(paymentsApi, 'start').mockResolvedValue({ orderString: 'signed' }));

test.each([
  ['paid', 'paid', 'paid'],
  ['paid', 'unpaid', 'confirming'],
  ['paid', 'unknown', 'confirming'],
  ['paid', 'returned', 'returned'],
  ['cancelled', 'paid', 'paid'],
  ['cancelled', 'unpaid', 'cancelled'],
  ['failed', 'paid', 'paid'],
  ['failed', 'unpaid', 'failed'],
])('Alipay says %s and the server %s: %s', async (answer, state, outcome) => {
  const cashier = answerWith(answer);
  const check = jest.spyOn(paymentsApi, 'check').mockResolvedValue({ state });
  expect(await pay(PAYABLE)).toBe(outcome);
  expect(cashier).toHaveBeenCalledWith('signed');
  expect(check).toHaveBeenLastCalledWith(PAYABLE);
});

test('losing the connection after paying is not reported as a failure', async () => {
  answerWith('paid');
  jest.spyOn(paymentsApi, 'check').mockRejectedValue(new Problem('common.offline'));
  expect(await pay(PAYABLE)).toBe('confirming');
});
