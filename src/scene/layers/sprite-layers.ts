import { createLayer, createQuadGeometry, OVERLAY_BLENDING, type Layer } from './layer';
import type { StageUniforms } from './uniforms';

/** A soft disc of premultiplied `tint`. */
const fragmentShader = /* glsl */ `
  in vec2 corner;
  in vec4 tint;
  in float concentration;

  void main() {
    float radiusSquared = dot(corner, corner);
    float falloff = square(max(1.0 - radiusSquared, 0.0)) / (1.0 + concentration * radiusSquared);
    outputColor = tint * falloff;
    outputColor.rgb += computeDither();
  }
`;

const VERTEX_DECLARATIONS = /* glsl */ `
  in vec3 position;
  out vec2 corner;
  out vec4 tint;
  out float concentration;
`;

/** Under each object: a shadow in Stage lighting, a pool of its colour in Glow. */
export function createFloorSpotLayer(uniforms: StageUniforms): Layer {
  return createLayer(createQuadGeometry(), {
    ...OVERLAY_BLENDING,
    uniforms,
    fragmentShader,
    vertexShader: /* glsl */ `
      ${VERTEX_DECLARATIONS}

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

/** The light that a glowing object scatters in the air. */
export function createHaloLayer(uniforms: StageUniforms): Layer {
  return createLayer(createQuadGeometry(), {
    ...OVERLAY_BLENDING,
    uniforms,
    depthTest: false,
    fragmentShader,
    vertexShader: /* glsl */ `
      ${VERTEX_DECLARATIONS}
      const float RADIUS = 0.26;

      void main() {
        vec4 color = objectColors[gl_InstanceID];
        vec4 center = viewProjection * vec4(objectPositions[gl_InstanceID], 1.0);
        corner = position.xy;
        // Unencoded colour is more saturated, so the sum with the object does not turn white.
        tint = glowRatio * color.a * vec4(0.95 * color.rgb, 0.25);
        concentration = 20.0;
        vec2 offset = 2.0 * RADIUS * objectScale * pointsPerMeter * corner / viewSize;
        gl_Position = vec4(center.xy / center.w + offset, 0.0, 1.0);
      }
    `,
  });
}
