import {
  DoubleSide,
  DynamicDrawUsage,
  InstancedInterleavedBuffer,
  InterleavedBufferAttribute,
  MathUtils,
  Uniform,
} from 'three';

import { RING, type Pose, type Simulation } from '@/domain/simulation';

import {
  createLayer,
  createQuadGeometry,
  OVERLAY_BLENDING,
  replaceGeometry,
  type Layer,
} from './layer';
import { TraceHistory } from './trace-history';
import type { StageUniforms } from '../shaders/uniforms';

const POINT_ATTRIBUTES = ['previousPoint', 'startPoint', 'endPoint', 'nextPoint'];

// Each instance is one segment of a ribbon that faces the camera. Newer segments are drawn last.
const vertexShader = /* glsl */ `
  const float HALF_WIDTH_METERS = 0.015;
  const float TAIL_WIDTH_RATIO = 0.1;
  // The range of recency over which the trace becomes opaque.
  const vec2 FADE_RATIOS = vec2(0.0, 0.75);
  const float OPACITY = 0.88;
  const float DIMMED_OPACITY = 0.1;
  const float FEATHER_POINTS = 1.0;
  // A trace fades out inside its own ring, where it would end abruptly at the centre.
  const vec2 RING_FADE_METERS = vec2(${RING.innerRadius / 2}, ${RING.outerRadius});
  uniform float ringRatio; // 1 for rings, or else 0
  uniform int segmentCount; // per object
  uniform float traceLength; // in samples
  uniform float newestSampleAge; // in samples, from 0 to 1
  in vec3 position;
  ${POINT_ATTRIBUTES.map((name) => `in vec3 ${name};`).join('\n')}
  out float across; // from -1 to 1
  out vec4 tint;

  void main() {
    bool isEnd = position.x > 0.0;
    int stepsFromHead = segmentCount - gl_InstanceID / objectCount - (isEnd ? 1 : 0);
    float age = float(stepsFromHead - 1) + newestSampleAge;
    float recency = 1.0 - clamp(age / traceLength, 0.0, 1.0); // 1 at the object, 0 at the tail
    int objectIndex = gl_InstanceID % objectCount;
    vec4 color = objectColors[objectIndex];
    vec3 point = isEnd ? endPoint : startPoint;

    // The newest sample can coincide with the object, so the head uses the sample before it.
    vec2 tangent = projectToPoints(isEnd ? nextPoint : endPoint);
    tangent -= projectToPoints(isEnd && stepsFromHead > 0 ? startPoint : previousPoint);
    vec2 normal = vec2(-tangent.y, tangent.x) / max(length(tangent), 1e-4);

    float halfWidth = HALF_WIDTH_METERS * sqrt(objectScale) * pointsPerMeter;
    halfWidth *= mix(TAIL_WIDTH_RATIO, 1.0, square(recency));
    float opacity = computeRamp(FADE_RATIOS, recency) * mix(DIMMED_OPACITY, OPACITY, color.a);
    float objectDistance = distance(point, objectPositions[objectIndex]) / objectScale;
    opacity *= mix(1.0, computeRamp(RING_FADE_METERS, objectDistance), ringRatio);
    across = position.y;
    tint = vec4(encodeColor(color.rgb), opacity);
    gl_Position = viewProjection * vec4(point, 1.0);
    gl_Position.xy += 2.0 * across * (halfWidth + FEATHER_POINTS) * normal / viewSize * gl_Position.w;
  }
`;

const fragmentShader = /* glsl */ `
  // The fraction of the width that is not feathered in Stage lighting. Glow feathers all of it.
  const float SOLID_WIDTH_RATIO = 0.35;
  const float GLOW_CORE_WHITENESS = 0.22;
  // In Glow lighting, this fraction of the colour is added to the picture instead of covering it.
  const float GLOW_ADDITIVE_RATIO = 0.25;
  in float across;
  in vec4 tint;

  void main() {
    float edgeRatio = min(abs(across), 1.0);
    float alpha = tint.a * (1.0 - smoothstep(SOLID_WIDTH_RATIO * (1.0 - glowRatio), 1.0, edgeRatio));
    vec3 color = tint.rgb + GLOW_CORE_WHITENESS * glowRatio * tint.a * square(1.0 - edgeRatio);
    outputColor = vec4(color * alpha, alpha * (1.0 - GLOW_ADDITIVE_RATIO * glowRatio));
  }
`;

/** The traces of all objects in one draw call. */
export class TraceLayer {
  readonly layer: Layer;
  private readonly traceUniforms = {
    ringRatio: new Uniform(0),
    segmentCount: new Uniform(1),
    traceLength: new Uniform(1),
    newestSampleAge: new Uniform(0),
  };
  private history = new TraceHistory(0, 0);
  private buffer = new InstancedInterleavedBuffer(this.history.points, 3);

  constructor(uniforms: StageUniforms) {
    this.layer = createLayer(createQuadGeometry(), {
      ...OVERLAY_BLENDING,
      uniforms: { ...uniforms, ...this.traceUniforms },
      side: DoubleSide,
      vertexShader,
      fragmentShader,
    });
  }

  updateTraces(simulation: Simulation, beat: number, pose: Pose, traceBeats: number): void {
    const { objectCount } = simulation;
    this.layer.visible = traceBeats > 0;
    if (!this.layer.visible) return;
    if (objectCount !== this.history.objectCount || traceBeats !== this.history.traceBeats) {
      this.replaceHistory(new TraceHistory(objectCount, traceBeats));
    }
    this.history.advanceTo(simulation, beat, pose);
    this.buffer.needsUpdate = true;
    this.traceUniforms.ringRatio.value = simulation.settings.objectType === 'ring' ? 1 : 0;
    const samplePosition = beat * this.history.samplesPerBeat;
    this.traceUniforms.newestSampleAge.value = MathUtils.euclideanModulo(samplePosition, 1);
  }

  /** expo-gl always uploads a whole buffer, so each history gets one of exactly its size. */
  private replaceHistory(history: TraceHistory): void {
    this.history = history;
    this.buffer = new InstancedInterleavedBuffer(history.points, 3);
    this.buffer.setUsage(DynamicDrawUsage);
    const geometry = createQuadGeometry();
    const segmentCount = history.sampleCount - 1;
    geometry.instanceCount = history.objectCount * segmentCount;
    POINT_ATTRIBUTES.forEach((name, index) => {
      const offset = 3 * history.objectCount * index;
      geometry.setAttribute(name, new InterleavedBufferAttribute(this.buffer, 3, offset));
    });
    replaceGeometry(this.layer, geometry);
    this.traceUniforms.segmentCount.value = segmentCount;
    this.traceUniforms.traceLength.value = history.traceBeats * history.samplesPerBeat;
  }
}
