// The phone's sharing adapter, over expo-file-system's own in-memory mock.
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { sharing } from './sharing.js';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const picture = (name, byte) => ({ name, mimeType: 'image/png', bytes: Uint8Array.of(byte) });
const contentsOf = (folder) =>
  Object.fromEntries(folder.list().map((file) => [file.name, file.bytesSync()[0]]));

function pickFolder(name) {
  const folder = new Directory(Paths.document, name);
  folder.create();
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(folder);
  return folder;
}

afterEach(() => jest.restoreAllMocks());

test('shares a file from the cache, which keeps only the latest', async () => {
  await sharing.share(picture('Fox.png', 1));
  await sharing.share(picture('小猫.png', 2));
  const [uri, options] = shareAsync.mock.lastCall;
  expect(options.mimeType).toBe('image/png');
  expect(contentsOf(new File(uri).parentDirectory)).toEqual({ '小猫.png': 2 });
});

test('saves into the picked folder without overwriting', async () => {
  const folder = pickFolder('twice');
  await sharing.save([picture('Fox.png', 1)]);
  expect(await sharing.save([picture('Fox.png', 2), picture('Fox 1.png', 3)])).toBe(true);
  expect(contentsOf(folder)).toEqual({ 'Fox.png': 1, 'Fox (2).png': 2, 'Fox 1.png': 3 });
});

test('a failed write is reported, and leaves no part of the export behind', async () => {
  const folder = pickFolder('full');
  jest.spyOn(File.prototype, 'write').mockImplementation(([byte]) => {
    if (byte === 2) throw new Error('No space left on device');
  });
  await expect(sharing.save([picture('a.png', 1), picture('b.png', 2)])).rejects.toThrow(
    'No space',
  );
  expect(contentsOf(folder)).toEqual({});
});

test.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])(
  '%s is no failure',
  async (code) => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue({ code });
    expect(await sharing.save([picture('Fox.png', 1)])).toBe(false);
  },
);
