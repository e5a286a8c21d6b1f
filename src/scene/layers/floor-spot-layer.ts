import { createLayer, createQuadGeometry, OVERLAY_BLENDING, type Layer } from './layer';
import { SPRITE_FRAGMENT_SHADER, SPRITE_VERTEX_DECLARATIONS } from '../shaders/sprite-shader';
import type { StageUniforms } from '../shaders/uniforms';

/** Under each object: a shadow in Stage lighting, a disc of its light in Glow. */
export function createFloorSpotLayer(uniforms: StageUniforms): Layer {
  return createLayer(createQuadGeometry(), {
    ...OVERLAY_BLENDING,
    uniforms,
    fragmentShader: SPRITE_FRAGMENT_SHADER,
    vertexShader: /* glsl */ `
      ${SPRITE_VERTEX_DECLARATIONS}
      const vec4 SHADOW_TINT = vec4(0.0, 0.0, 0.0, 0.55);
      const float LIGHT_BRIGHTNESS = 0.5;
      const float LIGHT_CONCENTRATION = 3.0;
      // The radius in metres for an object on the floor, and its growth per metre of height.
      const vec2 SHADOW_RADIUS = vec2(0.06, 0.04);
      const vec2 LIGHT_RADIUS = vec2(0.5, 0.12);
      const float HALF_STRENGTH_HEIGHT_METERS = 1.41;
      const float FLOOR_OFFSET_METERS = 0.002;

      void main() {
        vec3 center = objectPositions[gl_InstanceID];
        vec4 color = objectColors[gl_InstanceID];
        float strength = 1.0 / (1.0 + square(center.y / HALF_STRENGTH_HEIGHT_METERS));
        vec2 radius = mix(SHADOW_RADIUS, LIGHT_RADIUS, glowRatio);
        vec4 lightTint = vec4(LIGHT_BRIGHTNESS * color.a * color.rgb, 0.0);
        corner = position.xy;
        tint = strength * mix(SHADOW_TINT, lightTint, glowRatio);
        concentration = LIGHT_CONCENTRATION * glowRatio;
        vec2 point = center.xz + (radius.x + radius.y * center.y) * vec2(corner.x, -corner.y);
        gl_Position = viewProjection * vec4(point.x, FLOOR_OFFSET_METERS, point.y, 1.0);
      }
    `,
  });
}
