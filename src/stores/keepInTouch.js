// Catches up with the server whenever the app starts, returns to the front or gets a connection.
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { credentials } from '../services/api/credentials.js';
import { sendRevocations } from '../services/revocations.js';
import { sendQueuedFeedback } from './feedbackQueue.js';
import { useNetwork } from './networkStore.js';
import { currentUser, refreshAccount, updateAccount } from './sessionStore.js';
import { useSettings } from './settingsStore.js';

const leaveForNextTime = () => {};

async function sendPreferences() {
  const user = currentUser();
  const { language: locale, themeId: theme } = useSettings.getState();
  if (user && (user.locale !== locale || user.theme !== theme)) {
    await updateAccount({ locale, theme }).catch(leaveForNextTime);
  }
}

export function catchUpOnAccount() {
  if (currentUser()) refreshAccount().then(sendPreferences, leaveForNextTime);
}

function catchUp() {
  sendRevocations();
  sendQueuedFeedback().catch(leaveForNextTime);
  catchUpOnAccount();
}

export function keepInTouch() {
  AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') catchUp();
  });
  onlineManager.setOnline(useNetwork.getState().isOnline);
  useNetwork.subscribe(({ isOnline }, before) => {
    onlineManager.setOnline(isOnline);
    if (isOnline && !before.isOnline) catchUp();
  });
  useSettings.subscribe(sendPreferences);
  credentials.subscribe(sendPreferences);
  catchUp();
}
