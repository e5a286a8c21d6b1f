import { DataTexture, LinearFilter, RedFormat, Uniform } from 'three';

import { BALL, RING, type ObjectType, type Pose } from '@/domain/simulation';
import { NOTATION_LIMITS } from '@/domain/siteswap';

import { createLayer, createQuadGeometry, OVERLAY_BLENDING, type Layer } from './layer';
import type { StageUniforms } from './uniforms';
import { createDistanceField, drawGlyph } from '../text/distance-field';
import { createGlyph, DIGIT_HEIGHT, PEN_RADIUS } from '../text/glyphs';

/** The index of a digit is its throw value. */
const ATLAS_CHARACTERS = '0123456789abcdefx';

/** In glyph units. */
const CELL = { width: 13, height: 16, maxDistance: 2.6 };
const TEXELS_PER_UNIT = 2;

/** From the centre of an object to the left edge of its number, in metres. */
const CLEARANCES: Record<ObjectType, number> = {
  ball: BALL.radius,
  club: 0.11,
  ring: 0.8 * RING.outerRadius,
};

const HELD_OPACITY = 0.6;

// Each object has two instances: the value, and the x of a crossing synchronous throw.
const vertexShader = /* glsl */ `
  const vec2 CELL_SIZE = vec2(${CELL.width}, ${CELL.height});
  const float CELL_COUNT = float(${ATLAS_CHARACTERS.length});
  const float POINTS_PER_UNIT = 1.3;
  uniform vec3 labels[${NOTATION_LIMITS.objectCount}]; // value, 1 for an x, opacity
  uniform float clearance;
  in vec3 position;
  out vec2 atlasPoint;
  out vec4 tint;

  void main() {
    int objectIndex = gl_InstanceID / 2;
    bool isMark = gl_InstanceID % 2 == 1;
    vec3 label = labels[objectIndex];
    vec4 color = objectColors[objectIndex];
    vec2 cellPoint = 0.5 + vec2(0.5, -0.5) * position.xy;
    atlasPoint = vec2((cellPoint.x + (isMark ? CELL_COUNT - 1.0 : label.x)) / CELL_COUNT, cellPoint.y);
    tint.rgb = mix(encodeColor(color.rgb), vec3(1.0), 0.25);
    tint.a = color.a * label.z * (isMark ? label.y : 1.0);

    vec2 offset = POINTS_PER_UNIT * (0.5 * CELL_SIZE * position.xy + vec2(isMark ? 15.5 : 6.5, 5.0));
    offset += clearance * objectScale * pointsPerMeter * vec2(1.0, 0.5);
    vec4 center = viewProjection * vec4(objectPositions[objectIndex], 1.0);
    gl_Position = vec4(center.xy / center.w + 2.0 * offset / viewSize, 0.0, 1.0);
  }
`;

const fragmentShader = /* glsl */ `
  const float MAX_DISTANCE = ${CELL.maxDistance};
  const float PEN_RADIUS = ${PEN_RADIUS};
  const vec4 OUTLINE_COLOR = vec4(0.04, 0.035, 0.09, 0.8);
  uniform sampler2D atlas;
  in vec2 atlasPoint;
  in vec4 tint;

  void main() {
    float gap = MAX_DISTANCE * texture(atlas, atlasPoint).r;
    float fill = clamp((PEN_RADIUS - gap) / (fwidth(gap) + 1e-4) + 0.5, 0.0, 1.0);
    float outline = 1.0 - smoothstep(1.5 * PEN_RADIUS, MAX_DISTANCE, gap);
    outputColor = tint.a * mix(outline * OUTLINE_COLOR, vec4(tint.rgb, 1.0), fill);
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
  const texels = new Uint8Array(field.distances.map((gap) => (255 * gap) / field.maxDistance));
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
    this.clearance.value = CLEARANCES[objectType];
    this.layer.geometry.instanceCount = 2 * objects.length;
    for (let index = 0; index < objects.length; index++) {
      const { throwValue, hasCrossingMark, isInFlight } = objects[index];
      this.labels.value[3 * index] = throwValue;
      this.labels.value[3 * index + 1] = hasCrossingMark ? 1 : 0;
      this.labels.value[3 * index + 2] = isInFlight ? 1 : HELD_OPACITY;
    }
  }

  disposeAtlas(): void {
    this.atlas.value?.dispose();
  }
}
