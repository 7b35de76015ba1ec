// Where the piece goes, and its tracking number once it is on its way.
import { useTranslation } from 'react-i18next';

import { AWAITING_SHIPMENT } from '../../../../../core/commissions/states.js';
import { AddressRow, AddressSheet } from '../../../../components/commerce/Address.js';
import { TrackingRow } from '../../../../components/commerce/Tracking.js';
import { ListRow, Section } from '../../../../components/ListRow.js';
import { useDeliveryAddress } from '../../../../hooks/useDeliveryAddress.js';
import { useSheet } from '../../../../hooks/useSheet.js';
import { changesTo } from '../useRequest.js';

export function DeliverySheet({ request, ...sheet }) {
  const [remembered, remember] = useDeliveryAddress();
  async function save(typed) {
    await changesTo(request).setAddress(typed);
    remember(typed);
  }
  return <AddressSheet address={request.deal.address ?? remembered} onSubmit={save} {...sheet} />;
}

function EditableAddress({ request }) {
  const sheet = useSheet();
  return (
    <>
      <AddressRow address={request.deal.address} onEdit={sheet.open} />
      <DeliverySheet request={request} {...sheet.props} />
    </>
  );
}

export function Delivery({ request }) {
  const { t } = useTranslation();
  const { address, tracking } = request.deal;
  const isAwaited = AWAITING_SHIPMENT.includes(request.status);
  if (!isAwaited && !address && !tracking) return null;
  const isEditable = isAwaited && request.role === 'client';
  // Until it is paid for, the button at the foot asks for the address.
  if (isEditable && !address && request.status === 'awarded') return null;
  return (
    <Section title={t('commissions.delivery')}>
      {tracking && <TrackingRow tracking={tracking} />}
      {isEditable && <EditableAddress request={request} />}
      {!isEditable && address && <AddressRow address={address} />}
      {!isEditable && !address && isAwaited && (
        <ListRow
          icon="location-outline"
          title={t('commissions.noAddress')}
          subtitle={t('commissions.noAddressHint')}
        />
      )}
    </Section>
  );
}
