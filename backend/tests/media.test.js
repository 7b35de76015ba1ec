// Uploads: what is accepted, what is kept of it, and who may see it.
import { crc32 } from 'node:zlib';

import sharp from 'sharp';

import { readMediaBytes } from '../services/media/index.js';
import { plainPicture, setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();
let ann;
beforeAll(async () => {
  ann = await server.makeUser();
});

const fetched = async (url) => sharp((await ann.get(url).expect(200)).body);

async function refusalOf(bytes) {
  const { status, body } = await ann.post('/media').attach('file', bytes, 'photo.jpg');
  return [status, body.error.code];
}

test('a photo is turned upright and loses its location', async () => {
  const photo = await plainPicture(40, 20)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '30/1 15/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  expect((await sharp(photo).metadata()).exif).toBeDefined();
  const kept = await (await fetched((await ann.upload(photo)).url)).metadata();
  expect(kept).toMatchObject({ format: 'jpeg', width: 20, height: 40 });
  expect(kept.exif).toBeUndefined();
});

test('a drawing keeps every pixel and its transparency, whatever it is called', async () => {
  const pixels = Buffer.from([255, 0, 0, 255, 0, 0, 255, 128]);
  const drawing = await sharp(pixels, { raw: { width: 2, height: 1, channels: 4 } })
    .png()
    .toBuffer();
  const { body } = await ann.post('/media').attach('file', drawing, 'photo.jpg').expect(200);
  await ann.get(body.url).expect('Content-Type', 'image/png');
  expect(await (await fetched(body.url)).raw().toBuffer()).toEqual(pixels);
});

test('a large picture is kept at 2,048 pixels, with a small one for lists', async () => {
  const media = await ann.upload(await plainPicture(4000, 1000).jpeg().toBuffer());
  expect(media).toMatchObject({ width: 2048, height: 512 });
  const small = await (await fetched(`${media.url}?size=small`)).metadata();
  expect(small).toMatchObject({ width: 640, height: 160 });
});

test('what is not a picture is refused', async () => {
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  const cutShort = (await plainPicture(300, 300).png().toBuffer()).subarray(0, 120);
  for (const bytes of [Buffer.from('hello'), Buffer.from(svg), cutShort]) {
    expect(await refusalOf(bytes)).toEqual([415, 'account.notAPicture']);
  }
});

test('too many bytes or pixels are refused', async () => {
  expect(await refusalOf(Buffer.alloc(21 * 2 ** 20))).toEqual([413, 'account.pictureTooHeavy']);

  const claimsTooMuch = await plainPicture().png().toBuffer();
  claimsTooMuch.writeUInt32BE(30_000, 16);
  claimsTooMuch.writeUInt32BE(30_000, 20);
  claimsTooMuch.writeUInt32BE(crc32(claimsTooMuch.subarray(12, 29)), 29);
  expect(await refusalOf(claimsTooMuch)).toEqual([413, 'account.pictureTooLarge']);
});

test('a picture that nothing uses is removed after a week', async () => {
  const [used, unused] = [await ann.upload(), await ann.upload()];
  await ann.patch('/account', { avatarId: used.id });
  server.clock.advance({ days: 6 });
  await server.runJobs();
  await ann.get(unused.url).expect(200);

  server.clock.advance({ days: 2 });
  await server.runJobs();
  await ann.get(used.url).expect(200);
  await ann.get(unused.url).expect(404);
  await expect(readMediaBytes(server.context, unused.id)).rejects.toThrow('ENOENT');
});
