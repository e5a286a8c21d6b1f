import { createLayer, createQuadGeometry, type Layer } from './layer';
import { THEATER_SHADER } from '../shaders/theater-shader';
import type { StageUniforms } from '../shaders/uniforms';

/** Fills the view, so every pixel is opaque although the context has an alpha channel. */
export function createBackdropLayer(uniforms: StageUniforms): Layer {
  return createLayer(createQuadGeometry(), {
    uniforms,
    depthWrite: false,
    vertexShader: /* glsl */ `
      // Just inside the far plane, where rounding cannot clip it.
      const float DEPTH = 0.999;
      in vec3 position;
      out vec3 ray;

      void main() {
        vec4 point = inverseViewProjection * vec4(position, 1.0);
        ray = point.xyz / point.w - eyePosition;
        gl_Position = vec4(position.xy, DEPTH, 1.0);
      }
    `,
    fragmentShader: /* glsl */ `
      ${THEATER_SHADER}
      in vec3 ray;

      void main() {
        outputColor = vec4(encodeColor(shadeTheater(ray)) + computeDither(), 1.0);
      }
    `,
  });
}
