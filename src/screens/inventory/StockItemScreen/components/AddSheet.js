// Adds more of a bead that the inventory already lists.
import { useTranslation } from 'react-i18next';
import { readAmount } from '../../../../../core/stock/quantities.js';
import { useForm } from '../../../../hooks/useForm.js';
import { useStockWords } from '../../../../hooks/useStockWords.js';
import { useStockSettings } from '../../../../stores/stockSettingsStore.js';
import { AmountField } from '../../components/AmountField.js';
import { useAddStock } from '../../useAddStock.js';
import { FormSheet } from './FormSheet.js';

export function AddSheet({ inventoryId, row: { bead }, onHidden }) {
  const { t, i18n } = useTranslation();
  const words = useStockWords();
  const addStock = useAddStock(inventoryId);
  const { palette } = bead;
  const form = useForm(
    { amount: '', unit: useStockSettings((settings) => settings.unit) },
    { amount: (typed, { unit }) => readAmount(typed, { unit, palette, language: i18n.language }) },
  );
  return (
    <FormSheet
      title={t('inventory.add.title')}
      subtitle={words.bead(bead)}
      form={form}
      hasInput={form.values.amount !== ''}
      submitLabel={t('inventory.add.submit')}
      onSubmit={({ amount }) => addStock([bead.key], amount)}
      onHidden={onHidden}
    >
      <AmountField autoFocus form={form} palette={palette} label={t('inventory.amount')} />
    </FormSheet>
  );
}
