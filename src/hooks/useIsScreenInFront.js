// Like useIsFocused, but also usable outside any screen, where it is always true.
import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';

export function useIsScreenInFront() {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (onChange) => {
      const stops = ['focus', 'blur'].map((event) => navigation?.addListener(event, onChange));
      return () => stops.forEach((stop) => stop?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}
