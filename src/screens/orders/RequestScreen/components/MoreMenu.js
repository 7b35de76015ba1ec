// The rarer things to do with a request: correct, dispute, withdraw, cancel or report.
import { useTranslation } from 'react-i18next';

import { readReason } from '../../../../../core/commissions/fields.js';
import { isParty } from '../../../../../core/commissions/states.js';
import { TextsSheet } from '../../../../components/commerce/TextsSheet.js';
import { TrackingSheet } from '../../../../components/commerce/Tracking.js';
import { IconButton } from '../../../../components/IconButton.js';
import { ActionSheet } from '../../../../components/overlays/ActionSheet.js';
import { useAction } from '../../../../hooks/useAction.js';
import { useSafetyActions } from '../../../../hooks/useSafetyActions.js';
import { useSheet } from '../../../../hooks/useSheet.js';
import { confirm } from '../../../../stores/dialogStore.js';
import { useUser } from '../../../../stores/sessionStore.js';
import { changesTo, ownBidOn } from '../useRequest.js';

export function MoreMenu({ request }) {
  const { t } = useTranslation();
  const { reportAction } = useSafetyActions();
  const menu = useSheet();
  const tracking = useSheet();
  const dispute = useSheet();
  const ownBid = ownBidOn(request, useUser());
  const { may, move, withdraw, setTracking } = changesTo(request);
  const { role, status, deal } = request;

  const [confirmThen] = useAction(async (title, message, change) => {
    const question = { title, message, confirmLabel: title, cancelLabel: t('commissions.keep') };
    if (await confirm({ ...question, destructive: true })) await change();
  });
  const ending = (label, message, change) => ({
    label,
    icon: 'close-circle-outline',
    destructive: true,
    onPress: () => confirmThen(label, message, change),
  });

  const actions = [
    role === 'maker' &&
      status === 'shipped' && {
        label: t('commissions.correctTracking'),
        icon: 'create-outline',
        onPress: tracking.open,
      },
    may('disputed') && {
      label: t('commissions.dispute.open'),
      icon: 'alert-circle-outline',
      destructive: true,
      onPress: dispute.open,
    },
    role !== 'client' &&
      status === 'open' &&
      !request.hidden &&
      reportAction('request', request.id),
    ownBid?.state === 'waiting' &&
      ending(t('commissions.bid.withdraw'), t('commissions.bid.withdrawMessage'), () =>
        withdraw(ownBid),
      ),
    isParty(role) &&
      may('cancelled') &&
      ending(t('commissions.cancel'), t('commissions.cancelMessage'), () => move('cancelled')),
  ];

  return (
    <>
      {actions.some(Boolean) && (
        <IconButton icon="ellipsis-horizontal" label={t('common.more')} onPress={menu.open} />
      )}
      <ActionSheet title={request.title} actions={actions} {...menu.props} />
      <TrackingSheet tracking={deal?.tracking} onSubmit={setTracking} {...tracking.props} />
      <TextsSheet
        title={t('commissions.dispute.open')}
        submitLabel={t('commissions.dispute.submit')}
        fields={{
          note: {
            label: t('commissions.dispute.reason'),
            hint: t('commissions.dispute.hint'),
            multiline: true,
          },
        }}
        readers={{ note: readReason }}
        onSubmit={(reason) => move('disputed', reason)}
        {...dispute.props}
      />
    </>
  );
}
