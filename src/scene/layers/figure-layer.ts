import { BODY } from '@/domain/simulation';

import { createLayer, type Layer } from './layer';
import { LIGHTING_SHADER } from './lighting-shader';
import { MATERIAL_UNIFORMS, MERGED_INPUTS, mergePrimitives } from './merge-primitives';
import { OCCLUSION_SHADER } from './occlusion-shader';
import type { StageUniforms } from './uniforms';
import { getFigureModel, NODE_NAMES } from '../model/figure';

const vertexShader = /* glsl */ `
  ${MERGED_INPUTS}
  ${LIGHTING_SHADER}
  ${OCCLUSION_SHADER}
  // Above this firstPersonRatio only the arms are drawn.
  const float BODY_CUTOFF_RATIO = 0.85;
  out vec3 worldPosition;
  out vec3 worldNormal;
  out vec3 albedo;
  out vec2 finish;
  out vec2 visibility;
  out vec3 objectLight;
  out float exposure;

  vec3 computeObjectLight() {
    vec3 light = vec3(0.0);
    for (int index = 0; index < objectCount; index++) {
      vec3 offset = objectPositions[index] - worldPosition;
      float incidence = smoothstep(-0.3, 1.0, dot(worldNormal, normalize(offset)));
      vec3 color = mix(objectColors[index].rgb, vec3(1.0), 0.08) * objectColors[index].a;
      light += color * incidence * 0.075 / (0.035 + dot(offset, offset));
    }
    return light;
  }

  vec3 applyBlush(vec3 color) {
    vec3 offset = vec3(abs(position.x), position.yz) - HEAD_CENTER - vec3(0.082, -0.028, 0.092);
    float blush = finish.y * (1.0 - smoothstep(0.005, 0.045, length(offset)));
    return color * mix(vec3(1.0), vec3(1.0, 0.68, 0.72), blush);
  }

  // In the juggler's own view only the arms are lit, and they fade towards the shoulders.
  float computeFirstPersonLight(int node) {
    if (node >= FIRST_FOREARM) return 1.0;
    if (node < FIRST_UPPER_ARM) return 0.0;
    return smoothstep(0.0, 0.28, position.y) * smoothstep(BODY_CUTOFF_RATIO, 1.0, firstPersonRatio);
  }

  // The true shoulders would hide the hands, so an upper arm rises from the bottom of the picture.
  void placeFirstPersonUpperArm(int node) {
    const mat3 rotation = mat3(1.0, 0.0, 0.0, 0.0, 0.6, 0.8, 0.0, -0.8, 0.6);
    const vec3 elbow = vec3(0.0, ${BODY.upperArmLength}, 0.0);
    worldPosition = (nodeMatrices[node] * vec4(elbow, 1.0)).xyz + rotation * (position - elbow);
    worldNormal = rotation * normal;
  }

  void main() {
    int node = int(groupIndex);
    worldPosition = (nodeMatrices[node] * vec4(position, 1.0)).xyz;
    worldNormal = mat3(nodeMatrices[node]) * normal;
    bool isFirstPerson = firstPersonRatio > BODY_CUTOFF_RATIO;
    if (isFirstPerson && node >= FIRST_UPPER_ARM && node < FIRST_FOREARM) placeFirstPersonUpperArm(node);
    finish = materialFinishes[int(materialIndex)];
    albedo = materialColors[int(materialIndex)];
    if (node == HEAD) albedo = applyBlush(albedo);

    visibility = computeVisibility(worldPosition, worldNormal);
    // The key light is aimed at the chest and falls off towards the floor.
    visibility.x *= mix(0.62, 1.0, smoothstep(0.2, 1.3, worldPosition.y));
    objectLight = glowRatio > 0.0 ? glowRatio * computeObjectLight() : vec3(0.0);
    float fadeRatio = smoothstep(0.3, BODY_CUTOFF_RATIO, firstPersonRatio);
    exposure = mix(1.0, computeFirstPersonLight(node), fadeRatio);
    bool isHidden = isFirstPerson && node < FIRST_UPPER_ARM;
    gl_Position = isHidden ? vec4(0.0, 0.0, 2.0, 1.0) : viewProjection * vec4(worldPosition, 1.0);
  }
`;

const fragmentShader = /* glsl */ `
  ${LIGHTING_SHADER}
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
