// Pays for an order or a commission from a button, and tells the buyer how it went.
import { useTranslation } from 'react-i18next';
import { Problem } from '../../core/Problem.js';
import { feelSuccess } from '../services/haptics.js';
import { pay } from '../services/pay.js';
import { showToast } from '../stores/toastStore.js';
import { useAction } from './useAction.js';

/** Gives `[pay, busy]`. `refresh` runs after every try, also one that the server turned down. */
export function usePay(payable, refresh) {
  const { t } = useTranslation();
  return useAction(async () => {
    const outcome = await pay(payable).finally(() => refresh());
    if (outcome === 'failed') throw new Problem('payments.failed');
    if (outcome === 'paid') feelSuccess();
    showToast(t(`payments.outcome.${outcome}`));
  });
}
