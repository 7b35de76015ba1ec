// Lifts a block.
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button.js';
import { useAction } from '../../../hooks/useAction.js';
import { setBlocked } from '../../../services/community/actions.js';

export function UnblockButton({ person, compact }) {
  const { t } = useTranslation();
  const [unblock, busy] = useAction(() => setBlocked(person.id, false));
  return (
    <Button compact={compact} label={t('community.block.undo')} busy={busy} onPress={unblock} />
  );
}
