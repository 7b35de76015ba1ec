// Settings and About.
import { AboutScreen } from '../../screens/me/AboutScreen.js';
import { SettingsScreen } from '../../screens/me/SettingsScreen/index.js';

export const settingsRoutes = { Settings: SettingsScreen, About: AboutScreen };
