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

  // In the juggler's own view only the hands are lit, and the forearms fade towards the elbows.
  float computeFirstPersonLight(int node) {
    if (node >= ${NODE_NAMES.indexOf('leftHand')}) return 1.0;
    return node >= FIRST_FOREARM ? smoothstep(-0.04, 0.16, position.y) : 0.0;
  }

  void main() {
    int node = int(groupIndex);
    worldPosition = (nodeMatrices[node] * vec4(position, 1.0)).xyz;
    worldNormal = mat3(nodeMatrices[node]) * normal;
    finish = materialFinishes[int(materialIndex)];
    albedo = materialColors[int(materialIndex)];
    if (node == HEAD) albedo = applyBlush(albedo);

    visibility = computeVisibility(worldPosition, worldNormal);
    // The key light is aimed at the chest and falls off towards the floor.
    visibility.x *= mix(0.62, 1.0, smoothstep(0.2, 1.3, worldPosition.y));
    objectLight = glowRatio > 0.0 ? glowRatio * computeObjectLight() : vec3(0.0);
    exposure = mix(1.0, computeFirstPersonLight(node), smoothstep(0.3, 0.85, firstPersonRatio));
    bool isHidden = node < FIRST_FOREARM && firstPersonRatio > 0.85;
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
    outputColor = vec4(mix(UNLIT_COLOR, color, exposure) + computeDither(), 1.0);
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
