import {
  BufferAttribute,
  GLSL3,
  InstancedBufferGeometry,
  Mesh,
  RawShaderMaterial,
  type ShaderMaterialParameters,
} from 'three';

import { FRAGMENT_HEADER, SHADER_HEADER } from '../shaders/common-shader';

/** One draw call. Its vertex shader places every instance from the shared uniforms. */
export type Layer = Mesh<InstancedBufferGeometry, RawShaderMaterial>;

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
