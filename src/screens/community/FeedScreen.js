// The Community tab: everyone's newest works, or those of the people whom the user follows.
import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button.js';
import { ChipGroup } from '../../components/Chip.js';
import { QueryOfflineBanner } from '../../components/QueryStates.js';
import { Screen } from '../../components/Screen.js';
import { SignInPrompt } from '../../components/SignInPrompt.js';
import { EmptyState } from '../../components/States.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { feedQuery } from '../../services/community/queries.js';
import { useUser } from '../../stores/sessionStore.js';
import { showError } from '../../stores/toastStore.js';
import { GUTTER, space } from '../../theme/index.js';
import { WorkGrid } from './components/WorkGrid.js';

const FEEDS = ['following', 'latest'];

function Feed({ name, empty }) {
  const navigation = useNavigation();
  const grid = useRef(null);
  const isAtTop = useRef(true);
  // New works would push the cards about under a reader who has scrolled, so they wait.
  const query = usePagedQuery({ ...feedQuery(name), refetchOnWindowFocus: () => isAtTop.current });
  const { refetch, reloadFirstPage } = query;

  useScrollToTop(grid);
  useEffect(
    () =>
      navigation.addListener('tabPress', () => {
        if (navigation.isFocused()) reloadFirstPage().catch(showError);
        else if (isAtTop.current) refetch();
      }),
    [navigation, refetch, reloadFirstPage],
  );

  return (
    <>
      <QueryOfflineBanner query={query} style={styles.banner} />
      <WorkGrid
        ref={grid}
        query={query}
        empty={<EmptyState {...empty} />}
        onScroll={({ nativeEvent }) => (isAtTop.current = nativeEvent.contentOffset.y < space.xxl)}
      />
    </>
  );
}

export function FeedScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useUser();
  const [name, setName] = useState('latest');

  const publish = {
    label: t('community.publish.action'),
    icon: 'add',
    onPress: () => navigation.navigate('ChooseWork'),
  };
  const browse = {
    label: t('community.feed.browse'),
    icon: 'compass-outline',
    onPress: () => setName('latest'),
  };
  const empty = {
    icon: name === 'latest' ? 'sparkles-outline' : 'people-outline',
    title: t(`community.feed.${name}.emptyTitle`),
    message: t(`community.feed.${name}.emptyMessage`),
    action: name === 'latest' ? publish : browse,
  };

  return (
    <Screen
      tab
      width="full"
      title={t('common.tabs.community')}
      subtitle={t('community.feed.subtitle')}
      actions={<Button compact variant="filled" {...publish} />}
    >
      <ChipGroup
        onPage
        label={t('common.tabs.community')}
        options={FEEDS.map((value) => ({ value, label: t(`community.feed.${value}.name`) }))}
        value={name}
        onChange={setName}
        style={styles.feeds}
      />
      {name === 'following' && !user ? (
        <SignInPrompt icon="people-outline" message={t('community.feed.signIn')} />
      ) : (
        <Feed key={name} name={name} empty={empty} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  feeds: { paddingHorizontal: GUTTER, paddingTop: space.sm },
  banner: { marginHorizontal: GUTTER, marginTop: space.xs },
});
