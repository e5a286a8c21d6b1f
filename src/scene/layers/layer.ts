import {
  BufferAttribute,
  GLSL3,
  InstancedBufferGeometry,
  Mesh,
  RawShaderMaterial,
  type ShaderMaterialParameters,
} from 'three';

import { UNIFORM_DECLARATIONS } from './uniforms';

/** One draw call. Its vertex shader places every instance from the shared uniforms. */
export type Layer = Mesh<InstancedBufferGeometry, RawShaderMaterial>;

const SHADER_HEADER = /* glsl */ `
  precision highp float;
  precision highp int;
  precision mediump sampler2D;
  ${UNIFORM_DECLARATIONS}

  float square(float value) {
    return value * value;
  }

  vec3 rotateVector(vec4 rotation, vec3 vector) {
    return vector + 2.0 * cross(rotation.xyz, cross(rotation.xyz, vector) + rotation.w * vector);
  }

  // Compresses highlights without shifting their hue, then applies the display gamma.
  vec3 encodeColor(vec3 color) {
    const float shoulder = 0.76;
    float peak = max(color.r, max(color.g, color.b));
    if (peak > shoulder) {
      float compressed = 1.0 - square(1.0 - shoulder) / (peak + 1.0 - 2.0 * shoulder);
      float whiteness = 1.0 - 1.0 / (0.18 * (peak - compressed) + 1.0);
      color = mix(color * compressed / peak, vec3(compressed), whiteness);
    }
    return pow(max(color, 0.0), vec3(1.0 / 2.2));
  }
`;

const FRAGMENT_HEADER = /* glsl */ `
  out vec4 outputColor;

  // Noise of one 8-bit step, which hides banding in dark gradients.
  float computeDither() {
    float noise = fract(52.9829189 * fract(dot(gl_FragCoord.xy, vec2(0.06711056, 0.00583715))));
    return (noise - 0.5) / 255.0;
  }
`;

/** Blends premultiplied colour over the picture; a zero alpha adds light. */
export const OVERLAY_BLENDING = { transparent: true, premultipliedAlpha: true, depthWrite: false };

/**
 * The shaders encode their own output, so a layer has the same colours on screen and in a render
 * target, where three would skip its tone mapping.
 */
export function createLayer(
  geometry: InstancedBufferGeometry,
  parameters: ShaderMaterialParameters & { vertexShader: string; fragmentShader: string },
): Layer {
  const material = new RawShaderMaterial({
    ...parameters,
    glslVersion: GLSL3,
    vertexShader: SHADER_HEADER + parameters.vertexShader,
    fragmentShader: SHADER_HEADER + FRAGMENT_HEADER + parameters.fragmentShader,
  });
  const layer = new Mesh(geometry, material);
  layer.frustumCulled = false;
  return layer;
}

export function replaceGeometry(layer: Layer, geometry: InstancedBufferGeometry): void {
  layer.geometry.dispose();
  layer.geometry = geometry;
}

/** A square whose `position.xy` spans -1 to 1. */
export function createQuadGeometry(): InstancedBufferGeometry {
  const corners = new Float32Array([-1, -1, 0, 1, -1, 0, 1, 1, 0, -1, 1, 0]);
  const geometry = new InstancedBufferGeometry();
  geometry.instanceCount = 1;
  geometry.setAttribute('position', new BufferAttribute(corners, 3));
  return geometry.setIndex([0, 1, 2, 0, 2, 3]);
}

export function disposeLayer(layer: Layer): void {
  layer.geometry.dispose();
  layer.material.dispose();
}
