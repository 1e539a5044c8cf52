import { File } from 'expo-file-system';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { Linking } from 'react-native';
import type { PhotoPicker } from '@/services/photos';

const isRefusal = (error: unknown): boolean =>
  error instanceof Error && 'code' in error && /PERMISSION/.test(String(error.code));

export const photos: PhotoPicker = {
  // The system's picker needs no permission, so none is asked for.
  async pick() {
    try {
      const { assets } = await launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: true,
        orderedSelection: true,
        // On iOS this turns HEIC into JPEG, which every WebView can draw.
        preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
      });
      return (assets ?? []).map(({ uri, width, height }) => ({ uri, pixels: width * height }));
    } catch (error) {
      if (isRefusal(error)) return 'denied';
      throw error;
    }
  },
  discard: async (uri) => new File(uri).delete(),
  openSystemSettings: () => Linking.openSettings(),
};
