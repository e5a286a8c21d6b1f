import { BackSide } from 'three';

import { createLayer, type Layer } from './layer';
import { MATERIAL_UNIFORMS, MERGED_INPUTS, mergePrimitives } from './merge-primitives';
import { getFigureModel } from '../model/figure';
import { LIGHTING_SHADER } from '../shaders/lighting-shader';
import { THEATER_SHADER } from '../shaders/theater-shader';
import type { StageUniforms } from '../shaders/uniforms';

/** The legs mirrored in the floor. It repaints the floor, so overlapping parts never add up. */
export function createReflectionLayer(uniforms: StageUniforms): Layer {
  const { feet, shins, thighs } = getFigureModel();
  return createLayer(mergePrimitives([feet, shins, thighs]), {
    uniforms: { ...uniforms, ...MATERIAL_UNIFORMS },
    side: BackSide,
    vertexShader: /* glsl */ `
      ${MERGED_INPUTS}
      ${LIGHTING_SHADER}
      const vec2 MATTE_FINISH = vec2(0.0);
      const vec2 VISIBILITY = vec2(0.7);
      out vec3 ray;
      out vec3 reflection;

      void main() {
        mat4 matrix = nodeMatrices[int(groupIndex)];
        vec3 point = (matrix * vec4(position, 1.0)).xyz;
        vec3 mirrored = point * vec3(1.0, -1.0, 1.0);
        ray = mirrored - eyePosition;
        vec3 toEye = normalize(ray) * vec3(-1.0, 1.0, -1.0);
        vec3 albedo = materialColors[int(materialIndex)];
        reflection = shadeSurface(albedo, MATTE_FINISH, mat3(matrix) * normal, toEye, VISIBILITY);
        gl_Position = viewProjection * vec4(mirrored, 1.0);
      }
    `,
    fragmentShader: /* glsl */ `
      ${THEATER_SHADER}
      const float MAX_OPACITY = 0.55;
      const float BRIGHTNESS = 0.55;
      // The range of heights above the floor over which the reflection fades out.
      const vec2 FADE_METERS = vec2(0.0, 0.95);
      in vec3 ray;
      in vec3 reflection;

      void main() {
        float height = -(eyePosition.y + ray.y);
        float opacity = MAX_OPACITY * square(1.0 - computeRamp(FADE_METERS, height));
        opacity *= 1.0 - firstPersonRatio;
        vec3 color = mix(shadeTheater(ray), BRIGHTNESS * reflection, opacity);
        outputColor = vec4(encodeColor(color) + computeDither(), 1.0);
      }
    `,
  });
}
