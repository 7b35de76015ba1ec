// Asks the server again whenever the user comes back to a screen.
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

export function useRefreshOnFocus(refetch) {
  const navigation = useNavigation();
  useEffect(
    () => navigation.addListener('focus', () => refetch({ cancelRefetch: false })),
    [navigation, refetch],
  );
}
