import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileExchange } from '@/services/files';

export const files: FileExchange = {
  async pick(maxBytes) {
    // Android greys out real CSV files when asked for text/csv.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    if (!assets) return null;
    const copy = new File(assets[0].uri);
    try {
      return { name: assets[0].name, bytes: copy.size > maxBytes ? null : await copy.bytes() };
    } finally {
      if (copy.exists) copy.delete();
    }
  },

  async share(name, text) {
    // The receiving app may read the file after the sheet closes, so it stays until the next export.
    const folder = new Directory(Paths.cache, 'export');
    if (folder.exists) folder.delete();
    folder.create();
    const file = new File(folder, name);
    file.create();
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },
};
