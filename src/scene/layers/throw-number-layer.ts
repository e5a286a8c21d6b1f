import { DataTexture, LinearFilter, RedFormat, Uniform } from 'three';

import { BALL, RING, type ObjectType, type Pose } from '@/domain/simulation';
import { NOTATION_LIMITS } from '@/domain/siteswap';

import { createLayer, createQuadGeometry, OVERLAY_BLENDING, type Layer } from './layer';
import type { StageUniforms } from '../shaders/uniforms';
import { createDistanceField, drawGlyph } from '../text/distance-field';
import { createGlyph, DIGIT_HEIGHT, PEN_RADIUS } from '../text/glyphs';

/** The index of a digit is its throw value. */
const ATLAS_CHARACTERS = '0123456789abcdefx';

/** In glyph units. */
const CELL = { width: 13, height: 16, maxDistance: 2.6 };
const TEXELS_PER_UNIT = 2;

/** From the centre of an object to the left edge of its badge. */
const CLEARANCES_METERS: Record<ObjectType, number> = {
  ball: BALL.radius,
  club: 0.11,
  ring: 0.8 * RING.outerRadius,
};

/** A number is shown during the flight, and at least this long so that a 1 or a hold is readable. */
const MIN_LABEL_BEATS = 1;

/** In glyph units, from the centre of the digit. */
const BADGE_CONSTANTS = /* glsl */ `
  const float BADGE_RADIUS = 9.0;
  const float MARK_OFFSET = 8.5;
`;

// A dark badge holds the value and, for a crossing synchronous throw, the x.
const vertexShader = /* glsl */ `
  ${BADGE_CONSTANTS}
  const float MIN_POINTS_PER_UNIT = 0.85;
  const float MAX_POINTS_PER_UNIT = 1.1;
  // The range of pointsPerMeter over which a badge grows to its full size.
  const vec2 GROWTH_RANGE = vec2(120.0, 240.0);
  const float TEXT_WHITENESS = 0.6;
  // From the object to its badge, in multiples of clearance.
  const vec2 BADGE_OFFSET = vec2(1.0, 0.4);
  uniform vec3 labels[${NOTATION_LIMITS.objectCount}]; // value, 1 for an x, 1 when visible
  uniform float clearance;
  in vec3 position;
  out vec2 badgePoint;
  out vec3 label;
  out vec4 tint;

  void main() {
    vec4 color = objectColors[gl_InstanceID];
    label = labels[gl_InstanceID];
    tint = vec4(mix(encodeColor(color.rgb), vec3(1.0), TEXT_WHITENESS), label.z * color.a);
    vec2 markExtent = vec2(0.5 * MARK_OFFSET * label.y, 0.0);
    badgePoint = markExtent + (BADGE_RADIUS + markExtent) * position.xy;

    float growthRatio = computeRamp(GROWTH_RANGE, pointsPerMeter);
    float pointsPerUnit = mix(MIN_POINTS_PER_UNIT, MAX_POINTS_PER_UNIT, growthRatio);
    vec2 halfSize = pointsPerUnit * (BADGE_RADIUS + markExtent);
    vec2 center = projectToPoints(objectPositions[gl_InstanceID]) + vec2(halfSize.x, 0.0);
    center += clearance * objectScale * pointsPerMeter * BADGE_OFFSET;
    center = clamp(center, halfSize - 0.5 * viewSize, 0.5 * viewSize - halfSize);
    gl_Position = vec4(2.0 * (center + halfSize * position.xy) / viewSize, 0.0, 1.0);
  }
`;

const fragmentShader = /* glsl */ `
  ${BADGE_CONSTANTS}
  const vec4 BADGE_COLOR = vec4(0.04, 0.035, 0.09, 0.55); // premultiplied
  const vec2 CELL_SIZE = vec2(${CELL.width}, ${CELL.height});
  const float CELL_COUNT = float(${ATLAS_CHARACTERS.length});
  uniform sampler2D atlas;
  in vec2 badgePoint;
  in vec3 label;
  in vec4 tint;

  // Returns the signed distance from point to the edge of a glyph that is centred on the origin.
  float sampleGlyph(float cellIndex, vec2 point) {
    vec2 cellPoint = clamp(0.5 + vec2(1.0, -1.0) * point / CELL_SIZE, 0.0, 1.0);
    float ratio = texture(atlas, vec2((cellIndex + cellPoint.x) / CELL_COUNT, cellPoint.y)).r;
    return float(${CELL.maxDistance}) * ratio - float(${PEN_RADIUS});
  }

  float computeCoverage(float signedDistance) {
    return clamp(0.5 - signedDistance / fwidth(badgePoint.x), 0.0, 1.0);
  }

  void main() {
    float digit = computeCoverage(sampleGlyph(label.x, badgePoint));
    float mark = computeCoverage(sampleGlyph(CELL_COUNT - 1.0, badgePoint - vec2(MARK_OFFSET, 0.0)));
    vec2 axisPoint = vec2(clamp(badgePoint.x, 0.0, MARK_OFFSET * label.y), 0.0);
    float badge = computeCoverage(distance(badgePoint, axisPoint) - BADGE_RADIUS + 0.5);
    outputColor = tint.a * mix(badge * BADGE_COLOR, vec4(tint.rgb, 1.0), max(digit, label.y * mark));
  }
`;

/** A distance field, which stays sharp at any pixel density. */
function createAtlas(): DataTexture {
  const scale = TEXELS_PER_UNIT;
  const field = createDistanceField(
    scale * CELL.width * ATLAS_CHARACTERS.length,
    scale * CELL.height,
    scale * CELL.maxDistance,
  );
  Array.from(ATLAS_CHARACTERS, createGlyph).forEach((glyph, index) => {
    const left = scale * (CELL.width * (index + 0.5) - glyph.width / 2);
    drawGlyph(field, glyph, { left, baseline: (scale * (CELL.height + DIGIT_HEIGHT)) / 2, scale });
  });
  const texels = new Uint8Array(
    field.distances.map((distance) => (255 * distance) / field.maxDistance),
  );
  const atlas = new DataTexture(texels, field.width, field.height, RedFormat);
  atlas.minFilter = LinearFilter;
  atlas.magFilter = LinearFilter;
  atlas.needsUpdate = true;
  return atlas;
}

/** The value of each object's throw, beside the object. */
export class ThrowNumberLayer {
  readonly layer: Layer;
  private readonly labels = new Uniform(new Float32Array(3 * NOTATION_LIMITS.objectCount));
  private readonly clearance = new Uniform(0);
  private readonly atlas = new Uniform<DataTexture | null>(null);

  constructor(uniforms: StageUniforms) {
    this.layer = createLayer(createQuadGeometry(), {
      ...OVERLAY_BLENDING,
      uniforms: { ...uniforms, labels: this.labels, clearance: this.clearance, atlas: this.atlas },
      depthTest: false,
      vertexShader,
      fragmentShader,
    });
  }

  updateLabels({ objects }: Pose, objectType: ObjectType): void {
    this.atlas.value ??= createAtlas();
    this.clearance.value = CLEARANCES_METERS[objectType];
    this.layer.geometry.instanceCount = objects.length;
    for (let index = 0; index < objects.length; index++) {
      const { throwValue, hasCrossingMark, isInFlight, beatsSinceThrow } = objects[index];
      this.labels.value[3 * index] = throwValue;
      this.labels.value[3 * index + 1] = hasCrossingMark ? 1 : 0;
      this.labels.value[3 * index + 2] = isInFlight || beatsSinceThrow < MIN_LABEL_BEATS ? 1 : 0;
    }
  }

  disposeAtlas(): void {
    this.atlas.value?.dispose();
  }
}
