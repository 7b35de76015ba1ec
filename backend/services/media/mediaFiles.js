// Where pictures lie in the media folder.
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

export const SIZES = ['full', 'small'];

export const mediaFileName = (id, size = 'full') => join(id.slice(0, 2), `${id}.${size}`);

const pathOf = ({ settings }, id, size) => join(settings.mediaFolder, mediaFileName(id, size));

export const readMediaBytes = (ctx, id) => readFile(pathOf(ctx, id));

export async function writeMediaFile(ctx, id, size, bytes) {
  const path = pathOf(ctx, id, size);
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, bytes);
}

export const removeMediaFiles = (ctx, id) =>
  Promise.all(SIZES.map((size) => rm(pathOf(ctx, id, size), { force: true })));
