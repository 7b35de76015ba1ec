// The Design tab: the user's patterns, and the four ways to start one.
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { foldText } from '../../../../core/text/foldText.js';
import { Banner } from '../../../components/Banner.js';
import { useWarmCanvas } from '../../../components/BeadCanvas/useWarmCanvas.js';
import { SearchField } from '../../../components/Field.js';
import { IconButton } from '../../../components/IconButton.js';
import { Logo } from '../../../components/Logo.js';
import { MasonryGrid } from '../../../components/MasonryGrid.js';
import { PullToRefresh } from '../../../components/QueryStates.js';
import { Screen } from '../../../components/Screen.js';
import { EmptyState } from '../../../components/States.js';
import { SyncBanner } from '../../../components/SyncBanner.js';
import { useSheet } from '../../../hooks/useSheet.js';
import { flushPatterns, hasConflict, usePatterns } from '../../../stores/patternStore.js';
import { useUser } from '../../../stores/sessionStore.js';
import { syncNow } from '../../../stores/syncStore.js';
import { PatternCard } from './components/PatternCard.js';
import { PatternMenu } from './components/PatternMenu.js';
import { StartButtons } from './components/StartButtons.js';
import { useShownPatterns } from './useShownPatterns.js';

export function PatternListScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useUser();
  const patterns = useShownPatterns();
  const saveFailed = usePatterns((state) => state.saveFailed);
  const [query, setQuery] = useState(null);
  const [chosen, setChosen] = useState(null);
  const menu = useSheet();
  const isSearching = query !== null;
  useWarmCanvas();

  const matches = useMemo(() => {
    const words = foldText(query ?? '');
    return words ? patterns.filter((pattern) => foldText(pattern.title).includes(words)) : patterns;
  }, [patterns, query]);

  function openMenu(pattern) {
    setChosen(pattern);
    menu.open();
  }

  const searchButton = (patterns.length > 0 || isSearching) && (
    <IconButton
      icon={isSearching ? 'close' : 'search-outline'}
      label={t(isSearching ? 'patterns.endSearch' : 'common.search')}
      onPress={() => setQuery(isSearching ? null : '')}
    />
  );
  const header = (
    <>
      {saveFailed && (
        <Banner
          tone="danger"
          message={t('patterns.saveFailed')}
          action={{ label: t('common.retry'), onPress: flushPatterns }}
        />
      )}
      <SyncBanner />
      {isSearching ? (
        <SearchField
          autoFocus
          placeholder={t('patterns.search')}
          value={query}
          onChangeText={setQuery}
        />
      ) : (
        <StartButtons />
      )}
    </>
  );
  const empty = isSearching ? (
    <EmptyState
      icon="search-outline"
      title={t('common.noMatches')}
      message={t('common.noMatchesHint')}
    />
  ) : (
    <EmptyState
      art={<Logo size={112} />}
      title={t('patterns.emptyTitle')}
      message={t('patterns.emptyMessage')}
    />
  );

  return (
    <Screen
      tab
      width="full"
      title={t('common.tabs.design')}
      subtitle={t('patterns.count', { count: patterns.length })}
      actions={searchButton}
    >
      <MasonryGrid
        data={matches}
        header={header}
        refreshControl={user ? <PullToRefresh query={{ refetch: syncNow }} /> : undefined}
        ListEmptyComponent={empty}
        renderItem={({ item }) => (
          <PatternCard
            pattern={item}
            onOpen={() =>
              navigation.navigate(hasConflict(item.id) ? 'Conflict' : 'Editor', {
                patternId: item.id,
              })
            }
            onMenu={() => openMenu(item)}
          />
        )}
      />
      {chosen && <PatternMenu pattern={chosen} {...menu.props} />}
    </Screen>
  );
}
