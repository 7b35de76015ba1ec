// The artist application, and then its state.
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_PINNED_WORKS, readStatement } from '../../../core/community/rules.js';
import { Avatar } from '../../components/Avatar.js';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Field } from '../../components/Field.js';
import { ListRow, Section } from '../../components/ListRow.js';
import { ARTIST_ICON, PersonName } from '../../components/PersonLink.js';
import { QueryOfflineBanner, QueryPlaceholder } from '../../components/QueryStates.js';
import { Screen } from '../../components/Screen.js';
import { EmptyState } from '../../components/States.js';
import { useForm } from '../../hooks/useForm.js';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.js';
import { applyAsArtist } from '../../services/community/actions.js';
import { applicationQuery } from '../../services/community/queries.js';
import { feelSuccess } from '../../services/haptics.js';
import { useUser } from '../../stores/sessionStore.js';
import { space } from '../../theme/index.js';

const PERKS = { badge: 'mci:check-decagram-outline', portfolio: 'mci:pin-outline' };
const STATUS_ICONS = { pending: 'hourglass-outline', approved: ARTIST_ICON };

function BadgePreview({ person }) {
  return (
    <View aria-hidden style={styles.preview}>
      <Avatar person={person} size={72} />
      <PersonName person={{ ...person, isArtist: true }} variant="heading" iconSize={20} />
    </View>
  );
}

export function ApplyAsArtistScreen() {
  const { t } = useTranslation();
  const words = (key) => t(`community.artist.${key}`, { max: MAX_PINNED_WORKS });
  const user = useUser();
  const query = useQuery(applicationQuery);
  const form = useForm({ statement: '' }, { statement: readStatement });
  const { status, reply } = query.data?.application ?? {};
  const isSent = status in STATUS_ICONS;
  useLeaveGuard(form.isDirty && !isSent);

  if (!query.data || isSent) {
    return (
      <Screen scroll title={words('apply')}>
        <QueryOfflineBanner query={query} />
        {isSent ? (
          <EmptyState
            icon={STATUS_ICONS[status]}
            title={words(`${status}.title`)}
            message={words(`${status}.message`)}
          />
        ) : (
          <QueryPlaceholder query={query} />
        )}
      </Screen>
    );
  }

  const send = form.submit(({ statement }) => applyAsArtist(statement).then(feelSuccess));
  return (
    <Screen
      scroll
      width="form"
      title={words('apply')}
      footer={
        <Button
          variant="filled"
          icon="paper-plane-outline"
          label={words('send')}
          busy={form.busy}
          onPress={send}
        />
      }
    >
      <QueryOfflineBanner query={query} />
      {status === 'declined' && (
        <Banner message={[words('declined'), reply].filter(Boolean).join('\n')} />
      )}
      <Section>
        {user && <BadgePreview person={user} />}
        {Object.entries(PERKS).map(([perk, icon]) => (
          <ListRow
            key={perk}
            icon={icon}
            title={words(`perks.${perk}`)}
            subtitle={words(`perks.${perk}Hint`)}
          />
        ))}
      </Section>
      <Card form>
        <Field
          multiline
          label={words('statement')}
          placeholder={words('statementExample')}
          hint={words('statementHint')}
          {...form.field('statement')}
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center', gap: space.sm, padding: space.xl },
});
