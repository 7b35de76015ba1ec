// Everything that must happen before the first screen.
import i18next from 'i18next';
import { Problem } from '../../core/Problem.js';
import { startTranslations } from '../locales/index.js';
import { provideDevice } from '../services/device.js';
import { sweepPictures } from '../services/pictures/keptPictures.js';
import { setAsideRecords } from '../services/storage/setAside.js';
import { keepInTouch } from './keepInTouch.js';
import { watchNetwork } from './networkStore.js';
import { restoreSession } from './sessionStore.js';
import { useSettings } from './settingsStore.js';
import { showError } from './toastStore.js';

startTranslations(useSettings.getState().language);
useSettings.subscribe(
  ({ language }) => language !== i18next.language && i18next.changeLanguage(language),
);
setAsideRecords.subscribe(({ count }) => showError(new Problem('common.setAside', { count })));

export async function startApp(device) {
  provideDevice(device);
  watchNetwork();
  await restoreSession();
  keepInTouch();
  sweepPictures().catch(showError);
}
