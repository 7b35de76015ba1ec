// What sync needs of the inventories: what is still to send, and taking in what came.

export const countUnsent = (shelf) =>
  shelf
    .all()
    .reduce((sum, { unsent }) => sum + unsent.entries + Object.keys(unsent.fields).length, 0);

/** The next changes to send, or null. They come again until their `receipt` is confirmed. */
export async function readUnsent(shelf, { maxLines = 2000 } = {}) {
  const batch = { fields: [], entries: [], receipt: [] };
  let room = maxLines;
  for (const inventory of shelf.all()) {
    const { id: inventoryId, fields, unsent } = inventory;
    const stamps = Object.entries(unsent.fields).slice(0, Math.max(0, room));
    for (const [name, changedAt] of stamps) {
      batch.fields.push({ inventoryId, name, value: fields[name], changedAt });
    }
    room -= stamps.length;

    let end = unsent.start;
    const log = unsent.entries && room > 0 ? await shelf.readLog(inventory, end) : [];
    for (const entry of log) {
      if (!entry.received) {
        room -= Math.max(1, entry.lines.length);
        if (room < 0 && batch.entries.length + batch.fields.length) break;
        batch.entries.push({ ...entry, inventoryId });
      }
      end++;
    }
    if (stamps.length || end > unsent.start) batch.receipt.push({ inventoryId, stamps, end });
  }
  return batch.receipt.length ? batch : null;
}

export async function confirmSent(shelf, receipt) {
  for (const { inventoryId, stamps, end } of receipt) {
    const inventory = shelf.get(inventoryId);
    const { unsent } = inventory;
    const fields = { ...unsent.fields };
    for (const [name, changedAt] of stamps) if (fields[name] === changedAt) delete fields[name];
    const tail = end > unsent.start ? await shelf.readLog(inventory, unsent.start) : [];
    const passed = tail.slice(0, end - unsent.start);
    const entries = unsent.entries - passed.filter((entry) => !entry.received).length;
    const start = unsent.start + passed.length;
    await shelf.save({ ...inventory, unsent: { fields, entries, start } });
  }
}

/** Takes in changes from the server, each once. A field with an unsent edit keeps that edit. */
export async function receive(shelf, { fields = [], entries = [] }) {
  for (const id of new Set([...fields, ...entries].map((change) => change.inventoryId))) {
    const inventory = shelf.get(id);
    if (inventory.fields.deleted) continue;
    const isOwn = (change) => change.inventoryId === id;
    const changed = { ...inventory, fields: { ...inventory.fields } };
    for (const { name, value } of fields.filter(isOwn)) {
      if (!(name in inventory.unsent.fields)) changed.fields[name] = value;
    }
    const received = entries
      .filter(isOwn)
      .map(({ inventoryId, ...entry }) => ({ ...entry, received: true }));
    await shelf.save(await shelf.withEntries(changed, received));
  }
}
