const CURTAIN_SHADER = /* glsl */ `
  const vec3 CURTAIN_COLOR = vec3(0.03, 0.021, 0.125);
  const float FOLD_WIDTH_METERS = 0.3;
  // Narrow folds look like banding, so their contrast rises from 0 over this range of widths.
  const vec2 FOLD_FADE_POINTS = vec2(12.0, 36.0);
  // The fraction of the contrast that is removed at the centre of the light, behind the pattern.
  const float CENTER_FLATTENING_RATIO = 0.8;

  // A wave from -1 to 1. The slower sines vary its period, and the cosine makes it asymmetric.
  float computeFoldWave(vec2 point) {
    float phase = FULL_TURN * point.x / FOLD_WIDTH_METERS;
    phase += 1.9 * sin(5.3 * point.x + 0.16 * point.y) + sin(2.1 * point.x);
    return sin(phase + 0.6 * cos(phase));
  }

  // point is in metres: x along the curtain and y above the floor.
  vec3 shadeCurtain(vec2 point, float foldContrast) {
    vec2 offset = vec2(1.15 * point.x, point.y - spotlightHeight) / spotlightRadius;
    float light = 1.0 / square(1.0 + 0.7 * dot(offset, offset));
    foldContrast *= computeRamp(FOLD_FADE_POINTS, FOLD_WIDTH_METERS * pointsPerMeter);
    foldContrast *= 1.0 - CENTER_FLATTENING_RATIO * light;
    return CURTAIN_COLOR * light * (1.0 + foldContrast * computeFoldWave(point));
  }
`;

// Each point is an x-z position on the floor, in metres.
const FLOOR_SHADER = /* glsl */ `
  const vec3 FLOOR_COLOR = vec3(0.115, 0.08, 0.26);
  const vec3 INLAY_COLOR = vec3(0.5, 0.3, 0.08);
  // The two inlaid circles: radius and half width in metres, and opacity.
  const vec3 OUTER_INLAY = vec3(0.82, 0.007, 0.7);
  const vec3 INNER_INLAY = vec3(0.77, 0.003, 0.28);
  // The radii between which each of the two floor lights fades out.
  const vec2 WIDE_LIGHT_METERS = vec2(0.0, 1.7);
  const vec2 NARROW_LIGHT_METERS = vec2(0.45, 1.12);
  // In the first-person view the floor is behind the hands, so it is dimmed.
  const float FIRST_PERSON_FLOOR_LIGHT = 0.12;
  // The footprint of the left shoe. The rotation removes its toe-out angle.
  const vec2 SHOE_CENTER_METERS = vec2(0.15, 0.065);
  const vec2 SHOE_RADII_METERS = vec2(0.075, 0.15);
  const mat2 SHOE_ROTATION = mat2(0.955, 0.296, -0.296, 0.955);
  // Opposite to the key light: x to the right of the picture and y towards the camera.
  const vec2 BODY_SHADOW_DIRECTION = vec2(0.57, -0.82);
  const float BODY_SHADOW_LENGTH_METERS = 1.4;

  // Both shadow functions return the fraction of the light that remains.
  float computeShoeShadow(vec2 point) {
    vec2 offset = SHOE_ROTATION * (vec2(abs(point.x), point.y) - SHOE_CENTER_METERS);
    return mix(0.15, 1.0, smoothstep(0.55, 1.5, length(offset / SHOE_RADII_METERS)));
  }

  // A band that becomes wider and lighter with the distance from the feet.
  float computeBodyShadow(vec2 point) {
    vec2 direction = rotateToCamera(BODY_SHADOW_DIRECTION);
    float axialMeters = clamp(dot(point, direction), 0.0, BODY_SHADOW_LENGTH_METERS);
    float lateralMeters = distance(point, axialMeters * direction);
    float edgeRatio = smoothstep(0.04, 0.34 + 0.15 * axialMeters, lateralMeters);
    return mix(0.4 + 0.35 * axialMeters, 1.0, edgeRatio);
  }

  // Antialiased: a line that is thinner than a pixel becomes fainter.
  float computeInlayOpacity(vec3 inlay, float radius, float metersPerPixel) {
    float coverage = (inlay.y - abs(radius - inlay.x)) / metersPerPixel + 0.5;
    return inlay.z * clamp(coverage, 0.0, min(1.0, 2.0 * inlay.y / metersPerPixel));
  }

  vec3 shadeFloor(vec2 point, float metersPerPixel) {
    float radius = length(point);
    float light = 0.3 * square(1.0 - computeRamp(WIDE_LIGHT_METERS, radius));
    light += 0.5 * (1.0 - computeRamp(NARROW_LIGHT_METERS, radius));
    float inlayOpacity = computeInlayOpacity(OUTER_INLAY, radius, metersPerPixel);
    inlayOpacity += computeInlayOpacity(INNER_INLAY, radius, metersPerPixel);
    float shadow = computeShoeShadow(point) * computeBodyShadow(point);
    vec3 color = mix(FLOOR_COLOR * light, INLAY_COLOR, inlayOpacity);
    return color * mix(shadow, FIRST_PERSON_FLOOR_LIGHT, firstPersonRatio);
  }
`;

/**
 * The curtain and the glossy floor have no geometry: each pixel intersects its view ray with two
 * planes. The curtain always faces the camera.
 */
export const THEATER_SHADER = /* glsl */ `
  ${CURTAIN_SHADER}
  ${FLOOR_SHADER}
  const vec3 AMBIENT_COLOR = vec3(0.0016, 0.0014, 0.0075);
  const float CURTAIN_DISTANCE_METERS = 1.9;
  const float CURTAIN_FOLD_CONTRAST = 0.42;
  const float REFLECTION_BRIGHTNESS = 0.5;
  // The curtain darkens towards the floor over this range of heights.
  const vec2 HEM_SHADOW_METERS = vec2(0.0, 0.5);
  const float HEM_BRIGHTNESS = 0.4;
  const float GLOW_AMBIENT_BRIGHTNESS = 0.45;
  const float GLOW_THEATER_BRIGHTNESS = 0.14;
  // Avoids a division by 0 for a ray that is parallel to a plane.
  const float MIN_RAY_COMPONENT = 1e-3;

  // Returns linear colour. ray points away from the camera and may have any length.
  vec3 shadeTheater(vec3 ray) {
    float curtainDepth = dot(eyePosition.xz, cameraDirection) + CURTAIN_DISTANCE_METERS;
    float rayDepth = max(-dot(ray.xz, cameraDirection), MIN_RAY_COMPONENT);
    vec3 curtainPoint = eyePosition + ray * curtainDepth / rayDepth;
    vec2 floorPoint = eyePosition.xz + ray.xz * eyePosition.y / max(-ray.y, MIN_RAY_COMPONENT);
    float metersPerPixel = fwidth(length(floorPoint)) + 1e-5;
    float curtainX = dot(curtainPoint.xz, rotateToCamera(vec2(1.0, 0.0)));
    float height = abs(curtainPoint.y);
    bool isFloor = curtainPoint.y < 0.0;

    // The floor reflects the curtain, with a contrast that falls with the reflected height.
    float foldContrast = isFloor ? 0.3 / (1.0 + 6.0 * height) : CURTAIN_FOLD_CONTRAST;
    float brightness = isFloor ? REFLECTION_BRIGHTNESS : 1.0;
    vec3 color = shadeCurtain(vec2(curtainX, height), foldContrast);
    color *= mix(HEM_BRIGHTNESS, brightness, computeRamp(HEM_SHADOW_METERS, height));
    if (isFloor) color += shadeFloor(floorPoint, metersPerPixel);
    color *= mix(1.0, GLOW_THEATER_BRIGHTNESS, glowRatio);
    return color + AMBIENT_COLOR * mix(1.0, GLOW_AMBIENT_BRIGHTNESS, glowRatio);
  }
`;
