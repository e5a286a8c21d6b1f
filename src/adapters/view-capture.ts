import { captureRef } from 'react-native-view-shot';

import type { ViewCapture } from '@/services/view-capture';

export function createViewCapture(): ViewCapture {
  return {
    async captureView(viewRef) {
      const location = await captureRef(viewRef, { format: 'png' });
      // iOS resolves a path, and Android a URI.
      return location.startsWith('/') ? `file://${location}` : location;
    },
  };
}
