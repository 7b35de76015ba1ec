// The one thing that the viewer can do next, as the button at the foot of the screen.
import { useNavigation } from '@react-navigation/native';

import { Button } from '../../../../components/Button.js';
import { TrackingSheet } from '../../../../components/commerce/Tracking.js';
import { useAction } from '../../../../hooks/useAction.js';
import { usePay } from '../../../../hooks/usePay.js';
import { useSheet } from '../../../../hooks/useSheet.js';
import { confirm } from '../../../../stores/dialogStore.js';
import { useWords } from '../../useWords.js';
import { changesTo } from '../useRequest.js';
import { DeliverySheet } from './Delivery.js';
import { PlaceBid } from './PlaceBid.js';
import { SettleDispute } from './SettleDispute.js';

function AddAddress({ request }) {
  const { t } = useWords();
  const sheet = useSheet();
  return (
    <>
      <Button
        variant="filled"
        icon="location-outline"
        label={t('shop.address.add')}
        onPress={sheet.open}
      />
      <DeliverySheet request={request} {...sheet.props} />
    </>
  );
}

function Pay({ request }) {
  const { t, format } = useWords();
  const [pay, busy] = usePay({ kind: 'commission', id: request.id }, changesTo(request).refresh);
  const label = t('payments.payAmount', { amount: format.money(request.deal.priceFen) });
  return <Button variant="filled" icon="logo-alipay" label={label} busy={busy} onPress={pay} />;
}

function StartWork({ request }) {
  const { t } = useWords();
  const [start, busy] = useAction(() => changesTo(request).move('in_progress'));
  return (
    <Button
      variant="filled"
      icon="hammer-outline"
      label={t('commissions.startWork')}
      busy={busy}
      onPress={start}
    />
  );
}

function Ship({ request }) {
  const { t } = useWords();
  const sheet = useSheet();
  return (
    <>
      <Button
        variant="filled"
        icon="cube-outline"
        label={t('commissions.addTracking')}
        onPress={sheet.open}
      />
      <TrackingSheet
        onSubmit={(tracking) => changesTo(request).move('shipped', { tracking })}
        {...sheet.props}
      />
    </>
  );
}

function ConfirmReceipt({ request }) {
  const { t, format, nameOf } = useWords();
  const { maker, priceFen } = request.deal;
  const [complete, busy] = useAction(async () => {
    const isSure = await confirm({
      title: t('commissions.receiptTitle'),
      message: t('commissions.receiptMessage', {
        price: format.money(priceFen),
        maker: nameOf(maker),
      }),
      confirmLabel: t('commissions.receiptConfirm'),
    });
    if (isSure) await changesTo(request).move('completed');
  });
  return (
    <Button
      variant="filled"
      icon="checkmark-done"
      label={t('commissions.confirmReceipt')}
      busy={busy}
      onPress={complete}
    />
  );
}

function SeeEarnings({ request }) {
  const navigation = useNavigation();
  const { t } = useWords();
  const needsAccount = request.deal.transfers.some(
    ({ type, status }) => type === 'payout' && ['needs_account', 'failed'].includes(status),
  );
  return (
    <Button
      variant={needsAccount ? 'filled' : 'outlined'}
      icon="wallet-outline"
      label={t(needsAccount ? 'commissions.getPaid' : 'commissions.seeEarnings')}
      onPress={() => navigation.navigate('Earnings')}
    />
  );
}

function stepFor(request) {
  const { role, status, takesBids } = request;
  const { may } = changesTo(request);
  if (takesBids && role !== 'client') return PlaceBid;
  if (status === 'awarded' && role === 'client') return request.deal.address ? Pay : AddAddress;
  if (may('in_progress')) return StartWork;
  if (may('shipped')) return Ship;
  if (may('completed')) return role === 'operator' ? SettleDispute : ConfirmReceipt;
  return status === 'completed' && role === 'maker' ? SeeEarnings : null;
}

export function renderNextStep(props) {
  const Step = stepFor(props.request);
  return Step && <Step {...props} />;
}
