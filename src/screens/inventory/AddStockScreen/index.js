// Adds one color, many, a whole palette or a retail kit in one step.
import { useTranslation } from 'react-i18next';
import { PaletteField } from '../../../components/beads/PalettePickerSheet.js';
import { Button } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { Screen } from '../../../components/Screen.js';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard.js';
import { useStockSettings } from '../../../stores/stockSettingsStore.js';
import { AmountField } from '../components/AmountField.js';
import { useAddStock } from '../useAddStock.js';
import { withInventory } from '../withInventory.js';
import { ColorsStep } from './components/ColorsStep.js';
import { useAddStockForm } from './useAddStockForm.js';

export const AddStockScreen = withInventory(function AddStock({
  inventory,
  navigation,
  paletteId,
  indexes,
}) {
  const { t } = useTranslation();
  const addStock = useAddStock(inventory.id);
  const { form, palette, beads, choosePalette } = useAddStockForm({ paletteId, indexes });
  const hasPicked = form.values.indexes.length > 0 && form.values.indexes !== indexes;
  const release = useLeaveGuard(form.values.amount !== '' || hasPicked);

  const submit = form.submit(async ({ amount }) => {
    await addStock(
      beads.map((bead) => bead.key),
      amount,
    );
    useStockSettings.setState({ paletteId: palette.id });
    release();
    navigation.goBack();
  });

  return (
    <Screen
      scroll
      width="form"
      title={t('inventory.add.title')}
      subtitle={inventory.fields.name}
      footer={
        <Button
          variant="filled"
          icon="checkmark"
          label={t('inventory.add.submit')}
          busy={form.busy}
          onPress={submit}
        />
      }
    >
      <Card form>
        <PaletteField
          label={`1. ${t('inventory.add.beads')}`}
          value={palette.id}
          onChange={choosePalette}
        />
        <ColorsStep form={form} palette={palette} beads={beads} />
        <AmountField
          form={form}
          palette={palette}
          label={`3. ${t(beads.length > 1 ? 'inventory.add.amountEach' : 'inventory.amount')}`}
        />
      </Card>
    </Screen>
  );
});
