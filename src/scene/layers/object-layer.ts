import { InstancedBufferGeometry } from 'three';

import type { ObjectType } from '@/domain/simulation';

import { createLayer, replaceGeometry, type Layer } from './layer';
import { MATERIAL_UNIFORMS, MERGED_INPUTS, mergePrimitives } from './merge-primitives';
import { createObjectModel } from '../model/objects';
import { LIGHTING_SHADER } from '../shaders/lighting-shader';
import type { StageUniforms } from '../shaders/uniforms';

const vertexShader = /* glsl */ `
  ${MERGED_INPUTS}
  out vec3 worldPosition;
  out vec3 worldNormal;
  out vec3 albedo;
  out vec2 finish;
  out vec4 objectColor;

  void main() {
    int material = int(materialIndex);
    vec4 rotation = objectRotations[gl_InstanceID];
    worldPosition = objectPositions[gl_InstanceID] + objectScale * rotateVector(rotation, position);
    worldNormal = rotateVector(rotation, normal);
    objectColor = objectColors[gl_InstanceID];
    albedo = material == OBJECT_SHELL ? objectColor.rgb : materialColors[material];
    finish = materialFinishes[material];
    gl_Position = viewProjection * vec4(worldPosition, 1.0);
  }
`;

const fragmentShader = /* glsl */ `
  ${LIGHTING_SHADER}
  // Cancels the warmth of the key light, so that objects match their colours in the interface.
  const vec3 WHITE_BALANCE = vec3(0.88, 0.98, 1.0);
  const vec3 DIMMED_COLOR = vec3(0.05, 0.045, 0.1);
  const float DIMMED_BRIGHTNESS = 0.08;
  // Objects receive no shadows.
  const vec2 VISIBILITY = vec2(0.9, 1.0);
  in vec3 worldPosition;
  in vec3 worldNormal;
  in vec3 albedo;
  in vec2 finish;
  in vec4 objectColor;

  // In both functions, centerRatio falls from 1 where the surface faces the camera to 0 at its edge.
  vec3 computeEmission(float centerRatio) {
    // A little emission keeps objects brighter than the figure in Stage lighting too.
    vec3 stageEmission = (0.02 + 0.15 * centerRatio) * albedo;
    // The inner light is whiter at the centre, and dark parts of the object block it.
    vec3 innerLight = 0.7 * (1.0 + centerRatio) * objectColor.rgb + 0.4 * square(centerRatio);
    float transmission = max(albedo.r, max(albedo.g, albedo.b));
    return mix(stageEmission, transmission * innerLight, glowRatio);
  }

  vec3 dimColor(vec3 color, float centerRatio) {
    return DIMMED_COLOR * (0.5 + centerRatio) + DIMMED_BRIGHTNESS * min(color, 1.0);
  }

  void main() {
    vec3 normal = normalize(worldNormal);
    vec3 toEye = normalize(eyePosition - worldPosition);
    float centerRatio = square(max(dot(normal, toEye), 0.0));
    vec3 color = WHITE_BALANCE * shadeSurface(albedo, finish, normal, toEye, VISIBILITY);
    color += computeEmission(centerRatio);
    color = mix(dimColor(color, centerRatio), color, objectColor.a);
    outputColor = vec4(encodeColor(color), 1.0);
  }
`;

/** One instance per object. It draws nothing before `setObjectModel`. */
export function createObjectLayer(uniforms: StageUniforms): Layer {
  return createLayer(new InstancedBufferGeometry(), {
    uniforms: { ...uniforms, ...MATERIAL_UNIFORMS },
    vertexShader,
    fragmentShader,
  });
}

export function setObjectModel(layer: Layer, objectType: ObjectType): void {
  replaceGeometry(layer, mergePrimitives([createObjectModel(objectType)]));
}
