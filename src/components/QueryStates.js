// The loading, failed, offline and refreshing looks of a server query.
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, RefreshControl, StyleSheet } from 'react-native';

import { useAction } from '../hooks/useAction.js';
import { isOffline } from '../services/api/client.js';
import { space, useTheme } from '../theme/index.js';
import { OfflineBanner } from './Banner.js';
import { Button } from './Button.js';
import { ErrorState, LoadingState } from './States.js';

/** Stands in for a query that has no data yet. */
export function QueryPlaceholder({ query }) {
  if (!query.error || query.isFetching) return <LoadingState />;
  return <ErrorState error={query.error} onRetry={query.refetch} />;
}

export function QueryOfflineBanner({ query, style }) {
  if (query.data === undefined) return null;
  return <OfflineBanner unreachable={isOffline(query.error)} style={style} />;
}

/** For a `refreshControl` prop. It spins only for the user's own pull. */
export function PullToRefresh({ query, ...props }) {
  const theme = useTheme();
  const [refresh, refreshing] = useAction(
    query.reloadFirstPage ?? (() => query.refetch({ throwOnError: true })),
  );
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={theme.muted}
      colors={[theme.text]}
      progressBackgroundColor={theme.card}
      {...props}
    />
  );
}

export function NextPageFooter({ query }) {
  const theme = useTheme();
  const { t } = useTranslation();
  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        color={theme.muted}
        aria-label={t('common.loading')}
        style={styles.footer}
      />
    );
  }
  if (!query.isFetchNextPageError) return null;
  return (
    <Button variant="plain" icon="refresh" label={t('common.retry')} onPress={query.loadMore} />
  );
}

const styles = StyleSheet.create({ footer: { padding: space.lg } });
