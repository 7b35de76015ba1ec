// Asks before a screen with unsaved input is left.
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { confirmDiscard } from '../stores/dialogStore.js';

/** Gives a function to call once the input is saved, just before navigating away. */
export function useLeaveGuard(isDirty) {
  const navigation = useNavigation();
  const isReleased = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isReleased.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return () => {
    isReleased.current = true;
  };
}
