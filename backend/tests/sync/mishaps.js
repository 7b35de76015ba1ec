// What can go wrong for a device, and the small edits that tests make on one.
import { randomUUID } from 'node:crypto';

import { packCells, unpackCells } from '../../../core/pattern/packCells.js';
import { Problem } from '../../../core/Problem.js';

export const dropRequest = () => Promise.reject(new Problem('common.offline'));

export const dropReply = (call) => call().then(dropRequest, dropRequest);

/** Syncs, but kills the app after this many storage calls, and starts it again. */
export async function syncUntilKilled(device, storageCalls) {
  let left = storageCalls;
  const killed = new Promise((resolve) => {
    device.aroundStorage = (call) => (left-- > 0 ? call() : new Promise(() => resolve()));
  });
  await Promise.race([killed, device.sync()]);
  device.aroundStorage = (call) => call();
  await device.restart();
}

export async function createBlank(device, id = randomUUID()) {
  await device.shelf.save({
    id,
    title: 'Fox',
    width: 20,
    height: 20,
    paletteId: 'mard-221',
    boardId: 'square-29',
    packedCells: packCells(new Uint16Array(400)),
    source: 'draw',
    underlay: null,
    createdAt: 1,
    updatedAt: 1,
  });
  return id;
}

export const change = (device, id, fields) =>
  device.shelf.save({ ...device.patterns()[id], ...fields });

export function placeBead(device, id, peg) {
  const cells = unpackCells(device.patterns()[id]);
  cells[peg] = 1;
  return change(device, id, { packedCells: packCells(cells) });
}

export const filledPegs = (pattern) =>
  [...unpackCells(pattern)].flatMap((cell, peg) => (cell ? [peg] : []));
