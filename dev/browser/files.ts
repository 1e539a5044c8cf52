import { getDocumentAsync } from 'expo-document-picker';
import type { FileExchange } from '@/services/files';

export const browserFiles: FileExchange = {
  async pick(maxBytes) {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0].file;
    if (!file) return null;
    return {
      name: file.name,
      bytes: file.size > maxBytes ? null : new Uint8Array(await file.arrayBuffer()),
    };
  },

  async share(name, text) {
    const href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    URL.revokeObjectURL(href);
  },
};
