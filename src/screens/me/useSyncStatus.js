// How sync stands, in the words and icon that Settings and the Sync screen show.
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import { isOffline } from '../../services/api/client.js';
import { describeError } from '../../services/describeError.js';
import { describeWork } from '../../services/sync/describeWork.js';
import { useInventoryStore } from '../../stores/inventoryStore.js';
import { useOnline } from '../../stores/networkStore.js';
import { usePatterns } from '../../stores/patternStore.js';
import { useUser } from '../../stores/sessionStore.js';
import { idsInState, useLastSync, useSync } from '../../stores/syncStore.js';

export function useSyncStatus() {
  const { t } = useTranslation();
  const format = useFormat();
  const user = useUser();
  const isOnline = useOnline();
  const { isSyncing, error } = useSync();
  const { at } = useLastSync();
  const records = usePatterns((state) => state.records);
  const stockChanges = useInventoryStore((state) => state.unsentCount);

  const waiting = describeWork({ patterns: idsInState(records, 'local').length, stockChanges });
  const conflicts = idsInState(records, 'conflict').map((id) => records[id]);
  const lastSync = at ? format.ago(at) : t('sync.never');
  const status = (icon, tone, title, message) => ({
    icon,
    tone,
    title,
    message,
    waiting,
    conflicts,
    lastSync,
  });

  if (!user) return status('cloud-outline', 'info', t('sync.off'), t('sync.signInHint'));
  if (!isOnline || isOffline(error)) {
    return status('cloud-offline-outline', 'warning', t('common.offline'), t('sync.offlineHint'));
  }
  if (error)
    return status('alert-circle-outline', 'danger', t('sync.failed'), describeError(error));
  if (conflicts.length) {
    return status('copy-outline', 'warning', t('sync.needsChoice'), t('sync.needsChoiceHint'));
  }
  if (waiting || (isSyncing && !at))
    return status('sync-outline', 'info', t('sync.states.syncing'), t('sync.syncingHint'));
  return status('cloud-done-outline', 'success', t('sync.upToDate'), t('sync.upToDateHint'));
}
