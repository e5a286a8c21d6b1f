import { WebGLRenderer } from 'three';

/** The part of expo-gl's context that the scene uses. */
export interface GlContext extends WebGL2RenderingContext {
  endFrameEXP(): void;
}

function ignoreListener(): void {}

export function createWebGlRenderer(gl: GlContext): WebGLRenderer {
  // A phone has no canvas. three reads its size and listens for a lost context, which expo-gl
  // reports by creating a new one instead.
  const canvas = {
    width: gl.drawingBufferWidth,
    height: gl.drawingBufferHeight,
    addEventListener: ignoreListener,
    removeEventListener: ignoreListener,
    dispatchEvent: () => false,
  };
  const renderer = new WebGLRenderer({ canvas, context: gl });
  renderer.sortObjects = false;
  return renderer;
}
