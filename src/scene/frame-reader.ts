import { Uniform, WebGLRenderTarget, type WebGLRenderer } from 'three';

import type { Size } from './camera/shot';
import { createLayer, createQuadGeometry, disposeLayer } from './layers/layer';
import type { Stage } from './stage';

/** expo-gl has no multisampled render targets. One linear sample averages a 2 x 2 block. */
const SUPERSAMPLING_FACTOR = 2;

/** Renders a stage offscreen and reads its pixels. */
export class FrameReader {
  private readonly supersampledTarget = new WebGLRenderTarget();
  private readonly outputTarget = new WebGLRenderTarget(1, 1, { depthBuffer: false });
  private readonly downsampler = createLayer(createQuadGeometry(), {
    uniforms: { source: new Uniform(this.supersampledTarget.texture) },
    depthTest: false,
    // Flips the picture, because readPixels starts at the bottom row.
    vertexShader: /* glsl */ `
      in vec3 position;
      out vec2 sourcePoint;

      void main() {
        sourcePoint = 0.5 + vec2(0.5, -0.5) * position.xy;
        gl_Position = vec4(position, 1.0);
      }
    `,
    fragmentShader: /* glsl */ `
      uniform sampler2D source;
      in vec2 sourcePoint;

      void main() {
        outputColor = vec4(texture(source, sourcePoint).rgb, 1.0);
      }
    `,
  });

  /** Returns opaque RGBA pixels, top row first. */
  readPixels(renderer: WebGLRenderer, { scene, camera }: Stage, size: Size): Uint8Array {
    const { width, height } = size;
    this.supersampledTarget.setSize(SUPERSAMPLING_FACTOR * width, SUPERSAMPLING_FACTOR * height);
    renderer.setRenderTarget(this.supersampledTarget);
    renderer.render(scene, camera);

    this.outputTarget.setSize(width, height);
    renderer.setRenderTarget(this.outputTarget);
    renderer.render(this.downsampler, camera);

    const pixels = new Uint8Array(4 * width * height);
    renderer.readRenderTargetPixels(this.outputTarget, 0, 0, width, height, pixels);
    renderer.setRenderTarget(null);
    return pixels;
  }

  dispose(): void {
    this.supersampledTarget.dispose();
    this.outputTarget.dispose();
    disposeLayer(this.downsampler);
  }
}
