// Hands exported files, `{ name, mimeType, bytes }`, to the share sheet or to a folder.
import { Directory, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const CANCELLED = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

/** iOS refuses to create a file that exists, and an earlier export is never overwritten. */
function freeName(name, taken) {
  let free = name;
  for (let copy = 2; taken.has(free.toLowerCase()); copy++)
    free = name.replace(/\.\w+$/, ` (${copy})$&`);
  return free;
}

function writeAll(folder, files) {
  const taken = new Set(folder.list().map((item) => item.name.normalize('NFC').toLowerCase()));
  const written = [];
  try {
    for (const { name, mimeType, bytes } of files) {
      const file = folder.createFile(freeName(name, taken), mimeType);
      written.push(file);
      file.write(bytes);
    }
  } catch (error) {
    for (const file of written) file.delete();
    throw error;
  }
  return written;
}

export const sharing = {
  async share(file) {
    // The receiving app may read the file after the sheet closes, so it stays until the next share.
    const folder = new Directory(Paths.cache, 'exports');
    if (folder.exists) folder.delete();
    folder.create();
    const [{ uri }] = writeAll(folder, [file]);
    await shareAsync(uri, { mimeType: file.mimeType, dialogTitle: file.name });
  },

  /** Resolves to false when the user picks no folder. */
  async save(files) {
    try {
      writeAll(await Directory.pickDirectoryAsync(), files);
      return true;
    } catch (error) {
      if (CANCELLED.includes(error.code)) return false;
      throw error;
    }
  },
};
