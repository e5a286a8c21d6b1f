import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { SystemShare } from '@/services/system-share';

export function createSystemShare(): SystemShare {
  return {
    async shareText(text) {
      // expo-sharing accepts only files, and Android ignores the `url` field of `Share.share`.
      await Share.share({ message: text });
    },
    shareFile(fileUri, mimeType) {
      return shareAsync(fileUri, { mimeType });
    },
  };
}
