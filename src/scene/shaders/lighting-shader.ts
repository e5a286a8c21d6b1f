/**
 * One warm key light, ambient light from above and below, and two rim lights that outline a shape
 * from behind. They turn with the camera, so that every view is lit like the front view.
 */
export const LIGHTING_SHADER = /* glsl */ `
  const vec3 KEY_COLOR = vec3(1.08, 0.97, 0.82);
  const vec3 UPPER_AMBIENT_COLOR = vec3(0.22, 0.22, 0.37);
  const vec3 LOWER_AMBIENT_COLOR = vec3(0.15, 0.095, 0.16);
  const vec3 COOL_RIM_COLOR = vec3(0.42, 0.58, 1.25);
  const vec3 WARM_RIM_COLOR = vec3(0.8, 0.36, 0.62);
  // Glow lighting multiplies the key and ambient lights, and the rim lights, by these.
  const vec3 GLOW_LIGHT_TINT = vec3(0.075, 0.08, 0.15);
  const float GLOW_RIM_BRIGHTNESS = 0.4;

  // Towards each light, with x to the right of the picture and z towards the camera.
  const vec3 KEY_DIRECTION = normalize(vec3(-0.56, 0.52, 0.66));
  const vec3 COOL_RIM_DIRECTION = normalize(vec3(0.9, 0.35, -0.2));
  const vec3 WARM_RIM_DIRECTION = normalize(vec3(-0.9, 0.2, -0.45));

  // Ranges of the cosine of incidence. A negative start lets light wrap around a curved surface.
  const vec2 DIFFUSE_COSINES = vec2(-0.25, 1.15);
  const vec2 SCATTERING_COSINES = vec2(-0.9, 0.5);
  const float SCATTERING_STRENGTH = 0.3;
  const float MATTE_SPECULAR_EXPONENT = 8.0;
  const float GLOSSY_SPECULAR_EXPONENT = 118.0;

  vec3 aimLight(vec3 direction) {
    vec2 horizontal = rotateToCamera(direction.xz);
    return vec3(horizontal.x, direction.y, horizontal.y);
  }

  // A translucent surface also scatters light, tinted by its albedo, into its unlit side.
  vec3 computeDiffuseLight(vec3 albedo, float translucency, float cosine, float keyVisibility) {
    float direct = keyVisibility * computeRamp(DIFFUSE_COSINES, cosine);
    float scattered = translucency * computeRamp(SCATTERING_COSINES, cosine) * (1.0 - direct);
    return KEY_COLOR * (direct + SCATTERING_STRENGTH * scattered * albedo);
  }

  // The Blinn-Phong model. halfway bisects the directions to the key light and to the camera.
  vec3 computeHighlight(vec3 albedo, float gloss, vec3 normal, vec3 halfway) {
    float sharpness = square(gloss);
    float exponent = mix(MATTE_SPECULAR_EXPONENT, GLOSSY_SPECULAR_EXPONENT, sharpness);
    vec3 tint = mix(sqrt(albedo), vec3(1.0), sharpness);
    return KEY_COLOR * tint * sharpness * pow(max(dot(normal, halfway), 0.0), exponent);
  }

  // Strongest at the silhouette. The constant reflectance keeps the outline of dark cloth visible.
  vec3 computeRimLight(vec3 albedo, vec3 normal, vec3 toEye) {
    float silhouetteRatio = square(1.0 - clamp(dot(normal, toEye), 0.0, 1.0));
    vec3 light = COOL_RIM_COLOR * max(dot(normal, aimLight(COOL_RIM_DIRECTION)), 0.0);
    light += WARM_RIM_COLOR * max(dot(normal, aimLight(WARM_RIM_DIRECTION)), 0.0);
    vec3 reflectance = 0.24 + 0.7 * albedo;
    return light * silhouetteRatio * reflectance * mix(1.0, GLOW_RIM_BRIGHTNESS, glowRatio);
  }

  // Returns linear colour. albedo is the unlit colour, finish is (gloss, translucency), and
  // visibility is the unshadowed fraction of (key light, ambient light).
  vec3 shadeSurface(vec3 albedo, vec2 finish, vec3 normal, vec3 toEye, vec2 visibility) {
    vec3 toKey = aimLight(KEY_DIRECTION);
    vec3 light = visibility.y * mix(LOWER_AMBIENT_COLOR, UPPER_AMBIENT_COLOR, 0.5 + 0.5 * normal.y);
    light += computeDiffuseLight(albedo, finish.y, dot(normal, toKey), visibility.x);
    vec3 color = albedo * light;
    color += visibility.x * computeHighlight(albedo, finish.x, normal, normalize(toKey + toEye));
    color *= mix(vec3(1.0), GLOW_LIGHT_TINT, glowRatio);
    return color + visibility.y * computeRimLight(albedo, normal, toEye);
  }
`;
