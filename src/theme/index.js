// How components reach the current theme.
import { StyleSheet } from 'react-native';
import { useSettings } from '../stores/settingsStore.js';
import { THEMES } from './themes.js';

export * from './tokens.js';
export { BRAND, THEMES } from './themes.js';

export const useTheme = () => THEMES[useSettings((settings) => settings.themeId)];

/** A hook that gives the styles for the current theme, built once for each theme. */
export function makeStyles(build) {
  const sheets = {};
  const sheetFor = (theme) => (sheets[theme.id] ??= StyleSheet.create(build(theme)));
  return function useStyles() {
    return sheetFor(useTheme());
  };
}
