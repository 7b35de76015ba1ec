// Keeps sync running while the app is open, and announces a new conflict on whatever screen is up.
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { usePatterns } from '../stores/patternStore.js';
import { idsInState, startSync } from '../stores/syncStore.js';
import { showToast } from '../stores/toastStore.js';

export function SyncHost() {
  const navigation = useNavigation();
  const { t } = useTranslation();

  useEffect(() => startSync(), []);

  useEffect(
    () =>
      usePatterns.subscribe(({ records }, before) => {
        const isNew = (id) => before.records[id]?.sync?.conflict === null;
        const patternId = idsInState(records, 'conflict').find(isNew);
        // The pattern list has a banner of its own.
        if (!patternId || navigation.getCurrentRoute()?.name === 'Design') return;
        const onPress = () => navigation.navigate('Conflict', { patternId });
        showToast(t('sync.conflictIn', { title: records[patternId].title }), {
          action: { label: t('sync.compare'), onPress },
        });
      }),
    [navigation, t],
  );

  return null;
}
