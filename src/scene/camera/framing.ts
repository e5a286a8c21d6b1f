import type { Insets, Shot, Size } from './shot';
import { StageCamera } from './stage-camera';

type Crop = Pick<Shot, 'cropHeight' | 'cropSlack'>;

/** In metres. No crop ends the picture between the knees and the front of the feet. */
const CROPS = {
  floor: { cropHeight: -0.24, cropSlack: 2 },
  thighs: { cropHeight: 0.72, cropSlack: 0.08 },
  hips: { cropHeight: 0.88, cropSlack: 0.24 },
  firstPerson: { cropHeight: 1, cropSlack: 0 },
} satisfies Record<string, Crop>;

const COMPACT_HEIGHT_POINTS = 340;

/** The whole figure is shown when the pattern then keeps this fraction of its cropped size. */
const MIN_WHOLE_FIGURE_SCALE = 0.68;

/** Returns `shot` with the insets, in points, of a view of `viewSize` points. */
export function applyInsets(shot: Shot, viewSize: Size, insets: Insets): Shot {
  const insetShot = {
    ...shot,
    top: insets.top / viewSize.height,
    right: insets.right / viewSize.width,
    bottom: insets.bottom / viewSize.height,
    left: insets.left / viewSize.width,
  };
  return { ...insetShot, ...chooseCrop(insetShot, viewSize) };
}

export function chooseCrop(shot: Shot, viewSize: Size): Crop {
  if (shot.firstPersonRatio === 1) return CROPS.firstPerson;
  const freeHeightPoints = viewSize.height * (1 - shot.top - shot.bottom);
  if (freeHeightPoints < COMPACT_HEIGHT_POINTS) return CROPS.hips;
  const camera = new StageCamera();
  const [wholeFigureScale, croppedScale] = [CROPS.floor, CROPS.thighs].map((crop) => {
    camera.frameShot({ ...shot, ...crop }, viewSize);
    return camera.pointsPerMeter;
  });
  return wholeFigureScale >= MIN_WHOLE_FIGURE_SCALE * croppedScale ? CROPS.floor : CROPS.thighs;
}
