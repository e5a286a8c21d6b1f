import { Color, Matrix4, Uniform, Vector2, Vector3, type IUniform } from 'three';

import type { Pose } from '@/domain/simulation';
import { NOTATION_LIMITS } from '@/domain/siteswap';

import type { Appearance } from '../appearance';
import type { Shot, Size } from '../camera/shot';
import type { StageCamera } from '../camera/stage-camera';
import { NODE_NAMES } from '../model/figure';
import { updateWorldMatrix, type Skeleton } from '../rig/skeleton';

const MAX_OBJECT_COUNT = NOTATION_LIMITS.objectCount;

/** The light on the curtain. Its ratios are to the centre height and the height of the subject. */
const SPOTLIGHT = { heightRatio: 0.85, minRadiusMeters: 0.5, radiusRatio: 0.42 };

/** The values that all layers share. Each shader uses some of them. */
export const UNIFORM_DECLARATIONS = /* glsl */ `
  uniform mat4 viewProjection; // from world space to clip space
  uniform mat4 inverseViewProjection;
  uniform vec3 eyePosition;
  uniform vec2 viewSize; // in layout points
  uniform float pointsPerMeter;
  uniform vec2 cameraDirection; // unit x-z vector towards the camera
  uniform float spotlightHeight; // of the light on the curtain, in metres
  uniform float spotlightRadius; // in metres
  uniform float firstPersonRatio; // 0 for an audience view, 1 for the juggler's own
  uniform float glowRatio; // 0 for Stage lighting, 1 for Glow
  uniform mat4 nodeMatrices[${NODE_NAMES.length}];
  uniform int objectCount;
  uniform float objectScale;
  uniform vec3 objectPositions[${MAX_OBJECT_COUNT}];
  uniform vec4 objectRotations[${MAX_OBJECT_COUNT}];
  uniform vec4 objectColors[${MAX_OBJECT_COUNT}]; // linear RGB, then 0 when dimmed or else 1
`;

export class StageUniforms {
  [name: string]: IUniform;
  readonly viewProjection = new Uniform(new Matrix4());
  readonly inverseViewProjection = new Uniform(new Matrix4());
  readonly eyePosition = new Uniform(new Vector3());
  readonly viewSize = new Uniform(new Vector2());
  readonly pointsPerMeter = new Uniform(1);
  readonly cameraDirection = new Uniform(new Vector2());
  readonly spotlightHeight = new Uniform(0);
  readonly spotlightRadius = new Uniform(1);
  readonly firstPersonRatio = new Uniform(0);
  readonly glowRatio = new Uniform(0);
  readonly nodeMatrices = new Uniform(new Float32Array(16 * NODE_NAMES.length));
  readonly objectCount = new Uniform(0);
  readonly objectScale = new Uniform(1);
  readonly objectPositions = new Uniform(new Float32Array(3 * MAX_OBJECT_COUNT));
  readonly objectRotations = new Uniform(new Float32Array(4 * MAX_OBJECT_COUNT));
  readonly objectColors = new Uniform(new Float32Array(4 * MAX_OBJECT_COUNT));
}

export function writeCameraUniforms(
  uniforms: StageUniforms,
  camera: StageCamera,
  shot: Shot,
  viewSize: Size,
): void {
  const viewProjection = uniforms.viewProjection.value;
  viewProjection.multiplyMatrices(camera.projectionMatrix, camera.matrixWorldInverse);
  uniforms.inverseViewProjection.value.copy(viewProjection).invert();
  uniforms.eyePosition.value.copy(camera.position);
  uniforms.viewSize.value.set(viewSize.width, viewSize.height);
  uniforms.pointsPerMeter.value = camera.pointsPerMeter;
  uniforms.cameraDirection.value.set(Math.sin(shot.azimuth), Math.cos(shot.azimuth));
  uniforms.spotlightHeight.value = SPOTLIGHT.heightRatio * camera.subjectCenter.y;
  uniforms.spotlightRadius.value =
    SPOTLIGHT.minRadiusMeters + SPOTLIGHT.radiusRatio * camera.subjectHeight;
  uniforms.firstPersonRatio.value = shot.firstPersonRatio;
}

export function writeColorUniforms(uniforms: StageUniforms, appearance: Appearance): void {
  const { colors, followedObjectIndex } = appearance;
  colors.forEach((hexColor, index) => {
    const isDimmed = followedObjectIndex !== null && followedObjectIndex !== index;
    const { r, g, b } = new Color(hexColor);
    uniforms.objectColors.value.set([r, g, b, isDimmed ? 0 : 1], 4 * index);
  });
}

export function writePoseUniforms(uniforms: StageUniforms, pose: Pose, skeleton: Skeleton): void {
  const positions = uniforms.objectPositions.value;
  const rotations = uniforms.objectRotations.value;
  uniforms.objectCount.value = pose.objects.length;
  for (let index = 0; index < pose.objects.length; index++) {
    const { position, rotation } = pose.objects[index];
    positions[3 * index] = position.x;
    positions[3 * index + 1] = position.y;
    positions[3 * index + 2] = position.z;
    rotations[4 * index] = rotation.x;
    rotations[4 * index + 1] = rotation.y;
    rotations[4 * index + 2] = rotation.z;
    rotations[4 * index + 3] = rotation.w;
  }
  for (let index = 0; index < NODE_NAMES.length; index++) {
    updateWorldMatrix(skeleton, NODE_NAMES[index]).toArray(uniforms.nodeMatrices.value, 16 * index);
  }
}
