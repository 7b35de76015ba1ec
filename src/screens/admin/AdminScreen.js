// The operator's desk. Each row is `{ title, hint, icon, route }`, the first two translation keys,
// and may give `waiting`, the options of a paged query whose items are counted beside it.
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge.js';
import { OfflineBanner } from '../../components/Banner.js';
import { Icon } from '../../components/Icon.js';
import { ListRow, Section } from '../../components/ListRow.js';
import { Row } from '../../components/Row.js';
import { Screen } from '../../components/Screen.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { commissionsSections } from './sections/commissions.js';
import { communitySections } from './sections/community.js';
import { shopSections } from './sections/shop.js';

const GROUPS = {
  'common.tabs.community': communitySections,
  'common.tabs.orders': commissionsSections,
  'common.tabs.shop': shopSections,
};

function Waiting({ source }) {
  const { items, hasNextPage } = usePagedQuery(source);
  return (
    <Row>
      {items.length > 0 && (
        <Badge tone="warning" label={`${items.length}${hasNextPage ? '+' : ''}`} />
      )}
      <Icon name="chevron-forward" size={18} tone="muted" />
    </Row>
  );
}

export function AdminScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen scroll title={t('admin.title')}>
      <OfflineBanner />
      {Object.entries(GROUPS).map(([group, rows]) => (
        <Section key={group} title={t(group)}>
          {rows.map(({ title, hint, icon, route, waiting }) => (
            <ListRow
              key={route}
              icon={icon}
              title={t(title)}
              subtitle={t(hint)}
              right={waiting && <Waiting source={waiting} />}
              onPress={() => navigation.navigate(route)}
            />
          ))}
        </Section>
      ))}
    </Screen>
  );
}
