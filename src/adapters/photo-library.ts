import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Linking, Platform } from 'react-native';

import type { PhotoLibrary } from '@/services/photo-library';

const WRITE_ONLY = true;

/** From this Android API level, `Asset.create` writes through MediaStore and needs no permission. */
const SCOPED_STORAGE_API_LEVEL = 30;

async function requestAddPermission(): Promise<boolean> {
  if (Platform.OS === 'android' && Platform.Version >= SCOPED_STORAGE_API_LEVEL) return true;
  // The empty list keeps Android from requesting read access to any media type.
  const { granted } = await requestPermissionsAsync(WRITE_ONLY, []);
  return granted;
}

export function createPhotoLibrary(): PhotoLibrary {
  return {
    async saveImage(fileUri) {
      if (!(await requestAddPermission())) return 'denied';
      await Asset.create(fileUri);
      return 'saved';
    },
    openSettings: () => Linking.openSettings(),
  };
}
