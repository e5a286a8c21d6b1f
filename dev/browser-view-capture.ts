import { captureRef } from 'react-native-view-shot';

import type { ViewCapture } from '@/services/view-capture';

/** A browser clears a WebGL canvas after each frame by default, so its capture would be blank. */
function preserveDrawingBuffers(): void {
  const { prototype } = HTMLCanvasElement;
  prototype.getContext = new Proxy(prototype.getContext, {
    apply: (getContext, canvas, [contextType, attributes]) =>
      getContext.call(canvas, contextType, { ...attributes, preserveDrawingBuffer: true }),
  });
}

/** Captures to a data URI. Call it before the first GL view mounts. */
export function createBrowserViewCapture(): ViewCapture {
  preserveDrawingBuffers();
  return {
    captureView: (viewRef) => captureRef(viewRef, { format: 'png', result: 'data-uri' }),
  };
}
