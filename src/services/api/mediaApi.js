// Pictures on the server.
import { device } from '../device.js';
import { api } from './client.js';

async function upload(uri, options) {
  const form = new FormData();
  form.append('file', await device.uploads.formPart(uri));
  return api.post('/media', form, options);
}

async function download(id, options) {
  const body = await api.get(`/media/${id}`, {}, { responseType: 'arraybuffer', ...options });
  return new Uint8Array(body);
}

export const mediaApi = { upload, download };
