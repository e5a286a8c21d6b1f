/** The stage lights. They turn with the camera, so that every view is lit like the front one. */
export const LIGHTING_SHADER = /* glsl */ `
  const vec3 KEY_COLOR = vec3(1.08, 0.97, 0.82);
  const vec3 SKY_COLOR = vec3(0.22, 0.22, 0.37);
  const vec3 BOUNCE_COLOR = vec3(0.15, 0.095, 0.16);
  const vec3 COOL_RIM_COLOR = vec3(0.42, 0.58, 1.25);
  const vec3 WARM_RIM_COLOR = vec3(0.8, 0.36, 0.62);
  const vec3 GLOW_AMBIENT_TINT = vec3(0.075, 0.08, 0.15);

  // Directions have x to the right of the picture and z towards the audience.
  const vec3 KEY_DIRECTION = normalize(vec3(-0.56, 0.52, 0.66));
  const vec3 COOL_RIM_DIRECTION = normalize(vec3(0.9, 0.35, -0.2));
  const vec3 WARM_RIM_DIRECTION = normalize(vec3(-0.9, 0.2, -0.45));

  vec3 aimLight(vec3 direction) {
    vec2 right = vec2(audienceDirection.y, -audienceDirection.x);
    vec2 horizontal = direction.x * right + direction.z * audienceDirection;
    return vec3(horizontal.x, direction.y, horizontal.y);
  }

  // finish is gloss and translucency; visibility is that of the key light and of the sky.
  vec3 shadeSurface(vec3 albedo, vec2 finish, vec3 normal, vec3 toEye, vec2 visibility) {
    vec3 toKey = aimLight(KEY_DIRECTION);
    float incidence = dot(normal, toKey);
    float direct = visibility.x * smoothstep(-0.25, 1.15, incidence);
    float scattered = finish.y * smoothstep(-0.9, 0.5, incidence) * (1.0 - direct);
    vec3 ambient = visibility.y * mix(BOUNCE_COLOR, SKY_COLOR, 0.5 + 0.5 * normal.y);
    vec3 color = albedo * (ambient + KEY_COLOR * (direct + 0.3 * scattered * albedo));

    float alignment = max(dot(normal, normalize(toKey + toEye)), 0.0);
    float sharpness = square(finish.x);
    vec3 highlight = KEY_COLOR * mix(sqrt(albedo), vec3(1.0), sharpness);
    color += highlight * visibility.x * sharpness * pow(alignment, 8.0 + 110.0 * sharpness);
    color *= mix(vec3(1.0), GLOW_AMBIENT_TINT, glowRatio);

    float grazing = square(1.0 - clamp(dot(normal, toEye), 0.0, 1.0));
    vec3 rim = COOL_RIM_COLOR * max(dot(normal, aimLight(COOL_RIM_DIRECTION)), 0.0);
    rim += WARM_RIM_COLOR * max(dot(normal, aimLight(WARM_RIM_DIRECTION)), 0.0);
    return color + rim * grazing * visibility.y * (0.24 + 0.7 * albedo) * (1.0 - 0.6 * glowRatio);
  }
`;
