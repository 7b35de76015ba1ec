// What can be done to a whole inventory, from its card or its own screen.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { defaultThreshold, readInventoryName } from '../../../core/stock/fields.js';
import { readThreshold } from '../../../core/stock/quantities.js';
import { useAction } from '../../hooks/useAction.js';
import { askText, confirm } from '../../stores/dialogStore.js';
import { useStockroom } from '../../stores/inventoryStore.js';

/** Asks for a name, and passes the new inventory's id to `onCreated`. */
export function useCreateInventory(onCreated) {
  const { t } = useTranslation();
  const stockroom = useStockroom();
  const [create] = useAction(async () => {
    const name = await askText({
      title: t('inventory.list.create'),
      label: t('inventory.name'),
      hint: t('inventory.nameHint'),
      initialValue: stockroom.list().length ? '' : t('inventory.firstName'),
      confirmLabel: t('inventory.create'),
      read: readInventoryName,
    });
    if (name !== null) onCreated(await stockroom.create(name));
  });
  return create;
}

/** The entries of an inventory's ActionSheet. */
export function useInventoryActions({ id, fields }, { onDelete } = {}) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const stockroom = useStockroom();

  const [rename] = useAction(async () => {
    const name = await askText({
      title: t('common.rename'),
      label: t('inventory.name'),
      initialValue: fields.name,
      confirmLabel: t('common.save'),
      read: readInventoryName,
    });
    if (name !== null) await stockroom.rename(id, name);
  });

  const [setThreshold] = useAction(async () => {
    const threshold = await askText({
      title: t('inventory.threshold.title'),
      message: t('inventory.threshold.forAll'),
      label: t('inventory.threshold.label'),
      hint: t('inventory.threshold.hint'),
      inputMode: 'numeric',
      initialValue: String(defaultThreshold(fields)),
      confirmLabel: t('common.save'),
      read: (typed) => readThreshold(typed, i18n.language),
    });
    if (threshold !== null) await stockroom.setDefaultThreshold(id, threshold);
  });

  const [remove] = useAction(async () => {
    const isSure = await confirm({
      title: t('inventory.deleteTitle', { name: fields.name }),
      message: t('inventory.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!isSure) return;
    onDelete?.();
    await stockroom.remove(id);
  });

  const openLog = () => navigation.navigate('StockLog', { inventoryId: id });
  return [
    { label: t('inventory.log.title'), icon: 'time-outline', onPress: openLog },
    { label: t('inventory.threshold.title'), icon: 'flag-outline', onPress: setThreshold },
    { label: t('common.rename'), icon: 'pencil-outline', onPress: rename },
    { label: t('common.delete'), icon: 'trash-outline', destructive: true, onPress: remove },
  ];
}
