// Corrects a bead's count by hand, with the reason that the log will show.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { readAdjustment } from '../../../../../core/stock/quantities.js';
import { readNote } from '../../../../../core/stock/readEntry.js';
import { ChipGroup } from '../../../../components/Chip.js';
import { Field } from '../../../../components/Field.js';
import { useForm } from '../../../../hooks/useForm.js';
import { useStockWords } from '../../../../hooks/useStockWords.js';
import { feelSuccess } from '../../../../services/haptics.js';
import { useStockroom } from '../../../../stores/inventoryStore.js';
import { useStockSettings } from '../../../../stores/stockSettingsStore.js';
import { AmountField } from '../../components/AmountField.js';
import { FormSheet } from './FormSheet.js';

const REASONS_BY_MODE = { recount: ['counted', 'mistake'], takeOut: ['used', 'lost', 'gaveAway'] };

export function AdjustSheet({ inventoryId, row: { bead, count }, onHidden }) {
  const { t, i18n } = useTranslation();
  const words = useStockWords();
  const stockroom = useStockroom();
  const { palette } = bead;
  const form = useForm(
    { mode: 'recount', amount: '', unit: useStockSettings((settings) => settings.unit), note: '' },
    {
      amount: (typed, { mode, unit }) =>
        readAdjustment(typed, { mode, onHand: count, unit, palette, language: i18n.language }),
      note: readNote,
    },
  );
  const { mode, amount, note } = form.values;
  const reasons = REASONS_BY_MODE[mode].map((reason) => t(`inventory.adjust.reasons.${reason}`));

  async function save(clean) {
    await stockroom.adjust(inventoryId, { bead: bead.key, ...clean.amount }, clean.note);
    feelSuccess();
  }

  return (
    <FormSheet
      title={t('inventory.adjust.title')}
      subtitle={[words.bead(bead), ...words.amount(count, palette)].join(' · ')}
      form={form}
      hasInput={Boolean(amount || note)}
      submitLabel={t('common.save')}
      onSubmit={save}
      onHidden={onHidden}
    >
      <ChipGroup
        label={t('inventory.adjust.title')}
        options={Object.keys(REASONS_BY_MODE).map((value) => ({
          value,
          label: t(`inventory.adjust.${value}`),
        }))}
        value={mode}
        onChange={(chosen) => form.set('mode', chosen)}
      />
      <AmountField form={form} palette={palette} label={t('inventory.amount')} />
      <View>
        <Field label={t('inventory.adjust.reason')} enterKeyHint="done" {...form.field('note')} />
        <ChipGroup
          label={t('inventory.adjust.suggestions')}
          options={reasons.map((reason) => ({ value: reason, label: reason }))}
          value={note}
          onChange={(reason) => form.set('note', reason)}
        />
      </View>
    </FormSheet>
  );
}
