// A person's page: who they are, their portfolio and all their works.
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SectionTitle } from '../../../components/ListRow.js';
import { QueryOfflineBanner } from '../../../components/QueryStates.js';
import { Screen } from '../../../components/Screen.js';
import { EmptyState } from '../../../components/States.js';
import { usePagedQuery } from '../../../hooks/usePagedQuery.js';
import { useRefreshOnFocus } from '../../../hooks/useRefreshOnFocus.js';
import { useSafetyActions } from '../../../hooks/useSafetyActions.js';
import { personListQuery, profileQuery } from '../../../services/community/queries.js';
import { useUser } from '../../../stores/sessionStore.js';
import { MenuButton } from '../components/MenuButton.js';
import { MissingScreen } from '../components/MissingScreen.js';
import { WorkGrid } from '../components/WorkGrid.js';
import { refreshingBoth } from '../refreshingBoth.js';
import { Portfolio } from './components/Portfolio.js';
import { ProfileCard } from './components/ProfileCard.js';

export function ProfileScreen({ navigation, route }) {
  const { userId } = route.params;
  const { t } = useTranslation();
  const isOwn = useUser()?.id === userId;
  const { reportAction, blockAction } = useSafetyActions();
  const query = useQuery(profileQuery(userId));
  const works = usePagedQuery(personListQuery(userId, 'works'));
  useRefreshOnFocus(query.refetch);

  const profile = query.data;
  const title = t('community.profile.title');
  if (!profile) return <MissingScreen query={query} title={title} />;

  const menu = !isOwn && (
    <MenuButton
      label={t('common.more')}
      title={profile.displayName}
      actions={[reportAction('profile', userId), !profile.blocked && blockAction(profile)]}
    />
  );
  const header = (
    <>
      <QueryOfflineBanner query={query} />
      <ProfileCard profile={profile} isOwn={isOwn} />
      {profile.isArtist && <Portfolio works={profile.portfolio} isOwn={isOwn} />}
      {works.items.length > 0 && (
        <SectionTitle style={styles.worksTitle}>{t('community.profile.works')}</SectionTitle>
      )}
    </>
  );
  const publish = {
    label: t('community.publish.action'),
    icon: 'add',
    onPress: () => navigation.navigate('ChooseWork'),
  };
  const empty = profile.blocked ? (
    <EmptyState
      icon="ban-outline"
      title={t('community.block.done', { name: profile.displayName })}
      message={t('community.block.message')}
    />
  ) : (
    <EmptyState
      icon="images-outline"
      title={t('community.profile.emptyTitle')}
      message={t(isOwn ? 'community.profile.emptyOwn' : 'community.profile.emptyOther')}
      action={isOwn && publish}
    />
  );

  return (
    <Screen width="full" title={title} actions={menu}>
      <WorkGrid query={refreshingBoth(works, query)} header={header} empty={empty} />
    </Screen>
  );
}

const styles = StyleSheet.create({ worksTitle: { paddingBottom: 0 } });
