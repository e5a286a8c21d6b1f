/** A soft disc of premultiplied `tint`. A higher `concentration` gives it a smaller core. */
export const SPRITE_FRAGMENT_SHADER = /* glsl */ `
  in vec2 corner;
  in vec4 tint;
  in float concentration;

  void main() {
    float radiusSquared = dot(corner, corner);
    float falloff = square(max(1.0 - radiusSquared, 0.0)) / (1.0 + concentration * radiusSquared);
    outputColor = tint * falloff;
    // Overlapping sprites add up the same noise, so it fades out before the edge of the square.
    outputColor.rgb += computeDither() * min(32.0 * falloff, 1.0);
  }
`;

export const SPRITE_VERTEX_DECLARATIONS = /* glsl */ `
  in vec3 position;
  out vec2 corner;
  out vec4 tint;
  out float concentration;
`;
