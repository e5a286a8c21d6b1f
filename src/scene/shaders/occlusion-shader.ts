import { BALL, BODY } from '@/domain/simulation';

import { NODE_NAMES } from '../model/figure';
import { HEAD_CENTER } from '../model/proportions';

/**
 * Soft shadows without a shadow map: each vertex is tested against a few capsules (line segments
 * with a radius) inside the body, and against a sphere per object. Requires `LIGHTING_SHADER`.
 */
export const OCCLUSION_SHADER = /* glsl */ `
  const int TORSO = ${NODE_NAMES.indexOf('torso')};
  const int HEAD = ${NODE_NAMES.indexOf('head')};
  const int FIRST_UPPER_ARM = ${NODE_NAMES.indexOf('leftUpperArm')};
  const int FIRST_FOREARM = ${NODE_NAMES.indexOf('leftForearm')};
  const vec3 HEAD_CENTER = vec3(0.0, ${HEAD_CENTER.y}, ${HEAD_CENTER.z});

  // Each size is a length along the y axis of a node and a radius, in metres.
  const vec2 HEAD_SIZE = vec2(0.06, 0.105);
  const vec2 TORSO_SIZE = vec2(0.4, 0.1);
  const vec2 UPPER_ARM_SIZE = vec2(${BODY.upperArmLength}, 0.043);
  const vec2 FOREARM_SIZE = vec2(${BODY.forearmLength - 0.06}, 0.03);
  const float OBJECT_RADIUS_METERS = ${0.85 * BALL.radius};
  // The soft edge of a shadow widens with the distance to the capsule.
  const float MIN_PENUMBRA_METERS = 0.015;
  const float PENUMBRA_SLOPE = 0.16;
  const float SHADOW_OPACITY = 0.85;

  // Returns the fraction of the segment from start along axis that is nearest to the origin.
  float findNearestRatio(vec3 start, vec3 axis) {
    return clamp(-dot(start, axis) / (dot(axis, axis) + 1e-6), 0.0, 1.0);
  }

  // In these three functions, start is relative to the shaded point.
  float computeKeyVisibility(vec3 toKey, vec3 start, vec3 axis, float radius) {
    vec3 projectedAxis = axis - toKey * dot(axis, toKey);
    vec3 nearest = start + findNearestRatio(start, projectedAxis) * axis;
    float depth = max(dot(nearest, toKey), 0.0);
    float penumbra = MIN_PENUMBRA_METERS + PENUMBRA_SLOPE * depth;
    float litRatio = smoothstep(-penumbra, penumbra, distance(nearest, depth * toKey) - radius);
    return mix(1.0, litRatio, SHADOW_OPACITY * smoothstep(0.0, radius, depth));
  }

  float computeAmbientVisibility(vec3 normal, vec3 start, vec3 axis, float radius) {
    vec3 nearest = start + findNearestRatio(start, axis) * axis;
    float axisDistance = max(length(nearest), radius);
    return 1.0 - max(dot(normal, nearest) / axisDistance, 0.0) * square(radius / axisDistance);
  }

  vec2 occludeByCapsule(vec3 normal, vec3 toKey, vec3 start, vec3 axis, float radius) {
    return vec2(
      computeKeyVisibility(toKey, start, axis, radius),
      computeAmbientVisibility(normal, start, axis, radius)
    );
  }

  vec2 occludeByNode(vec3 point, vec3 normal, vec3 toKey, int node, vec3 start, vec2 size) {
    vec3 worldStart = (nodeMatrices[node] * vec4(start, 1.0)).xyz;
    vec3 axis = size.x * nodeMatrices[node][1].xyz;
    return occludeByCapsule(normal, toKey, worldStart - point, axis, size.y);
  }

  // Returns the visibility parameter of shadeSurface.
  vec2 computeVisibility(vec3 point, vec3 normal) {
    vec3 toKey = aimLight(KEY_DIRECTION);
    vec2 visibility = occludeByNode(point, normal, toKey, HEAD, HEAD_CENTER, HEAD_SIZE);
    for (int side = 0; side < 2; side++) {
      // The torso is wider than it is deep, so it has one capsule on each side.
      vec3 torsoStart = vec3(side == 0 ? -0.04 : 0.04, -0.05, 0.0);
      int upperArm = FIRST_UPPER_ARM + side;
      int forearm = FIRST_FOREARM + side;
      visibility *= occludeByNode(point, normal, toKey, TORSO, torsoStart, TORSO_SIZE);
      visibility *= occludeByNode(point, normal, toKey, upperArm, vec3(0.0), UPPER_ARM_SIZE);
      visibility *= occludeByNode(point, normal, toKey, forearm, vec3(0.0), FOREARM_SIZE);
    }
    for (int index = 0; index < objectCount; index++) {
      vec3 center = objectPositions[index] - point;
      visibility *= occludeByCapsule(normal, toKey, center, vec3(0.0), OBJECT_RADIUS_METERS);
    }
    return visibility;
  }
`;
