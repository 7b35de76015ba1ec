// Which beads the pattern may use: one palette, or only what an inventory holds.
import { useTranslation } from 'react-i18next';
import { colorAt, getPalette } from '../../../../../core/palettes/index.js';
import { PalettePickerSheet } from '../../../../components/beads/PalettePickerSheet.js';
import { SelectField } from '../../../../components/Field.js';
import { ListRow } from '../../../../components/ListRow.js';
import { ChoiceRow } from '../../../../components/overlays/ChoiceSheet.js';
import { useFormat } from '../../../../hooks/useFormat.js';
import { useSheet } from '../../../../hooks/useSheet.js';
import { useStockedPalettes } from '../../../../hooks/useStockedPalettes.js';

const ICON = 'file-tray-stacked-outline';

function InventoryChoices({ limit, onPick }) {
  const { t } = useTranslation();
  const format = useFormat();
  const stocked = useStockedPalettes().flatMap(({ id, name, palettes }) =>
    palettes.map((stock) => ({ ...stock, name, id: `${id} ${stock.paletteId}` })),
  );
  if (stocked.length === 0)
    return (
      <ListRow
        icon={ICON}
        tone="muted"
        title={t('convert.inventoryOnly')}
        subtitle={t('convert.inventoryEmpty')}
      />
    );
  return stocked.map(({ id, name, paletteId, indexes }) => {
    const palette = getPalette(paletteId);
    const codes = indexes.map((index) => colorAt(palette, index).code);
    return (
      <ChoiceRow
        key={id}
        icon={ICON}
        label={`${t('convert.inventoryOnly')} · ${name}`}
        subtitle={`${format.palette(palette)} · ${t('common.colors', { count: codes.length })}`}
        checked={limit?.id === id}
        onPress={() => onPick({ paletteId, limit: { id, label: name, codes } })}
      />
    );
  });
}

export function BeadsField({ label, choices: { paletteId, limit }, change }) {
  const format = useFormat();
  const sheet = useSheet();
  const palette = getPalette(paletteId);
  function pickInventory(changes) {
    sheet.close();
    change(changes);
  }
  return (
    <>
      <SelectField
        label={label}
        value={limit ? `${limit.label} · ${format.paletteName(palette)}` : format.palette(palette)}
        onPress={sheet.open}
      />
      <PalettePickerSheet
        value={limit ? null : paletteId}
        onChange={(id) => change({ paletteId: id, limit: null })}
        {...sheet.props}
      >
        <InventoryChoices limit={limit} onPick={pickInventory} />
      </PalettePickerSheet>
    </>
  );
}
