// Taking back an addition or a deduction: at once from its toast, or later after a question.
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction.js';
import { feelSuccess } from '../../services/haptics.js';
import { confirm } from '../../stores/dialogStore.js';
import { useStockroom } from '../../stores/inventoryStore.js';
import { showToast } from '../../stores/toastStore.js';

export function useTakeBack() {
  const { t } = useTranslation();
  const stockroom = useStockroom();
  const label = t('inventory.takeBack.action');
  const [takeBack] = useAction(async (inventoryId, entryId) => {
    await stockroom.undo(inventoryId, entryId);
    showToast(t('inventory.takeBack.done'));
  });

  return {
    announce(message, inventoryId, entryId) {
      feelSuccess();
      showToast(message, { action: { label, onPress: () => takeBack(inventoryId, entryId) } });
    },
    async ask(inventoryId, { id, reason }) {
      const question = {
        title: t('inventory.takeBack.title'),
        message: t(`inventory.takeBack.${reason}`),
      };
      if (await confirm({ ...question, confirmLabel: label })) await takeBack(inventoryId, id);
    },
  };
}
