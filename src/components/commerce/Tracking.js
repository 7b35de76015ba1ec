// A parcel's `{ carrier, number }`: as a list row, and the sheet in which the sender types it.
import { useTranslation } from 'react-i18next';
import { TRACKING_FIELDS } from '../../../core/shop/fields.js';
import { ListRow } from '../ListRow.js';
import { CopyButton } from './CopyButton.js';
import { TextsSheet } from './TextsSheet.js';

export function TrackingRow({ tracking: { carrier, number } }) {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="cube-outline"
      title={number}
      subtitle={carrier || t('shop.tracking.number')}
      right={<CopyButton text={number} label={t('shop.tracking.copy')} />}
    />
  );
}

export function TrackingSheet({ tracking, ...sheet }) {
  const { t } = useTranslation();
  const fields = {
    number: { label: t('shop.tracking.number'), autoCapitalize: 'characters', autoCorrect: false },
    carrier: { label: t('shop.tracking.carrier'), autoCapitalize: 'words' },
  };
  return (
    <TextsSheet
      title={t('shop.tracking.title')}
      submitLabel={t(tracking ? 'common.save' : 'shop.tracking.markShipped')}
      fields={fields}
      readers={TRACKING_FIELDS}
      initial={tracking}
      {...sheet}
    />
  );
}
