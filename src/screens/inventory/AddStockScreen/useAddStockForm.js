// The Add stock form: which palette, which of its colors, and how much of each.
import { useTranslation } from 'react-i18next';
import { colorAt, DEFAULT_PALETTE_ID, getPalette, KITS } from '../../../../core/palettes/index.js';
import { Problem } from '../../../../core/Problem.js';
import { beadOf } from '../../../../core/stock/beads.js';
import { readAmount } from '../../../../core/stock/quantities.js';
import { useForm } from '../../../hooks/useForm.js';
import { useStockSettings } from '../../../stores/stockSettingsStore.js';

export const kitsOf = (palette) =>
  KITS.filter((kit) => getPalette(kit.paletteId).brand === palette.brand);

function chosenBeads({ paletteId, mode, indexes, kitSize }) {
  const palette = getPalette(paletteId);
  const colors = {
    pick: () => indexes.map((index) => colorAt(palette, index)),
    palette: () => palette.colors,
    kit: () => KITS.find((kit) => kit.size === kitSize).codes.map((code) => ({ code })),
  };
  return colors[mode]().map((color) => beadOf(palette, color));
}

export function useAddStockForm(preset) {
  const { i18n } = useTranslation();
  const settings = useStockSettings();
  const form = useForm(
    {
      paletteId: preset.paletteId ?? settings.paletteId ?? DEFAULT_PALETTE_ID,
      mode: 'pick',
      indexes: preset.indexes ?? [],
      kitSize: KITS[0].size,
      amount: '',
      unit: settings.unit,
    },
    {
      indexes(indexes, values) {
        if (chosenBeads(values).length === 0) throw new Problem('inventory.noColors');
        return indexes;
      },
      amount: (typed, { unit, paletteId }) =>
        readAmount(typed, { unit, palette: getPalette(paletteId), language: i18n.language }),
    },
  );
  const { paletteId, mode } = form.values;

  function choosePalette(chosenId) {
    if (chosenId === paletteId) return;
    form.set('paletteId', chosenId);
    form.set('indexes', []);
    if (mode === 'kit' && kitsOf(getPalette(chosenId)).length === 0) form.set('mode', 'pick');
  }

  return { form, palette: getPalette(paletteId), beads: chosenBeads(form.values), choosePalette };
}
