import { Asset } from 'expo-asset';

/** Android keeps the asset inside the app's package, so this copies it to a file there. */
export async function locatePage(): Promise<string> {
  const [page] = await Asset.loadAsync(require('../generated/reader.html'));
  return page.localUri ?? page.uri;
}
