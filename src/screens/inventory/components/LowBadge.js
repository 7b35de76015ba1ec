// The flag on a row that is low or used up.
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge.js';

export function LowBadge({ row: { count, isLow } }) {
  const { t } = useTranslation();
  if (!isLow) return null;
  return count ? (
    <Badge tone="warning" label={t('inventory.low')} />
  ) : (
    <Badge tone="danger" label={t('inventory.out')} />
  );
}
