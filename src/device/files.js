// Named files in the app's document folder, which the system never clears.
import { Directory, File, Paths } from 'expo-file-system';

function folder() {
  const directory = new Directory(Paths.document, 'files');
  directory.create({ idempotent: true });
  return directory;
}

const fileNamed = (name) => new File(folder(), name);

export const files = {
  write: async (name, bytes) => fileNamed(name).write(bytes),
  read: async (name) => fileNamed(name).bytes(),
  exists: async (name) => fileNamed(name).exists,
  list: async () =>
    folder()
      .list()
      .map((entry) => entry.name),
  // Asked for each time, because iOS moves the folder when the app is updated.
  async uriOf(name) {
    const file = fileNamed(name);
    return file.exists ? file.uri : null;
  },
  async remove(name) {
    const file = fileNamed(name);
    if (file.exists) file.delete();
  },
};
