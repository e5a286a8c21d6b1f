import {
  createFingerParts,
  createFingertipParts,
  createForearmParts,
  createPalmParts,
  createThumbParts,
  createUpperArmParts,
} from './arm';
import { createEyeParts, createHeadParts } from './head';
import { transformParts, type Part } from './part';
import { createPrimitives, type Primitive } from './primitive';
import { createFootParts } from './shoes';
import { createTorsoParts } from './torso';
import { createShinParts, createThighParts } from './trousers';
import { mirrorShape } from '../geometry/shape';

/** Parents precede their children, and the figure shader relies on the arms being last. */
export const NODE_NAMES = [
  'feet',
  'shins',
  'thighs',
  'torso',
  'head',
  'eyes',
  'leftUpperArm',
  'rightUpperArm',
  'leftForearm',
  'rightForearm',
  'leftHand',
  'rightHand',
  'leftFingers',
  'rightFingers',
  'leftFingertips',
  'rightFingertips',
  'leftThumb',
  'rightThumb',
] as const;

export type NodeName = (typeof NODE_NAMES)[number];

type FigureModel = Record<NodeName, Primitive[]>;

let cachedModel: FigureModel | undefined;

function createMirroredPrimitives(parts: Part[]): Primitive[] {
  return createPrimitives(transformParts(parts, mirrorShape));
}

function createFigureModel(): FigureModel {
  const upperArm = createPrimitives(createUpperArmParts());
  const forearm = createPrimitives(createForearmParts());
  const palm = createPrimitives(createPalmParts());
  const fingerParts = createFingerParts();
  const fingertipParts = createFingertipParts();
  const thumbParts = createThumbParts();
  return {
    feet: createPrimitives(createFootParts()),
    shins: createPrimitives(createShinParts()),
    thighs: createPrimitives(createThighParts()),
    torso: createPrimitives(createTorsoParts()),
    head: createPrimitives(createHeadParts()),
    eyes: createPrimitives(createEyeParts()),
    leftUpperArm: upperArm,
    rightUpperArm: upperArm,
    leftForearm: forearm,
    rightForearm: forearm,
    leftHand: palm,
    rightHand: palm,
    leftFingers: createMirroredPrimitives(fingerParts),
    rightFingers: createPrimitives(fingerParts),
    leftFingertips: createMirroredPrimitives(fingertipParts),
    rightFingertips: createPrimitives(fingertipParts),
    leftThumb: createMirroredPrimitives(thumbParts),
    rightThumb: createPrimitives(thumbParts),
  };
}

/** The juggler's geometry in the local space of each node. It is built on first use. */
export function getFigureModel(): FigureModel {
  cachedModel ??= createFigureModel();
  return cachedModel;
}
