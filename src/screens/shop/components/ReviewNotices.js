// Says that a cart could not be checked against the shop, or that the check found changes.
import { useTranslation } from 'react-i18next';
import { Banner, OfflineBanner } from '../../../components/Banner.js';
import { isOffline } from '../../../services/api/client.js';

export function ReviewNotices({ query, reviews }) {
  const { t } = useTranslation();
  return (
    <>
      <OfflineBanner unreachable={isOffline(query.error)} />
      {reviews.some(({ changes }) => changes.length > 0) && (
        <Banner tone="warning" message={t('shop.cart.changed')} />
      )}
    </>
  );
}
