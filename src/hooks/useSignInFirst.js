// Asks for sign-in before an action, and then carries on with it.
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { currentUser } from '../stores/sessionStore.js';

/** Gives `signInFirst(action)`. The action gets the user, and is dropped if they back out. */
export function useSignInFirst() {
  const navigation = useNavigation();
  return useCallback(
    (action) => {
      if (currentUser()) return action(currentUser());
      const stopWaiting = navigation.addListener('focus', () => {
        stopWaiting();
        if (currentUser()) action(currentUser());
      });
      navigation.navigate('SignIn');
    },
    [navigation],
  );
}
