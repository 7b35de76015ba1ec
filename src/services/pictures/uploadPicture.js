// Uploads a picked picture, made light enough to arrive in 15 s on a slow connection.
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { mediaApi } from '../api/mediaApi.js';

const MAX_SIDE = 1600;

// A form that is sent again must be the very same request, or it would count as a second one.
const uploaded = new WeakMap();

async function lighten({ uri, width, height }) {
  const context = ImageManipulator.manipulate(uri);
  try {
    if (Math.max(width, height) > MAX_SIDE) {
      context.resize(width > height ? { width: MAX_SIDE } : { height: MAX_SIDE });
    }
    const image = await context.renderAsync();
    // Unlike JPEG, WebP keeps transparency.
    const saved = await image.saveAsync({ format: SaveFormat.WEBP, compress: 0.88 });
    image.release();
    return saved.uri;
  } finally {
    context.release();
  }
}

/** Takes `{ uri, width, height }` and resolves to `{ id, url, width, height }`. */
export async function uploadPicture(picture) {
  if (!uploaded.has(picture)) uploaded.set(picture, await mediaApi.upload(await lighten(picture)));
  return uploaded.get(picture);
}
