// The disputes that wait for an operator. Each is settled on its own request's screen.
import { useTranslation } from 'react-i18next';

import { PagedList } from '../../components/PagedList.js';
import { Screen } from '../../components/Screen.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus.js';
import { RequestCard } from '../orders/components/RequestCard.js';
import { Statement } from '../orders/components/Statement.js';
import { DISPUTES } from './sections/commissions.js';

export function DisputesScreen() {
  const { t } = useTranslation();
  const query = usePagedQuery(DISPUTES);
  useRefreshOnFocus(query.refetch);
  return (
    <Screen title={t('commissions.dispute.list')}>
      <PagedList
        query={query}
        renderItem={({ item }) => (
          <RequestCard showStatus request={item}>
            <Statement event={item.dispute} numberOfLines={3} />
          </RequestCard>
        )}
        empty={{
          icon: 'happy-outline',
          title: t('commissions.dispute.none'),
          message: t('commissions.dispute.noneHint'),
        }}
      />
    </Screen>
  );
}
