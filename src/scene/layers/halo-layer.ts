import { Uniform } from 'three';

import { RING, type ObjectType } from '@/domain/simulation';

import { createLayer, createQuadGeometry, OVERLAY_BLENDING, type Layer } from './layer';
import { FULL_TURN } from '../geometry/shape';
import { SPRITE_FRAGMENT_SHADER, SPRITE_VERTEX_DECLARATIONS } from '../shaders/sprite-shader';
import type { StageUniforms } from '../shaders/uniforms';

const MAX_EMITTER_COUNT = 14;
const RING_RADIUS = (RING.innerRadius + RING.outerRadius) / 2;

/** The discs of a halo: y and z in the space of the object, radius in metres, strength. */
const HALO_EMITTERS: Record<ObjectType, number[][]> = {
  ball: [[0, 0, 0.26, 1]],
  club: [
    [0.17, 0, 0.2, 0.6],
    [0.07, 0, 0.25, 0.8],
    [-0.03, 0, 0.16, 0.45],
    [-0.12, 0, 0.14, 0.35],
    [-0.21, 0, 0.14, 0.35],
  ],
  ring: Array.from({ length: MAX_EMITTER_COUNT }, (_, index) => {
    const angle = (FULL_TURN * index) / MAX_EMITTER_COUNT;
    return [RING_RADIUS * Math.cos(angle), RING_RADIUS * Math.sin(angle), 0.18, 0.3];
  }),
};

/** The light that a glowing object scatters in the air. */
export function createHaloLayer(uniforms: StageUniforms): Layer {
  const emitters = new Uniform(new Float32Array(4 * MAX_EMITTER_COUNT));
  return createLayer(createQuadGeometry(), {
    ...OVERLAY_BLENDING,
    uniforms: { ...uniforms, emitters },
    depthTest: false,
    fragmentShader: SPRITE_FRAGMENT_SHADER,
    vertexShader: /* glsl */ `
      ${SPRITE_VERTEX_DECLARATIONS}
      const float BRIGHTNESS = 0.95;
      const float OPACITY = 0.25;
      const float CONCENTRATION = 20.0;
      uniform vec4 emitters[${MAX_EMITTER_COUNT}];

      void main() {
        int objectIndex = gl_InstanceID % objectCount;
        vec4 emitter = emitters[gl_InstanceID / objectCount];
        vec4 color = objectColors[objectIndex];
        vec3 offset = rotateVector(objectRotations[objectIndex], vec3(0.0, emitter.xy));
        vec2 center = projectToPoints(objectPositions[objectIndex] + objectScale * offset);
        corner = position.xy;
        // Unencoded colour is more saturated, so the sum with the object does not turn white.
        tint = glowRatio * emitter.w * color.a * vec4(BRIGHTNESS * color.rgb, OPACITY);
        concentration = CONCENTRATION;
        float radiusPoints = emitter.z * objectScale * pointsPerMeter;
        gl_Position = vec4(2.0 * (center + radiusPoints * corner) / viewSize, 0.0, 1.0);
      }
    `,
  });
}

export function setHaloShape(layer: Layer, objectType: ObjectType): void {
  layer.material.uniforms.emitters.value.set(HALO_EMITTERS[objectType].flat());
}

export function countHaloInstances(objectType: ObjectType, objectCount: number): number {
  return objectCount * HALO_EMITTERS[objectType].length;
}
