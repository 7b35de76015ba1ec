// PayProvider on a phone: hands an order string to the Alipay app through modules/alipay.
import { requireNativeModule } from 'expo';
import { AppState } from 'react-native';

// 8000 and 6004 mean "may have been paid". The server decides, so they must not read as failures.
const ANSWERS = { 9000: 'paid', 8000: 'paid', 6004: 'paid', 6001: 'cancelled' };
const WAIT_FOR_ANSWER_MS = 3000;

/** Gives `paid`, `cancelled` or `failed`. */
async function pay(orderString) {
  const cashier = requireNativeModule('AlipayCashier');
  let timer, watcher;
  // A buyer who switches back by hand brings no answer from Alipay.
  const cameBack = new Promise((resolve) => {
    watcher = AppState.addEventListener('change', (state) => {
      clearTimeout(timer);
      if (state === 'active') timer = setTimeout(() => resolve('cancelled'), WAIT_FOR_ANSWER_MS);
    });
  });
  const answered = cashier.pay(orderString).then(
    (code) => ANSWERS[code] ?? 'failed',
    () => 'failed',
  );
  const answer = await Promise.race([answered, cameBack]);
  clearTimeout(timer);
  watcher.remove();
  return answer;
}

export const payProvider = { pay };
