import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Linking } from 'react-native';

import type { PhotoLibrary } from '@/services/photo-library';

const WRITE_ONLY = true;

export function createPhotoLibrary(): PhotoLibrary {
  return {
    async saveImage(fileUri) {
      // The empty list keeps Android from requesting read access to any media type.
      const permission = await requestPermissionsAsync(WRITE_ONLY, []);
      if (!permission.granted) {
        return 'denied';
      }
      await Asset.create(fileUri);
      return 'saved';
    },
    openSettings: () => Linking.openSettings(),
  };
}
