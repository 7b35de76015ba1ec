// Keeps the splash screen up until stored settings are loaded, so that no wrong theme or language flashes.
import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { startApp } from '../stores/startApp.js';
import { useTheme } from '../theme/index.js';
import { ICON_FONTS } from './Icon.js';
import { ErrorState } from './States.js';

SplashScreen.preventAutoHideAsync();

export function StartGate({ device, children }) {
  const theme = useTheme();
  const [outcome, setOutcome] = useState(null);

  useEffect(() => {
    if (outcome) {
      SplashScreen.hide();
      return;
    }
    Promise.all([startApp(device), loadAsync(ICON_FONTS)]).then(
      () => setOutcome({}),
      (error) => setOutcome({ error }),
    );
  }, [device, outcome]);

  useEffect(() => {
    if (outcome) device.system.applyTheme(theme);
  }, [device, outcome, theme]);

  if (!outcome) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.page }}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      {outcome.error ? (
        <ErrorState error={outcome.error} onRetry={() => setOutcome(null)} />
      ) : (
        children
      )}
    </GestureHandlerRootView>
  );
}
