import { createLayer, type Layer } from './layer';
import { MATERIAL_UNIFORMS, MERGED_INPUTS, mergePrimitives } from './merge-primitives';
import { getFigureModel, NODE_NAMES } from '../model/figure';
import { FIRST_PERSON_SHADER } from '../shaders/first-person-shader';
import { LIGHTING_SHADER } from '../shaders/lighting-shader';
import { OCCLUSION_SHADER } from '../shaders/occlusion-shader';
import type { StageUniforms } from '../shaders/uniforms';

const vertexShader = /* glsl */ `
  ${MERGED_INPUTS}
  ${LIGHTING_SHADER}
  ${OCCLUSION_SHADER}
  ${FIRST_PERSON_SHADER}
  // The left cheek, relative to HEAD_CENTER.
  const vec3 CHEEK_METERS = vec3(0.082, -0.028, 0.092);
  const vec2 BLUSH_FADE_METERS = vec2(0.005, 0.045);
  const vec3 BLUSH_TINT = vec3(1.0, 0.68, 0.72);
  const float OBJECT_LIGHT_INTENSITY = 0.075;
  const float OBJECT_LIGHT_WHITENESS = 0.08;
  // Limits the brightness next to an object, where inverse-square light would be unbounded.
  const float OBJECT_LIGHT_RADIUS_METERS = 0.187;
  // The key light falls to KEY_FLOOR_BRIGHTNESS over this range of heights.
  const vec2 KEY_FALLOFF_METERS = vec2(0.2, 1.3);
  const float KEY_FLOOR_BRIGHTNESS = 0.62;
  // Beyond the far plane, so a triangle with this position is not drawn.
  const vec4 CLIPPED_POSITION = vec4(0.0, 0.0, 2.0, 1.0);
  out vec3 worldPosition;
  out vec3 worldNormal;
  out vec3 albedo;
  out vec2 finish;
  out vec2 visibility;
  out vec3 objectLight;
  out float exposure;

  // In Glow lighting, each object that is not dimmed is a point light.
  vec3 computeObjectLight() {
    vec3 light = vec3(0.0);
    for (int index = 0; index < objectCount; index++) {
      vec3 offset = objectPositions[index] - worldPosition;
      float incidence = smoothstep(-0.3, 1.0, dot(worldNormal, normalize(offset)));
      vec3 color = mix(objectColors[index].rgb, vec3(1.0), OBJECT_LIGHT_WHITENESS);
      float squaredDistance = square(OBJECT_LIGHT_RADIUS_METERS) + dot(offset, offset);
      light += color * objectColors[index].a * incidence * OBJECT_LIGHT_INTENSITY / squaredDistance;
    }
    return light;
  }

  // Weighted by translucency, so that it tints the skin and not the moustache.
  vec3 applyBlush(vec3 color) {
    float cheekDistance = distance(vec3(abs(position.x), position.yz), HEAD_CENTER + CHEEK_METERS);
    float blushRatio = finish.y * (1.0 - computeRamp(BLUSH_FADE_METERS, cheekDistance));
    return color * mix(vec3(1.0), BLUSH_TINT, blushRatio);
  }

  void main() {
    int node = int(groupIndex);
    worldPosition = (nodeMatrices[node] * vec4(position, 1.0)).xyz;
    worldNormal = mat3(nodeMatrices[node]) * normal;
    if (isBodyHidden() && node < FIRST_FOREARM) {
      worldPosition = computeFirstPersonPosition(node, position);
      worldNormal = UPPER_ARM_ROTATION * normal;
    }
    finish = materialFinishes[int(materialIndex)];
    albedo = materialColors[int(materialIndex)];
    if (node == HEAD) albedo = applyBlush(albedo);

    visibility = computeVisibility(worldPosition, worldNormal);
    visibility.x *= mix(KEY_FLOOR_BRIGHTNESS, 1.0, computeRamp(KEY_FALLOFF_METERS, worldPosition.y));
    objectLight = glowRatio > 0.0 ? glowRatio * computeObjectLight() : vec3(0.0);
    exposure = computeExposure(node, position);
    bool isHidden = isBodyHidden() && node < FIRST_UPPER_ARM;
    gl_Position = isHidden ? CLIPPED_POSITION : viewProjection * vec4(worldPosition, 1.0);
  }
`;

const fragmentShader = /* glsl */ `
  ${LIGHTING_SHADER}
  // The encoded colour of the dark part of the backdrop in Stage lighting. Glow halves it.
  const vec3 UNLIT_COLOR = vec3(0.085, 0.075, 0.16);
  in vec3 worldPosition;
  in vec3 worldNormal;
  in vec3 albedo;
  in vec2 finish;
  in vec2 visibility;
  in vec3 objectLight;
  in float exposure;

  void main() {
    vec3 toEye = normalize(eyePosition - worldPosition);
    vec3 color = shadeSurface(albedo, finish, normalize(worldNormal), toEye, visibility);
    color = encodeColor(color + (albedo + 0.015) * objectLight);
    vec3 unlitColor = UNLIT_COLOR * (1.0 - 0.5 * glowRatio);
    outputColor = vec4(mix(unlitColor, color, exposure) + computeDither(), 1.0);
  }
`;

/** The whole juggler in one draw call: each vertex follows the matrix of its rigid node. */
export function createFigureLayer(uniforms: StageUniforms): Layer {
  const model = getFigureModel();
  return createLayer(mergePrimitives(NODE_NAMES.map((name) => model[name])), {
    uniforms: { ...uniforms, ...MATERIAL_UNIFORMS },
    vertexShader,
    fragmentShader,
  });
}
