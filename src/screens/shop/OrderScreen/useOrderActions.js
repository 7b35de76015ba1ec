// The buttons that an order offers in its status, and the questions and sheets behind them.
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { readRefundNote } from '../../../../core/shop/fields.js';
import { actionsFor } from '../../../../core/shop/orders.js';
import { TextsSheet } from '../../../components/commerce/TextsSheet.js';
import { TrackingSheet } from '../../../components/commerce/Tracking.js';
import { useAction } from '../../../hooks/useAction.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { usePay } from '../../../hooks/usePay.js';
import { useSheet } from '../../../hooks/useSheet.js';
import { shopApi } from '../../../services/api/shopApi.js';
import { feelSuccess } from '../../../services/haptics.js';
import { returnToCart } from '../../../stores/cartStore.js';
import { confirm } from '../../../stores/dialogStore.js';

const MAIN_ACTION = {
  buyer: {
    pending_payment: 'pay',
    shipped: 'confirmReceipt',
    delivered: 'buyAgain',
    cancelled: 'buyAgain',
    refunded: 'buyAgain',
  },
  operator: { paid: 'ship' },
};

/** `main` and `others` hold Buttons' props; render `sheets` too. */
export function useOrderActions({ data: order, refetch }, role, payAtOnce) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const amount = useFormat().money(order.totalFen);
  const trackingSheet = useSheet();
  const noteSheet = useSheet();

  const [pay, paying] = usePay({ kind: 'order', id: order.id }, refetch);
  const payOnArrival = useEffectEvent(() => {
    navigation.setParams({ payAtOnce: false });
    pay();
  });
  useEffect(() => {
    if (payAtOnce) payOnArrival();
  }, [payAtOnce]);

  async function send(action, details) {
    await shopApi[action](order.id, details).finally(() => refetch());
    feelSuccess();
  }

  const [sendIfSure, sending] = useAction(async (action, destructive) => {
    const isSure = await confirm({
      title: t(`shop.ask.${action}`, { amount }),
      message: t(`shop.ask.${action}Hint`),
      confirmLabel: t(`shop.actions.${action}`),
      cancelLabel: t('common.notNow'),
      destructive,
    });
    if (isSure) await send(action);
  });

  const [buyAgain] = useAction(() => {
    returnToCart(order.lines);
    navigation.navigate('Cart', undefined, { pop: true });
  });

  const buttons = {
    pay: {
      icon: 'logo-alipay',
      label: t('payments.payAmount', { amount }),
      busy: paying,
      onPress: pay,
    },
    cancel: { icon: 'close', onPress: () => sendIfSure('cancel', true) },
    confirmReceipt: { icon: 'checkmark', onPress: () => sendIfSure('confirmReceipt', false) },
    askRefund: { icon: 'arrow-undo-outline', onPress: noteSheet.open },
    buyAgain: { icon: 'cart-outline', onPress: buyAgain },
    ship: {
      icon: 'mci:truck-outline',
      label: t(order.tracking ? 'shop.actions.changeTracking' : 'shop.actions.ship'),
      onPress: trackingSheet.open,
    },
    refund: { icon: 'arrow-undo-outline', onPress: () => sendIfSure('refund', true) },
    declineRefund: { icon: 'close', onPress: noteSheet.open },
  };
  const buttonFor = (action) => ({
    ...buttons[action],
    label: buttons[action].label ?? t(`shop.actions.${action}`),
    disabled: sending || paying,
  });

  const noteAction = role === 'buyer' ? 'askRefund' : 'declineRefund';
  const sheets = (
    <>
      <TrackingSheet
        tracking={order.tracking}
        onSubmit={(tracking) => send('ship', tracking)}
        {...trackingSheet.props}
      />
      <TextsSheet
        title={t(`shop.actions.${noteAction}`)}
        submitLabel={t('common.send')}
        fields={{ note: { label: t(`shop.ask.${noteAction}`), multiline: true } }}
        readers={{ note: readRefundNote }}
        onSubmit={(details) => send(noteAction, details)}
        {...noteSheet.props}
      />
    </>
  );

  const main = MAIN_ACTION[role][order.status];
  const others = actionsFor(order, role).filter((action) => action !== main);
  return { main: main && buttonFor(main), others: others.map(buttonFor), sheets };
}
