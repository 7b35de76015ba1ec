// Whether Bluetooth can be used, and which LED screens are near.
import { useEffect, useState } from 'react';
import { device } from '../../../services/device.js';

// Scanning drains the battery, and a screen that is on shows up within seconds.
const SCAN_MS = 15_000;
const SEARCHING = { screens: [], isSearching: true, error: null };

/** "waiting", "ready", "off", "denied" or "unsupported". */
export function useAvailability() {
  const [availability, setAvailability] = useState('waiting');
  useEffect(() => device.ledScreen.watchAvailability(setAvailability), []);
  return availability;
}

export function useNearbyScreens() {
  const [search, setSearch] = useState(SEARCHING);
  const { isSearching } = search;

  useEffect(() => {
    if (!isSearching) return undefined;
    const end = (error) => setSearch((last) => ({ ...last, isSearching: false, error }));
    const onFound = (screen) =>
      setSearch((last) =>
        last.screens.some(({ id }) => id === screen.id)
          ? last
          : { ...last, screens: [...last.screens, screen] },
      );
    const stop = device.ledScreen.scan({ onFound, onError: end });
    const timer = setTimeout(() => end(null), SCAN_MS);
    return () => {
      clearTimeout(timer);
      stop();
    };
  }, [isSearching]);

  return { ...search, searchAgain: () => setSearch(SEARCHING) };
}
