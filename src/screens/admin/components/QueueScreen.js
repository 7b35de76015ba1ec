// One of the operator's lists, named by `queue`.
import { useTranslation } from 'react-i18next';

import { PagedList } from '../../../components/PagedList.js';
import { Screen } from '../../../components/Screen.js';
import { usePagedQuery } from '../../../hooks/usePagedQuery.js';
import { operatorQuery } from '../../../services/community/queries.js';

export function QueueScreen({ queue, emptyIcon = 'checkmark-done-outline', ...list }) {
  const { t } = useTranslation();
  const query = usePagedQuery(operatorQuery(queue));
  const empty = {
    icon: emptyIcon,
    title: t(`admin.${queue}.emptyTitle`),
    message: t(`admin.${queue}.emptyMessage`),
  };
  return (
    <Screen title={t(`admin.${queue}.title`)}>
      <PagedList query={query} empty={empty} {...list} />
    </Screen>
  );
}
