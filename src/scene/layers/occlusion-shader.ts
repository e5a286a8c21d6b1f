import { BALL, BODY } from '@/domain/simulation';

import { NODE_NAMES } from '../model/figure';
import { HEAD_CENTER } from '../model/proportions';

/**
 * Soft shadows and ambient occlusion without a shadow map: each vertex is tested against capsules
 * that lie inside the body, and against the objects. Needs `LIGHTING_SHADER`.
 */
export const OCCLUSION_SHADER = /* glsl */ `
  const int TORSO = ${NODE_NAMES.indexOf('torso')};
  const int HEAD = ${NODE_NAMES.indexOf('head')};
  const int FIRST_UPPER_ARM = ${NODE_NAMES.indexOf('leftUpperArm')};
  const int FIRST_FOREARM = ${NODE_NAMES.indexOf('leftForearm')};
  const vec3 HEAD_CENTER = vec3(0.0, ${HEAD_CENTER.y}, ${HEAD_CENTER.z});

  // start is relative to the shaded point. Returns the visibility of the key light and of the sky.
  vec2 occludeByCapsule(vec3 normal, vec3 toKey, vec3 start, vec3 axis, float radius) {
    vec3 across = axis - toKey * dot(axis, toKey);
    float alongRatio = clamp(-dot(start, across) / (dot(across, across) + 1e-6), 0.0, 1.0);
    vec3 blocker = start + alongRatio * axis;
    float depth = max(dot(blocker, toKey), 0.0);
    float penumbra = 0.015 + 0.16 * depth;
    float clearance = smoothstep(-penumbra, penumbra, length(blocker - depth * toKey) - radius);
    float key = mix(1.0, clearance, 0.85 * smoothstep(0.0, radius, depth));

    vec3 nearest = start + clamp(-dot(start, axis) / (dot(axis, axis) + 1e-6), 0.0, 1.0) * axis;
    float gap = max(length(nearest), radius);
    return vec2(key, 1.0 - max(dot(normal, nearest) / gap, 0.0) * square(radius / gap));
  }

  vec2 occludeByNode(vec3 point, vec3 normal, vec3 toKey, int node, vec3 start, vec2 size) {
    vec3 worldStart = (nodeMatrices[node] * vec4(start, 1.0)).xyz;
    vec3 axis = size.x * nodeMatrices[node][1].xyz;
    return occludeByCapsule(normal, toKey, worldStart - point, axis, size.y);
  }

  vec2 computeVisibility(vec3 point, vec3 normal) {
    // Each size is a length along the node's y axis and a radius.
    const vec2 headSize = vec2(0.06, 0.105);
    const vec2 torsoSize = vec2(0.4, 0.1);
    const vec2 upperArmSize = vec2(${BODY.upperArmLength}, 0.043);
    const vec2 forearmSize = vec2(${BODY.forearmLength - 0.06}, 0.03);
    vec3 toKey = aimLight(KEY_DIRECTION);

    vec2 visibility = occludeByNode(point, normal, toKey, HEAD, HEAD_CENTER, headSize);
    for (int side = 0; side < 2; side++) {
      vec3 torsoStart = vec3(0.08 * float(side) - 0.04, -0.05, 0.0);
      int upperArm = FIRST_UPPER_ARM + side;
      int forearm = FIRST_FOREARM + side;
      visibility *= occludeByNode(point, normal, toKey, TORSO, torsoStart, torsoSize);
      visibility *= occludeByNode(point, normal, toKey, upperArm, vec3(0.0), upperArmSize);
      visibility *= occludeByNode(point, normal, toKey, forearm, vec3(0.0), forearmSize);
    }
    for (int index = 0; index < objectCount; index++) {
      vec3 center = objectPositions[index] - point;
      visibility *= occludeByCapsule(normal, toKey, center, vec3(0.0), ${0.85 * BALL.radius});
    }
    return visibility;
  }
`;
