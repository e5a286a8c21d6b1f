import { BackSide } from 'three';

import { createLayer, type Layer } from './layer';
import { LIGHTING_SHADER } from './lighting-shader';
import { MATERIAL_UNIFORMS, MERGED_INPUTS, mergePrimitives } from './merge-primitives';
import { THEATER_SHADER } from './theater-shader';
import type { StageUniforms } from './uniforms';
import { getFigureModel } from '../model/figure';

/** The legs mirrored in the floor. It repaints the floor, so overlapping parts never add up. */
export function createReflectionLayer(uniforms: StageUniforms): Layer {
  const { feet, shins, thighs } = getFigureModel();
  return createLayer(mergePrimitives([feet, shins, thighs]), {
    uniforms: { ...uniforms, ...MATERIAL_UNIFORMS },
    side: BackSide,
    vertexShader: /* glsl */ `
      ${MERGED_INPUTS}
      ${LIGHTING_SHADER}
      out vec3 ray;
      out vec3 reflection;

      void main() {
        mat4 matrix = nodeMatrices[int(groupIndex)];
        vec3 point = (matrix * vec4(position, 1.0)).xyz;
        vec3 mirrored = point * vec3(1.0, -1.0, 1.0);
        ray = mirrored - eyePosition;
        vec3 toEye = normalize(ray) * vec3(-1.0, 1.0, -1.0);
        vec3 albedo = materialColors[int(materialIndex)];
        reflection = shadeSurface(albedo, vec2(0.0), mat3(matrix) * normal, toEye, vec2(0.7));
        gl_Position = viewProjection * vec4(mirrored, 1.0);
      }
    `,
    fragmentShader: /* glsl */ `
      ${THEATER_SHADER}
      in vec3 ray;
      in vec3 reflection;

      void main() {
        float strength = 0.55 * square(1.0 - smoothstep(0.0, 0.95, -eyePosition.y - ray.y));
        strength *= 1.0 - firstPersonRatio;
        vec3 color = mix(shadeTheater(ray), 0.55 * reflection, strength);
        outputColor = vec4(encodeColor(color) + computeDither(), 1.0);
      }
    `,
  });
}
