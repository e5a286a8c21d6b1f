import { MATERIALS } from './materials';
import { createPart, createSymmetricPart, type Part } from './part';
import { deformShape, translateShape, type Shape } from '../geometry/shape';
import { createEllipsoid, createTube } from '../geometry/solids';

// Features are flat, in metres: x and y are relative to the centre of the face, z is above the skin.

const EYE_X = 0.046;
const EYE_Y = 0.012;
const SMILE_CURVATURE_PER_METER = 13;

function createEyelid(): Shape {
  const eyelid = createTube(
    [
      [-0.02, 0, 0.001, 0.001],
      [-0.016, 0.018, 0.004, 0.0026],
      [0.001, 0.0245, 0.005, 0.0036],
      [0.017, 0.017, 0.004, 0.0032],
      [0.0215, -0.002, 0.001, 0.0012],
    ],
    6,
  );
  return translateShape(eyelid, [EYE_X, EYE_Y, 0]);
}

function createEyebrow(): Shape {
  return createTube([
    [0.026, 0.057, 0.001, 0.006],
    [0.044, 0.064, 0.001, 0.0072],
    [0.063, 0.059, 0.001, 0.0055],
    [0.075, 0.048, 0, 0.0025],
  ]);
}

function createMoustacheHalf(): Shape {
  return createTube(
    [
      [0.007, -0.043, 0.008, 0.009],
      [0.028, -0.049, 0.009, 0.0155],
      [0.055, -0.055, 0.014, 0.009],
      [0.075, -0.043, 0.022, 0.005],
      [0.074, -0.027, 0.02, 0.002],
    ],
    10,
    2,
  );
}

/** Raises the corners of `shape` into a smile. */
function bendUpwards(shape: Shape): Shape {
  return deformShape(shape, ({ x, y, z }) => ({ x, y: y + SMILE_CURVATURE_PER_METER * x ** 2, z }));
}

export function createFaceParts(): Part[] {
  const mouth = createEllipsoid([0, -0.075, 0], [0.032, 0.014, 0.002], 16);
  const teeth = createEllipsoid([0, -0.07, 0.001], [0.027, 0.0075, 0.0025], 16);
  const noseBridge = createTube(
    [
      [0, 0.012, -0.008, 0.01],
      [0, -0.018, 0.01, 0.014],
    ],
    12,
  );
  const noseTip = createEllipsoid([0, -0.021, 0.013], [0.021, 0.017, 0.02], 16);
  return [
    createPart(MATERIALS.skin, noseBridge),
    createPart(MATERIALS.flushedSkin, noseTip),
    createPart(MATERIALS.mouth, bendUpwards(mouth)),
    createPart(MATERIALS.eyeWhite, bendUpwards(teeth)),
    createSymmetricPart(
      MATERIALS.eyeWhite,
      createEllipsoid([EYE_X, EYE_Y, 0], [0.02, 0.023, 0.003], 20),
    ),
    createSymmetricPart(MATERIALS.hair, createEyebrow(), createMoustacheHalf(), createEyelid()),
  ];
}

/** Both irises, which slide over the whites as one node. Their catchlights are on the same side. */
export function createIrisParts(): Part[] {
  const irisX = EYE_X - 0.002;
  const iris = createEllipsoid([irisX, EYE_Y, 0.003], [0.0152, 0.0188, 0.003], 16);
  const pupil = createEllipsoid([irisX, EYE_Y + 0.0015, 0.0048], [0.0112, 0.0142, 0.002], 16);
  const catchlights = [irisX, -irisX].map((x) =>
    createEllipsoid([x - 0.0045, EYE_Y + 0.007, 0.0065], [0.004, 0.004, 0.0012], 8),
  );
  return [
    createSymmetricPart(MATERIALS.iris, iris),
    createSymmetricPart(MATERIALS.pupil, pupil),
    createPart(MATERIALS.eyeWhite, ...catchlights),
  ];
}
