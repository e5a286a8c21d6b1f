/** The curtain and the lacquered floor, traced per pixel. The curtain always faces the camera. */
export const THEATER_SHADER = /* glsl */ `
  const vec3 DARKNESS_COLOR = vec3(0.0016, 0.0014, 0.0075);
  const vec3 CURTAIN_COLOR = vec3(0.03, 0.021, 0.125);
  const vec3 POOL_COLOR = vec3(0.115, 0.08, 0.26);
  const vec3 INLAY_COLOR = vec3(0.5, 0.3, 0.08);
  const float CURTAIN_DISTANCE = 1.9;
  const float RING_RADIUS = 0.82;

  // x runs along the curtain, y up from the floor.
  vec3 shadeCurtain(vec2 point, float foldContrast) {
    float phase = 21.0 * point.x + 1.9 * sin(5.3 * point.x + 0.16 * point.y) + sin(2.1 * point.x);
    float fold = sin(phase + 0.6 * cos(phase));
    vec2 offset = vec2(1.15 * point.x, point.y - spotlight.x) / spotlight.y;
    float light = 1.0 / square(1.0 + 0.7 * dot(offset, offset));
    // Haze in the middle of the beam flattens the folds behind the pattern.
    return CURTAIN_COLOR * light * (1.0 + foldContrast * (1.0 - 0.8 * light) * fold);
  }

  float computeFootShadow(vec2 point) {
    vec2 shoe = mat2(0.955, 0.296, -0.296, 0.955) * (vec2(abs(point.x), point.y) - vec2(0.15, 0.065));
    float contact = smoothstep(0.55, 1.5, length(shoe / vec2(0.075, 0.15)));
    vec2 right = vec2(audienceDirection.y, -audienceDirection.x);
    vec2 away = 0.57 * right - 0.82 * audienceDirection;
    float along = clamp(dot(point, away), 0.0, 1.4);
    float body = smoothstep(0.04, 0.34 + 0.15 * along, length(point - along * away));
    return mix(0.15, 1.0, contact) * mix(0.4 + 0.35 * along, 1.0, body);
  }

  float computeLineCoverage(float offset, float halfWidth, float pixelSize) {
    return clamp((halfWidth - abs(offset)) / pixelSize + 0.5, 0.0, min(1.0, 2.0 * halfWidth / pixelSize));
  }

  vec3 shadeFloor(vec2 point, float pixelSize) {
    float radius = length(point);
    float pool = 0.55 * (1.0 - smoothstep(0.0, 1.7, radius));
    pool = pool * pool + 0.5 * (1.0 - smoothstep(0.45, 1.12, radius));
    float inlay = computeLineCoverage(radius - RING_RADIUS, 0.007, pixelSize);
    inlay += 0.4 * computeLineCoverage(radius - RING_RADIUS + 0.05, 0.003, pixelSize);
    // In the juggler's own view the floor is behind the hands, so it is dimmed.
    float light = mix(computeFootShadow(point), 0.12, firstPersonRatio);
    return light * mix(POOL_COLOR * pool, INLAY_COLOR, 0.7 * inlay);
  }

  // Returns linear colour. The ray need not be a unit vector.
  vec3 shadeTheater(vec3 ray) {
    float eyeDepth = dot(eyePosition.xz, audienceDirection) + CURTAIN_DISTANCE;
    vec3 wallPoint = eyePosition + ray * eyeDepth / max(-dot(ray.xz, audienceDirection), 1e-3);
    vec2 floorPoint = eyePosition.xz + ray.xz * eyePosition.y / max(-ray.y, 1e-3);
    float pixelSize = fwidth(length(floorPoint)) + 1e-5;
    float across = dot(wallPoint.xz, vec2(audienceDirection.y, -audienceDirection.x));
    float height = abs(wallPoint.y);
    bool isFloor = wallPoint.y < 0.0;

    // Below the hem, the floor mirrors the curtain and blurs it with distance.
    vec3 color = shadeCurtain(vec2(across, height), isFloor ? 0.3 / (1.0 + 6.0 * height) : 0.42);
    color *= mix(0.4, isFloor ? 0.5 : 1.0, smoothstep(0.0, 0.5, height));
    if (isFloor) color += shadeFloor(floorPoint, pixelSize);
    return DARKNESS_COLOR * (1.0 - 0.55 * glowRatio) + color * (1.0 - 0.86 * glowRatio);
  }
`;
