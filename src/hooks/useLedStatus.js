// Puts the pattern in view on the LED screen, and words the state of the connection.
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { followOnLed, useLed } from '../stores/led/ledStore.js';

const TONES = {
  connecting: 'info',
  live: 'success',
  needsSize: 'warning',
  failed: 'danger',
  lost: 'danger',
};

function stateOf({ status, size, delivery }) {
  if (status !== 'connected') return status;
  if (!size) return 'needsSize';
  return delivery === 'failed' ? 'failed' : 'live';
}

/** A Badge's `{ label, tone }`, or null while no screen is chosen. */
export function useLedStatus(patternId) {
  const { t } = useTranslation();
  const state = useLed(stateOf);
  useFocusEffect(useCallback(() => followOnLed(patternId), [patternId]));
  return state === 'idle' ? null : { label: t(`led.status.${state}`), tone: TONES[state] };
}
