import { BODY } from '@/domain/simulation';

/**
 * The first-person camera is behind the juggler, so the body fades out and only the arms remain.
 * Requires the node indices of `OCCLUSION_SHADER`.
 */
export const FIRST_PERSON_SHADER = /* glsl */ `
  // The range of firstPersonRatio over which the body fades out.
  const vec2 BODY_FADE_RATIOS = vec2(0.3, 0.85);
  // These lengths run along an upper arm, from the shoulder.
  const vec3 ELBOW_METERS = vec3(0.0, ${BODY.upperArmLength}, 0.0);
  const vec2 SLEEVE_FADE_METERS = vec2(-0.04, 0.26);
  const float STRETCH_END_METERS = 0.13;
  const float SLEEVE_STRETCH_FACTOR = 4.0;
  // Points an upper arm forward and up, so that it enters from the bottom of the picture.
  const mat3 UPPER_ARM_ROTATION = mat3(1.0, 0.0, 0.0, 0.0, 0.6, 0.8, 0.0, -0.8, 0.6);

  bool isBodyHidden() {
    return firstPersonRatio > BODY_FADE_RATIOS.y;
  }

  // Returns 1 for a fully lit vertex and 0 for one in the colour of the background.
  float computeExposure(int node, vec3 localPosition) {
    if (node >= FIRST_FOREARM) return 1.0;
    if (!isBodyHidden()) return 1.0 - computeRamp(BODY_FADE_RATIOS, firstPersonRatio);
    float fadeInRatio = smoothstep(BODY_FADE_RATIOS.y, 1.0, firstPersonRatio);
    return fadeInRatio * computeRamp(SLEEVE_FADE_METERS, localPosition.y);
  }

  // The true shoulder would hide the hand. This turns the upper arm about its elbow, and stretches
  // its shoulder end past the edge of the picture.
  vec3 computeFirstPersonPosition(int node, vec3 localPosition) {
    localPosition.y -= (SLEEVE_STRETCH_FACTOR - 1.0) * max(STRETCH_END_METERS - localPosition.y, 0.0);
    vec3 elbow = (nodeMatrices[node] * vec4(ELBOW_METERS, 1.0)).xyz;
    return elbow + UPPER_ARM_ROTATION * (localPosition - ELBOW_METERS);
  }
`;
