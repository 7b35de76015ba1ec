// Where the piece goes, and its tracking number once it is on its way.
import { useTranslation } from 'react-i18next';

import { AWAITING_SHIPMENT } from '../../../../../core/commissions/states.js';
import { AddressRow, AddressSheet } from '../../../../components/commerce/Address.js';
import { TrackingRow } from '../../../../components/commerce/Tracking.js';
import { ListRow, Section } from '../../../../components/ListRow.js';
import { useDeliveryAddress } from '../../../../hooks/useDeliveryAddress.js';
import { useSheet } from '../../../../hooks/useSheet.js';
import { changesTo } from '../useRequest.js';

function EditableAddress({ request }) {
  const [remembered, remember] = useDeliveryAddress();
  const sheet = useSheet();
  const { address } = request.deal;
  async function save(typed) {
    await changesTo(request).setAddress(typed);
    remember(typed);
  }
  return (
    <>
      <AddressRow address={address} onEdit={sheet.open} />
      <AddressSheet address={address ?? remembered} onSubmit={save} {...sheet.props} />
    </>
  );
}

export function Delivery({ request }) {
  const { t } = useTranslation();
  const { address, tracking } = request.deal;
  const isAwaited = AWAITING_SHIPMENT.includes(request.status);
  if (!isAwaited && !address && !tracking) return null;
  const isEditable = isAwaited && request.role === 'client';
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
