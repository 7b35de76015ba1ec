// What the app asks of the operating system itself.
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Linking, Share } from 'react-native';

export const system = {
  openSettings: () => Linking.openSettings(),
  shareText: (message) => Share.share({ message }),
  keepAwake: (awake) => (awake ? activateKeepAwakeAsync() : deactivateKeepAwake()),
  // Pickers, keyboards and the window behind the app follow the theme too.
  applyTheme({ isDark, page }) {
    Appearance.setColorScheme(isDark ? 'dark' : 'light');
    return setBackgroundColorAsync(page);
  },
};
