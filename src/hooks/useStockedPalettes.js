// What "My inventory only" can offer: each inventory with beads, and the palettes they are of.
import { useMemo } from 'react';
import { stockedPalettes } from '../../core/stock/rows.js';
import { useInventoryStore } from '../stores/inventoryStore.js';

/** `[{ id, name, palettes: [{ paletteId, indexes }] }]` */
export function useStockedPalettes() {
  const inventories = useInventoryStore((state) => state.inventories);
  return useMemo(
    () =>
      inventories
        .map((inventory) => ({
          id: inventory.id,
          name: inventory.fields.name,
          palettes: stockedPalettes(inventory),
        }))
        .filter(({ palettes }) => palettes.length > 0),
    [inventories],
  );
}
