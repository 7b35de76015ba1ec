// The unit shown first, the waste allowance, and the choices that stock forms start from.
import { DEFAULT_WASTE_PERCENT, UNITS } from '../../core/stock/quantities.js';
import { createStoredStore } from './createStoredStore.js';

export const useStockSettings = createStoredStore({
  name: 'stock',
  defaults: {
    unit: 'count',
    wastePercent: DEFAULT_WASTE_PERCENT,
    inventoryId: null,
    paletteId: null,
  },
  isValid: ({ unit, wastePercent }) => UNITS.includes(unit) && Number.isInteger(wastePercent),
});
