// Pictures kept as files for as long as something names them.
import { v4 as uuid } from 'uuid';
import { device } from '../device.js';

const PREFIX = 'picture-';
// A new file is spared until whatever asked for it has had time to be saved.
const GRACE_MS = 30_000;

const holders = [];
const sparedUntil = new Map();

/** `listFiles()` gives, or resolves to, file names that must stay. Register it at import. */
export const holdPictures = (listFiles) => holders.push(listFiles);

export const sparePicture = (file) => sparedUntil.set(file, Date.now() + GRACE_MS);

export async function keepPictureBytes(bytes, file = `${PREFIX}${uuid()}`) {
  sparePicture(file);
  await device.files.write(file, bytes);
  return file;
}

export async function sweepPictures() {
  const files = (await device.files.list()).filter((file) => file.startsWith(PREFIX));
  if (files.length === 0) return;
  const held = new Set((await Promise.all(holders.map((listFiles) => listFiles()))).flat());
  const unused = files.filter((file) => !held.has(file) && !(sparedUntil.get(file) > Date.now()));
  await Promise.all(unused.map((file) => device.files.remove(file)));
}

/** Sweeps once every grace period now running is over. A failure is left to the sweep at the next start. */
export const sweepPicturesLater = () =>
  setTimeout(() => sweepPictures().catch(() => {}), GRACE_MS + 1);
