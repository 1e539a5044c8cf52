import { Directory, File, Paths } from 'expo-file-system';
import type { CopyFolder } from '@/services/files';

function folder(): Directory {
  const directory = new Directory(Paths.document, 'safety-copies');
  directory.create({ idempotent: true });
  return directory;
}

export const copyFolder: CopyFolder = {
  list: async () =>
    folder()
      .list()
      .map(({ name }) => name),
  read: async (name) => new File(folder(), name).bytes(),
  remove: async (name) => new File(folder(), name).delete(),

  async write(name, text) {
    const unfinished = new File(folder(), 'unfinished');
    unfinished.create({ overwrite: true });
    try {
      unfinished.write(text);
    } catch (error) {
      // On a full disk, half a copy would take the room that the next ticket needs.
      unfinished.delete();
      throw error;
    }
    unfinished.rename(name);
  },
};
