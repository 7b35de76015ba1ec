// A maker's money: held, earned, the account that it goes to, and each payout.
import { useQuery } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../../components/Badge.js';
import { Banner } from '../../../components/Banner.js';
import { Card } from '../../../components/Card.js';
import { Price } from '../../../components/commerce/Price.js';
import { SectionTitle } from '../../../components/ListRow.js';
import { PagedList } from '../../../components/PagedList.js';
import { PullToRefresh, QueryPlaceholder } from '../../../components/QueryStates.js';
import { Fill, Row } from '../../../components/Row.js';
import { Screen } from '../../../components/Screen.js';
import { Text } from '../../../components/Text.js';
import { usePagedQuery } from '../../../hooks/usePagedQuery.js';
import { commissionsApi } from '../../../services/api/commissionsApi.js';
import { GUTTER, space } from '../../../theme/index.js';
import { useWords } from '../useWords.js';
import { PayoutAccount } from './components/PayoutAccount.js';

const TONES = { needs_account: 'warning', pending: 'info', sent: 'success', failed: 'danger' };
const WATCH_MS = 3000;

function Total({ label, hint, fen }) {
  const { format } = useWords();
  return (
    <Card style={styles.total}>
      <Text variant="label">{label}</Text>
      <Text variant="title">{format.money(fen)}</Text>
      <Text variant="note" tone="muted">
        {hint}
      </Text>
    </Card>
  );
}

function Payout({ payout, onPress }) {
  const { t, format, titleOf } = useWords();
  return (
    <Card onPress={onPress} style={styles.payout}>
      <Row>
        <Fill>
          <Text variant="strong" numberOfLines={2}>
            {titleOf(payout)}
          </Text>
        </Fill>
        <Price fen={payout.amountFen} />
      </Row>
      <Row spread wrap>
        <Text variant="note" tone="muted">
          {format.date(payout.createdAt)}
        </Text>
        <Badge tone={TONES[payout.status]} label={t(`commissions.payout.${payout.status}`)} />
      </Row>
    </Card>
  );
}

export function EarningsScreen({ navigation }) {
  const { t } = useWords();
  const earnings = useQuery({
    queryKey: ['commissions', 'earnings'],
    queryFn: commissionsApi.earnings,
  });
  const payouts = usePagedQuery({
    queryKey: ['commissions', 'payouts'],
    fetchPage: commissionsApi.payouts,
    refetchInterval: ({ state }) =>
      state.data?.pages[0].items.some(({ status }) => status === 'pending') && WATCH_MS,
  });
  const refresh = () => Promise.all([earnings.refetch(), payouts.refetch()]);
  const has = (status) => payouts.items.some((payout) => payout.status === status);

  const header = earnings.data && (
    <>
      <Row wrap gap={GUTTER} style={styles.totals}>
        <Total
          label={t('commissions.earnings.earned')}
          hint={t('commissions.earnings.earnedHint')}
          fen={earnings.data.earnedFen}
        />
        <Total
          label={t('commissions.earnings.held')}
          hint={t('commissions.earnings.heldHint')}
          fen={earnings.data.heldFen}
        />
      </Row>
      {has('needs_account') && (
        <Banner tone="warning" message={t('commissions.earnings.needsAccount')} />
      )}
      {has('failed') && <Banner tone="danger" message={t('commissions.earnings.failed')} />}
      <PayoutAccount account={earnings.data.account} onSaved={refresh} />
      <View style={styles.listTitle}>
        <SectionTitle>{t('commissions.earnings.payouts')}</SectionTitle>
      </View>
    </>
  );

  return (
    <Screen width="form" title={t('account.earnings')}>
      {header ? (
        <PagedList
          query={payouts}
          header={header}
          refreshControl={<PullToRefresh query={{ refetch: refresh }} />}
          renderItem={({ item }) => (
            <Payout
              payout={item}
              onPress={() => navigation.navigate('RequestDetail', { requestId: item.requestId })}
            />
          )}
          empty={{
            icon: 'wallet-outline',
            title: t('commissions.earnings.empty'),
            message: t('commissions.earnings.emptyHint'),
          }}
        />
      ) : (
        <QueryPlaceholder query={earnings} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  totals: { alignItems: 'stretch' },
  total: { flexGrow: 1, flexBasis: 170, gap: space.xs },
  listTitle: { marginBottom: -GUTTER },
  payout: { gap: space.xs },
});
