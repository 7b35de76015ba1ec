// The welcome screen or the tabs, with every other screen stacked above them.
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { DialogHost } from '../components/overlays/DialogHost.js';
import { RootToastHost } from '../components/overlays/ToastHost.js';
import { SessionHost } from '../components/SessionHost.js';
import { SyncHost } from '../components/SyncHost.js';
import { WelcomeScreen } from '../screens/welcome/WelcomeScreen.js';
import { useSettings } from '../stores/settingsStore.js';
import { ageToast } from '../stores/toastStore.js';
import { useTheme } from '../theme/index.js';
import { HomeTabs } from './HomeTabs.js';
import { LINKING } from './linking.js';
import { ROUTES } from './routes/index.js';

const Stack = createNativeStackNavigator();

// iOS's back swipe stays at the edge, or it would take drags from sliders and zoomed pictures.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

function Home() {
  return useSettings((settings) => settings.welcomed) ? <HomeTabs /> : <WelcomeScreen />;
}

function navigationTheme({ isDark, page, card, text, line, accent }) {
  const base = isDark ? DarkTheme : DefaultTheme;
  return {
    ...base,
    colors: { background: page, card, text, border: line, primary: accent, notification: accent },
  };
}

export function RootNavigator() {
  const theme = useTheme();
  return (
    <NavigationContainer
      theme={useMemo(() => navigationTheme(theme), [theme])}
      linking={LINKING}
      onStateChange={ageToast}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Home" component={Home} />
        {Object.entries(ROUTES).map(([name, route]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={route.component ?? route}
            options={route.options}
          />
        ))}
      </Stack.Navigator>
      <SessionHost />
      <SyncHost />
      <RootToastHost />
      <DialogHost />
    </NavigationContainer>
  );
}
