import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { copyFolder } from '@/device/copyFolder';
import { files } from '@/device/files';
import { photos } from '@/device/photos';
import { createPhoneTicketReader } from '@/modules/ticket-reader';
import type { Services } from '@/services';
import type { KeyValueStorage } from '@/services/storage';
import { createCopyFolder } from './browser/copyFolder';
import { browserFiles } from './browser/files';
import { createLargeStorage } from './browser/largeStorage';
import { becomeSoleTab } from './browser/soleTab';
import { createBrowserTicketReader } from './reader/browserTicketReader';
import { switches } from './switches';

interface PreviewPlatform
  extends
    Pick<Services, 'files' | 'copyFolder' | 'photos'>,
    ReturnType<typeof createPhoneTicketReader> {
  largeStorage: KeyValueStorage;
  claimLedger(): Promise<void>;
}

const browser = (): PreviewPlatform => ({
  ...createBrowserTicketReader(),
  files: browserFiles,
  copyFolder: createCopyFolder(),
  photos: {
    pick: photos.pick,
    discard: async (uri) => URL.revokeObjectURL(uri),
    // As if the bettor had allowed photos there.
    openSystemSettings: async () => void switches.setState({ photos: 'picker' }),
  },
  largeStorage: createLargeStorage(),
  claimLedger: becomeSoleTab,
});

const expoGo = (): PreviewPlatform => ({
  ...createPhoneTicketReader(),
  files,
  copyFolder,
  photos,
  largeStorage: AsyncStorage,
  claimLedger: async () => undefined,
});

export const platform = Platform.OS === 'web' ? browser() : expoGo();
