// Sample inventories for screenshots, tests and benchmarks, made through a real stockroom.
import { v4 as uuid } from 'uuid';
import { getPalette, KITS, PALETTES } from '../../core/palettes/index.js';
import { beadKey } from '../../core/stock/beads.js';
import { checkStock } from '../../core/stock/checkStock.js';
import { samplePattern } from './patterns.js';

const AMOUNTS = [1000, 4200, 86, 3150, 940, 120, 2000];

const linesFor = (paletteId, colors) =>
  colors.map((color, place) => ({
    bead: beadKey(getPalette(paletteId), color),
    delta: AMOUNTS[place % AMOUNTS.length],
  }));

export async function addSampleInventories(stockroom) {
  const drawer = await stockroom.create('Desk drawer');
  const lines = linesFor(
    'mard-221',
    KITS[0].codes.map((code) => ({ code })),
  );
  await stockroom.add(drawer, lines);
  const pattern = { ...samplePattern('rainbow'), id: uuid() };
  await stockroom.deduct(drawer, checkStock(pattern, {}, { wastePercent: 5 }).lines, pattern);
  await stockroom.adjust(drawer, { bead: lines[0].bead, delta: -40 }, 'The cat found the jar');

  const box = await stockroom.create('Travel box');
  await stockroom.add(box, linesFor('artkal-c', getPalette('artkal-c').colors.slice(0, 14)));
  await stockroom.add(box, linesFor('perler-midi', getPalette('perler-midi').colors.slice(61, 70)));
}

/** An inventory of `rows` beads whose `entries`, one bead each, came by sync. Resolves to its id. */
export async function addLargeInventory(stockroom, { rows, entries }) {
  const inventoryId = await stockroom.create('Workshop');
  await stockroom.confirmSent((await stockroom.readUnsent()).receipt);
  const everyBead = PALETTES.flatMap((palette) =>
    palette.colors.map((color) => beadKey(palette, color)),
  );
  const beads = [...new Set(everyBead)].slice(0, rows);
  const start = Date.now() - entries * 60_000;
  const log = Array.from({ length: entries }, (_, place) => {
    const at = start + place * 60_000;
    const bead = beads[place % rows];
    const action =
      place < rows || place % 3 === 0
        ? { reason: 'add', lines: [{ bead, delta: 500 }] }
        : {
            reason: 'deduct',
            lines: [{ bead, delta: -230 }],
            patternId: uuid(),
            patternTitle: `Order ${place}`,
          };
    return { id: uuid(), inventoryId, seq: at, at, ...action };
  });
  await stockroom.receive({ entries: log });
  return inventoryId;
}
