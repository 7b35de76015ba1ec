// Sync: how it stands, conflicts to settle, and signed-out work that can still be uploaded.
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PatternThumbnail } from '../../components/beads/PatternThumbnail.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { ListRow, Section } from '../../components/ListRow.js';
import { Screen } from '../../components/Screen.js';
import { SignInPrompt } from '../../components/SignInPrompt.js';
import { EmptyState } from '../../components/States.js';
import { Text } from '../../components/Text.js';
import { useAction } from '../../hooks/useAction.js';
import { describeLocalWork, uploadLocalWork } from '../../stores/localWork.js';
import { useUser } from '../../stores/sessionStore.js';
import { syncNow } from '../../stores/syncStore.js';
import { radius, useTheme } from '../../theme/index.js';
import { useSyncStatus } from './useSyncStatus.js';

function LocalWorkCard({ owner }) {
  const { t } = useTranslation();
  const { data: work, refetch } = useQuery({
    queryKey: ['localWork'],
    queryFn: describeLocalWork,
    gcTime: 0,
    meta: { keep: false },
  });
  const [upload, busy] = useAction(() => uploadLocalWork(owner).finally(refetch));
  if (!work) return null;
  return (
    <Card>
      <Text role="heading" variant="strong">
        {t('sync.localTitle')}
      </Text>
      <Text variant="subtitle" tone="muted">
        {t('sync.localMessage', { work })}
      </Text>
      <Button icon="cloud-upload-outline" label={t('sync.upload')} busy={busy} onPress={upload} />
    </Card>
  );
}

export function SyncScreen({ navigation }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const user = useUser();
  const { icon, tone, title, message, waiting, conflicts, lastSync } = useSyncStatus();
  const [sync, busy] = useAction(async () => {
    const { error } = await syncNow();
    if (error) throw error;
  });

  if (!user) {
    return (
      <Screen scroll width="form" title={t('sync.title')}>
        <SignInPrompt icon={icon} message={message} />
      </Screen>
    );
  }

  const art = (
    <View style={[styles.disc, { backgroundColor: theme[`${tone}Soft`] }]}>
      <Icon name={icon} size={34} tone={tone} />
    </View>
  );
  return (
    <Screen
      scroll
      width="form"
      title={t('sync.title')}
      footer={
        <Button
          variant="filled"
          icon="sync-outline"
          label={t('sync.syncNow')}
          busy={busy}
          onPress={sync}
        />
      }
    >
      <Card form flush>
        <EmptyState art={art} title={title} message={message} />
      </Card>
      {conflicts.length > 0 && (
        <Section>
          {conflicts.map((pattern) => (
            <ListRow
              key={pattern.id}
              left={<PatternThumbnail pattern={pattern} size={48} style={styles.thumbnail} />}
              title={pattern.title}
              subtitle={t('sync.states.conflict')}
              onPress={() => navigation.navigate('Conflict', { patternId: pattern.id })}
            />
          ))}
        </Section>
      )}
      <Section>
        <ListRow icon="time-outline" title={t('sync.lastSync')} value={lastSync} />
        {Boolean(waiting) && (
          <ListRow icon="cloud-upload-outline" title={t('sync.waiting')} subtitle={waiting} />
        )}
      </Section>
      <LocalWorkCard owner={user.id} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 76,
    height: 76,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  thumbnail: { borderRadius: radius.small },
});
