// Where a request stands, or the viewer's bid on it while that has not won.
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/Badge.js';

const TONES = {
  open: 'info',
  waiting: 'info',
  awarded: 'warning',
  paid: 'info',
  in_progress: 'info',
  shipped: 'info',
  completed: 'success',
  disputed: 'danger',
};

export function StatusBadge({ status, bidState = 'won' }) {
  const { t } = useTranslation();
  const shown = bidState === 'won' ? status : bidState;
  return <Badge tone={TONES[shown]} label={t(`commissions.status.${shown}`)} />;
}
