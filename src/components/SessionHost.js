// Returns the user to sign-in when the server refuses their token. What is open stays open beneath.
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { credentials } from '../services/api/credentials.js';

export function SessionHost() {
  const navigation = useNavigation();
  const wasRefused = useStore(credentials, (state) => state.wasRefused);
  useEffect(() => {
    if (wasRefused) navigation.navigate('SignIn');
  }, [wasRefused, navigation]);
  return null;
}
