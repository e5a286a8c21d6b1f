import type { RefObject } from 'react';
import type { View } from 'react-native';

export interface ViewCapture {
  /**
   * Writes a PNG of the view and returns its `file://` URI. The caller owns the file. The view
   * needs `collapsable={false}`.
   */
  captureView(viewRef: RefObject<View | null>): Promise<string>;
}
