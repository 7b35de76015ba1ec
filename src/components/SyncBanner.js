// Above the pattern list: a conflict to settle, a refused pattern, or a first sync still to come.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { describeError } from '../services/describeError.js';
import { usePatterns } from '../stores/patternStore.js';
import { idsInState, syncNow, useLastSync, useSync } from '../stores/syncStore.js';
import { Banner } from './Banner.js';

function FirstSyncBanner() {
  const { t } = useTranslation();
  const { isSyncing, error } = useSync();
  if (isSyncing) return <Banner icon="cloud-download-outline" message={t('sync.firstSync')} />;
  const retry = { label: t('common.retry'), onPress: syncNow };
  return (
    error && (
      <Banner
        tone="warning"
        icon="cloud-offline-outline"
        message={t('sync.firstSyncFailed')}
        action={retry}
      />
    )
  );
}

export function SyncBanner() {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const disputed = usePatterns(({ records }) => records[idsInState(records, 'conflict')[0]]);
  const refusal = useSync(({ error }) => error?.code === 'sync.patternRefused' && error);
  const hasSynced = useLastSync(({ at }) => at !== null);

  if (disputed) {
    const onPress = () => navigation.navigate('Conflict', { patternId: disputed.id });
    return (
      <Banner
        tone="warning"
        icon="copy-outline"
        message={t('sync.conflictIn', { title: disputed.title })}
        action={{ label: t('sync.compare'), onPress }}
      />
    );
  }
  if (refusal) return <Banner tone="danger" message={describeError(refusal)} />;
  return hasSynced ? null : <FirstSyncBanner />;
}
