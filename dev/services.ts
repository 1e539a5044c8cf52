import AsyncStorage from '@react-native-async-storage/async-storage';
import { Asset } from 'expo-asset';
import type { Services } from '@/services';
import type { PhotoPicker } from '@/services/photos';
import type { KeyValueStorage } from '@/services/storage';
import { platform } from './platform';
import { fixedRowReader } from './standIns/fixedRowReader';
import { pageToaster } from './standIns/PageToast';
import { createSubscriptionStandIn } from './standIns/subscription';
import { switches } from './switches';

export const currentStorage = (): KeyValueStorage =>
  switches.getState().usesLargeStorage ? platform.largeStorage : AsyncStorage;

const storage: KeyValueStorage = {
  getAllKeys: () => currentStorage().getAllKeys(),
  getItem: (key) => currentStorage().getItem(key),
  multiRemove: (keys) => currentStorage().multiRemove(keys),
  async setItem(key, value) {
    if (switches.getState().writes === 'fail') throw new Error('The disk is full');
    await currentStorage().setItem(key, value);
  },
};

const sampleScreenshot = Asset.fromModule(require('./reader/sample-screenshot.png'));

const photos: PhotoPicker = {
  ...platform.photos,
  async pick() {
    const source = switches.getState().photos;
    if (source === 'denied') return source;
    if (source === 'picker') return platform.photos.pick();
    const { localUri, uri } = await sampleScreenshot.downloadAsync();
    return [{ uri: localUri ?? uri, pixels: 0 }];
  },
  async discard(uri) {
    if (uri !== sampleScreenshot.localUri) await platform.photos.discard(uri);
  },
};

export const subscription = createSubscriptionStandIn(AsyncStorage, switches.getState);

export const services: Services = {
  storage,
  photos,
  subscription,
  toaster: pageToaster,
  files: platform.files,
  copyFolder: platform.copyFolder,
  ticketReader: {
    read: (...image) =>
      (switches.getState().reader === 'real' ? platform.reader : fixedRowReader).read(...image),
  },
};
