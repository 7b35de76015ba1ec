// Stands in for a work or a profile that is loading, out of reach or gone.
import { useTranslation } from 'react-i18next';

import { QueryPlaceholder } from '../../../components/QueryStates.js';
import { Screen } from '../../../components/Screen.js';
import { EmptyState } from '../../../components/States.js';

export function MissingScreen({ query, title }) {
  const { t } = useTranslation();
  return (
    <Screen title={title}>
      {query.data === null ? (
        <EmptyState
          icon="eye-off-outline"
          title={t('community.gone.title')}
          message={t('community.gone.message')}
        />
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </Screen>
  );
}
