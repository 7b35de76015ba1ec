// The short message at the foot of the screen. A new one replaces the last.
import { create } from 'zustand';
import { describeError } from '../services/describeError.js';

export const useToast = create(() => ({ toast: null }));

/** `action` is `{ label, onPress }`. */
export const showToast = (message, { action } = {}) =>
  useToast.setState({ toast: { message, action } });

export const showError = (error, { action } = {}) =>
  useToast.setState({ toast: { message: describeError(error), action, isError: true } });

export const hideToast = () => useToast.setState({ toast: null });

let carriedOver = null;

/** A toast follows the user to the screen that its action led to, and no further. */
export function ageToast() {
  const { toast } = useToast.getState();
  if (toast && toast === carriedOver) hideToast();
  carriedOver = toast;
}
