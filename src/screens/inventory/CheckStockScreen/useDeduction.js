// Deducting a pattern's beads, and the deduction that already stands for it, if any.
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/useAction.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { feelSuccess } from '../../../services/haptics.js';
import { confirm } from '../../../stores/dialogStore.js';
import { useInventoryStore } from '../../../stores/inventoryStore.js';
import { showError, showToast } from '../../../stores/toastStore.js';

export function useDeduction(pattern, inventory, result) {
  const { t } = useTranslation();
  const format = useFormat();
  const { stockroom, inventories } = useInventoryStore();
  const [standing, setStanding] = useState();

  useEffect(() => {
    let isCurrent = true;
    stockroom.findDeduction(pattern.id).then((found) => isCurrent && setStanding(found), showError);
    return () => {
      isCurrent = false;
    };
  }, [inventories, pattern.id, stockroom]);

  const describe = (deduction) =>
    t('inventory.check.standing', {
      name: deduction.inventory.fields.name,
      when: format.dateTime(deduction.entry.at),
    });

  const [deduct, busy] = useAction(async () => {
    const earlier = await stockroom.findDeduction(pattern.id);
    const count = result.needed - result.shortfall;
    const poor = result.rows.filter((row) => row.isPoor).length;
    const sentences = [
      earlier && describe(earlier),
      t('inventory.check.willTake', { count, name: inventory.fields.name }),
      result.shortfall > 0 && t('inventory.check.willLog'),
      poor > 0 && t('inventory.check.poorMatches', { count: poor }),
    ];
    const isSure = await confirm({
      title: t(earlier ? 'inventory.check.againTitle' : 'inventory.check.confirmTitle'),
      message: sentences.filter(Boolean).join('\n\n'),
      confirmLabel: t(earlier ? 'inventory.check.deductAgain' : 'inventory.check.deduct'),
    });
    if (!isSure) return;
    await stockroom.deduct(inventory.id, result.lines, pattern);
    feelSuccess();
    showToast(t('inventory.check.done', { count }));
  });

  return { deduct, busy, standing: standing && { ...standing, description: describe(standing) } };
}
