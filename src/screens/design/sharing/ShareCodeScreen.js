// Makes a share code for a pattern as it is now.
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toSnapshot } from '../../../../core/share/snapshot.js';
import { Card } from '../../../components/Card.js';
import { ListRow, Section } from '../../../components/ListRow.js';
import { Screen } from '../../../components/Screen.js';
import { SignInPrompt } from '../../../components/SignInPrompt.js';
import { EmptyState, ErrorState, LoadingState } from '../../../components/States.js';
import { Text } from '../../../components/Text.js';
import { usePattern } from '../../../hooks/usePattern.js';
import { usePatternSummary } from '../../../hooks/usePatternFacts.js';
import { shareApi } from '../../../services/api/shareApi.js';
import { useUser } from '../../../stores/sessionStore.js';
import { CodeTicket } from './components/CodeTicket.js';
import { SnapshotRow } from './components/SnapshotRow.js';

function Code({ pattern }) {
  const { t } = useTranslation();
  const [revokedCode, setRevokedCode] = useState(null);
  const {
    mutate: create,
    data: shared,
    error,
  } = useMutation({
    mutationFn: () => shareApi.create(pattern.id, toSnapshot(pattern)),
  });
  useEffect(() => create(), [create]);

  if (error) return <ErrorState error={error} onRetry={create} />;
  if (!shared) return <LoadingState message={t('share.creating')} />;
  if (shared.code !== revokedCode) {
    return <CodeTicket shared={shared} onRevoked={() => setRevokedCode(shared.code)} />;
  }
  return (
    <EmptyState
      icon="ban-outline"
      title={t('share.revokedTitle')}
      message={t('share.revokedMessage')}
      action={{ label: t('share.newCode'), icon: 'add', onPress: () => create() }}
    />
  );
}

function Sharing({ pattern, onMyCodes }) {
  const { t } = useTranslation();
  const user = useUser();
  const facts = usePatternSummary(pattern);
  return (
    <>
      <Card flush>
        <SnapshotRow snapshot={pattern} title={pattern.title} subtitle={facts} />
      </Card>
      <Card form>
        {user ? (
          <Code pattern={pattern} />
        ) : (
          <SignInPrompt icon="qr-code-outline" message={t('share.signInHint')} />
        )}
      </Card>
      {user && (
        <Section>
          <ListRow icon="albums-outline" title={t('account.myCodes')} onPress={onMyCodes} />
        </Section>
      )}
      <Text variant="note" tone="muted" align="center">
        {t('share.snapshotNote')}
      </Text>
    </>
  );
}

export function ShareCodeScreen({ route, navigation }) {
  const { t } = useTranslation();
  // Held as it was on opening: signing in from here changes whose patterns are open.
  const [{ pattern, error }] = useState(usePattern(route.params.patternId));
  return (
    <Screen scroll width="form" title={t('share.title')}>
      {pattern ? (
        <Sharing pattern={pattern} onMyCodes={() => navigation.replace('MyCodes')} />
      ) : (
        <ErrorState error={error} />
      )}
    </Screen>
  );
}
