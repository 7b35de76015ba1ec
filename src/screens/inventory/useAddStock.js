// Adds the same amount of one or many beads, and says so with a way to take it back.
import { useTranslation } from 'react-i18next';
import { useStockroom } from '../../stores/inventoryStore.js';
import { useTakeBack } from './useTakeBack.js';

export function useAddStock(inventoryId) {
  const { t } = useTranslation();
  const stockroom = useStockroom();
  const takeBack = useTakeBack();
  return async (beadKeys, amount) => {
    const lines = beadKeys.map((bead) => ({ bead, delta: amount }));
    const entryId = await stockroom.add(inventoryId, lines);
    takeBack.announce(
      t('inventory.add.done', { count: amount * lines.length }),
      inventoryId,
      entryId,
    );
  };
}
