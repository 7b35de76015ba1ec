// The ledger's balances, and the payouts and refunds that need the operator.
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner.js';
import { Button } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { Price } from '../../../components/commerce/Price.js';
import { SectionTitle } from '../../../components/ListRow.js';
import { PagedList } from '../../../components/PagedList.js';
import { Fill, Row } from '../../../components/Row.js';
import { Screen } from '../../../components/Screen.js';
import { Text } from '../../../components/Text.js';
import { useAction } from '../../../hooks/useAction.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { usePagedQuery } from '../../../hooks/usePagedQuery.js';
import { paymentsApi } from '../../../services/api/paymentsApi.js';
import { confirm } from '../../../stores/dialogStore.js';
import { showToast } from '../../../stores/toastStore.js';
import { balancesQuery, failedTransfersQuery } from '../shopQueries.js';

function kindOfFailure(code) {
  if (code === 'NO_ANSWER') return 'silence';
  if (code.startsWith('PAYEE_')) return 'payee';
  return code.endsWith('BALANCE_NOT_ENOUGH') ? 'balance' : 'other';
}

function Balances({ balances: { alipayFen, ...parts } }) {
  const { t } = useTranslation();
  return (
    <Card>
      <View>
        <Price fen={alipayFen} variant="title" tone="text" />
        <Text variant="note" tone="muted">
          {t('payments.admin.alipayFen')}
        </Text>
      </View>
      {Object.entries(parts).map(([name, fen]) => (
        <Row key={name}>
          <Fill>
            <Text variant="subtitle">{t(`payments.admin.${name}`)}</Text>
          </Fill>
          <Price fen={fen} tone="text" />
        </Row>
      ))}
    </Card>
  );
}

function FailedTransfer({ transfer, onChanged }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, type, recipient, payee, amountFen, failure, alipayNumber, createdAt } = transfer;
  const [retry, busy] = useAction(async () => {
    await paymentsApi.retryTransfer(id);
    showToast(t('payments.admin.retrying'));
    await onChanged();
  });
  const name = recipient.deleted ? t('account.deletedPerson') : recipient.displayName;
  const [settle] = useAction(async () => {
    const isSure = await confirm({
      title: t('payments.admin.settleTitle', { name, amount: format.money(amountFen) }),
      message: t('payments.admin.settleHint'),
      confirmLabel: t('payments.admin.settle'),
    });
    if (isSure) await paymentsApi.settleTransfer(id).finally(onChanged);
  });
  const facts = [
    payee ? `${payee.name} · ${payee.login}` : t('shop.order.paymentId', { number: alipayNumber }),
    `${format.dateTime(createdAt)} · ${failure}`,
  ];
  return (
    <Card>
      <Row>
        <Fill>
          <Text variant="strong">{t(`payments.admin.${type}`, { name })}</Text>
        </Fill>
        <Price fen={amountFen} />
      </Row>
      <Banner tone="danger" message={t(`payments.failure.${kindOfFailure(failure)}`)} />
      <Text selectable variant="note" tone="muted">
        {facts.join('\n')}
      </Text>
      <Button compact icon="refresh" label={t('common.retry')} busy={busy} onPress={retry} />
      {transfer.status === 'failed' && (
        <Button compact variant="plain" label={t('payments.admin.settle')} onPress={settle} />
      )}
    </Card>
  );
}

// A retry's outcome comes from a job a moment later.
const WATCHED = { refetchInterval: 10_000 };

export function MoneyScreen() {
  const { t } = useTranslation();
  const balances = useQuery({ ...balancesQuery, ...WATCHED });
  const failures = usePagedQuery({ ...failedTransfersQuery, ...WATCHED });
  const refresh = () => Promise.all([balances.refetch(), failures.refetch()]);
  const header = balances.data && (
    <>
      <Balances balances={balances.data} />
      <SectionTitle>{t('payments.admin.failures')}</SectionTitle>
    </>
  );
  return (
    <Screen width="form" title={t('payments.admin.title')}>
      <PagedList
        query={failures}
        header={header}
        empty={{
          icon: 'checkmark-done-outline',
          title: t('payments.admin.noFailures'),
          message: t('payments.admin.noFailuresHint'),
        }}
        renderItem={({ item }) => <FailedTransfer transfer={item} onChanged={refresh} />}
      />
    </Screen>
  );
}
