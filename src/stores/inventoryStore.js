// The open owner's inventories, and the stockroom that changes them.
import { create } from 'zustand';
import { openStockroom } from '../services/stock/createStockroom.js';
import { currentOwner, onOwnerChange } from './ownerStore.js';

export const useInventoryStore = create(() => ({
  stockroom: null,
  inventories: [],
  unsentCount: 0,
}));

export const useInventory = (id) =>
  useInventoryStore(({ inventories }) => inventories.find((inventory) => inventory.id === id));

export const useStockroom = () => useInventoryStore((state) => state.stockroom);

const stockrooms = new Map();

function show(owner, stockroom) {
  if (owner !== currentOwner()) return;
  const inventories = stockroom.list();
  useInventoryStore.setState({ stockroom, inventories, unsentCount: stockroom.countUnsent() });
}

async function open(owner) {
  const stockroom = await openStockroom({ owner, onChange: () => show(owner, stockroom) });
  return stockroom;
}

export function stockroomOf(owner) {
  if (!stockrooms.has(owner)) stockrooms.set(owner, open(owner));
  return stockrooms.get(owner);
}

let shownOwner;

onOwnerChange(async (owner) => {
  // A departing account's records may be erased, so they are read afresh if it comes back.
  if (owner !== shownOwner) stockrooms.delete(shownOwner);
  shownOwner = owner;
  show(owner, await stockroomOf(owner));
});
