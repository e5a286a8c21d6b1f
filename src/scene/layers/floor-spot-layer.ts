import { createLayer, createQuadGeometry, OVERLAY_BLENDING, type Layer } from './layer';
import { SPRITE_FRAGMENT_SHADER, SPRITE_VERTEX_DECLARATIONS } from './sprite-shader';
import type { StageUniforms } from './uniforms';

/** Under each object: a shadow in Stage lighting, a pool of its colour in Glow. */
export function createFloorSpotLayer(uniforms: StageUniforms): Layer {
  return createLayer(createQuadGeometry(), {
    ...OVERLAY_BLENDING,
    uniforms,
    fragmentShader: SPRITE_FRAGMENT_SHADER,
    vertexShader: /* glsl */ `
      ${SPRITE_VERTEX_DECLARATIONS}

      void main() {
        vec3 center = objectPositions[gl_InstanceID];
        vec4 color = objectColors[gl_InstanceID];
        float nearness = 1.0 / (1.0 + 0.5 * square(center.y));
        float radius = mix(0.06 + 0.04 * center.y, 0.5 + 0.12 * center.y, glowRatio);
        vec4 shadow = vec4(0.0, 0.0, 0.0, 0.55);
        vec4 pool = vec4(0.5 * color.a * color.rgb, 0.0);
        corner = position.xy;
        tint = nearness * mix(shadow, pool, glowRatio);
        concentration = 3.0 * glowRatio;
        vec2 point = center.xz + radius * vec2(corner.x, -corner.y);
        gl_Position = viewProjection * vec4(point.x, 0.002, point.y, 1.0);
      }
    `,
  });
}
