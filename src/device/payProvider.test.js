// The phone's PayProvider, over a stand-in for the native module.
import { requireNativeModule } from 'expo';
import { AppState } from 'react-native';
import { payProvider } from './payProvider.js';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

const cashier = { pay: jest.fn() };
const listeners = new Set();
const becomes = (state) => listeners.forEach((listener) => listener(state));

beforeEach(() => {
  jest.useFakeTimers();
  requireNativeModule.mockImplementation((name) => ({ AlipayCashier: cashier })[name]);
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

afterEach(() => {
  expect([listeners.size, jest.getTimerCount()]).toEqual([0, 0]);
  jest.useRealTimers();
});

test.each([
  ['9000', 'paid'],
  ['8000', 'paid'],
  ['6004', 'paid'],
  ['6001', 'cancelled'],
  ['4000', 'failed'],
  ['6002', 'failed'],
  [null, 'failed'],
])('Alipay’s result %p is %s', async (code, answer) => {
  cashier.pay.mockResolvedValue(code);
  expect(await payProvider.pay('app_id=1&sign=a%2Bb')).toBe(answer);
  expect(cashier.pay).toHaveBeenLastCalledWith('app_id=1&sign=a%2Bb');
});

test('a native error is a failure', async () => {
  cashier.pay.mockRejectedValue(new Error('No activity'));
  expect(await payProvider.pay('order')).toBe('failed');
});

test('a buyer who switches back by hand is not left waiting', async () => {
  cashier.pay.mockReturnValue(new Promise(() => {}));
  const paying = payProvider.pay('order');
  becomes('background');
  becomes('active');
  await jest.runAllTimersAsync();
  expect(await paying).toBe('cancelled');
});

test('a moment in front on the way to Alipay does not end the payment', async () => {
  cashier.pay.mockReturnValue(new Promise((resolve) => setTimeout(resolve, 60_000, '9000')));
  const paying = payProvider.pay('order');
  ['inactive', 'active', 'background'].forEach(becomes);
  await jest.runAllTimersAsync();
  expect(await paying).toBe('paid');
});
