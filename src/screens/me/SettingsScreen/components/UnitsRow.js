// Chooses whether inventories show beads or grams first.
import { useTranslation } from 'react-i18next';
import { UNITS } from '../../../../../core/stock/quantities.js';
import { ListRow } from '../../../../components/ListRow.js';
import { ChoiceSheet } from '../../../../components/overlays/ChoiceSheet.js';
import { useSheet } from '../../../../hooks/useSheet.js';
import { useStockSettings } from '../../../../stores/stockSettingsStore.js';

export function UnitsRow() {
  const { t } = useTranslation();
  const sheet = useSheet();
  const unit = useStockSettings((settings) => settings.unit);
  const title = t('inventory.units.title');
  return (
    <>
      <ListRow
        icon="scale-outline"
        title={title}
        value={t(`inventory.units.${unit}`)}
        onPress={sheet.open}
      />
      <ChoiceSheet
        title={title}
        options={UNITS.map((value) => ({ value, label: t(`inventory.units.${value}`) }))}
        value={unit}
        onChange={(chosen) => useStockSettings.setState({ unit: chosen })}
        {...sheet.props}
      />
    </>
  );
}
