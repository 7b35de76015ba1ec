// A menu's Delete entry, which asks first.
import { useTranslation } from 'react-i18next';

import { useAction } from '../../../hooks/useAction.js';
import { confirm } from '../../../stores/dialogStore.js';

export function useDeleteAction(question, remove) {
  const label = useTranslation().t('common.delete');
  const [onPress] = useAction(async () => {
    if (await confirm({ ...question, confirmLabel: label, destructive: true })) await remove();
  });
  return { label, icon: 'trash-outline', destructive: true, onPress };
}
