import { Box2, Camera, MathUtils, Vector2, Vector3 } from 'three';

import type { Shot, Size } from './shot';
import { FIGURE_EXTENT, JOINT_HEIGHTS } from '../model/proportions';

/** The distance from the subject is `base + perMeter * subjectHeight`, in metres. */
const AUDIENCE_DISTANCE = { base: 2.4, perMeter: 1.3 };

/** Eyes cannot take in the hands and the peaks together, so this view backs away from the hands. */
const FIRST_PERSON_DISTANCE = { base: 0.6, perMeter: 0.72 };

/** The fraction of the free area that the subject fills. */
const FILL_RATIO = 0.95;
const MIN_FREE_FRACTION = 0.1;

/** Android may give the depth buffer 16 bits, so the clip planes stay close to the subject. */
const CLIP_RATIOS = { near: 0.4, firstPersonNear: 0.15, far: 3 };

/** The point that stays in the picture when the user zooms in. */
const ZOOM_FOCUS = new Vector3(0, 1.42, 0.1);

/** Fits a shot into the free area of a view by choosing the focal length and shifting the lens. */
export class StageCamera extends Camera {
  /** The scale of the picture at the centre of the subject. */
  pointsPerMeter = 1;
  subjectHeight = 1;
  readonly subjectCenter = new Vector3();

  /** Bounds of the subject on the plane one metre in front of the camera. */
  private readonly imageBounds = new Box2();
  private readonly imagePoint = new Vector2();
  private readonly imageCenter = new Vector2();
  private readonly aimPoint = new Vector3();
  private readonly viewPoint = new Vector3();

  frameShot(shot: Shot, viewSize: Size): void {
    this.placeEye(shot);
    const { halfWidth, halfDepth, height } = FIGURE_EXTENT;
    const figureRatio = 1 - shot.firstPersonRatio;
    const middleZ = (shot.minZ + shot.maxZ) / 2;
    this.imageBounds.makeEmpty();
    for (let corner = 0; corner < 8; corner++) {
      const x = corner & 1 ? shot.maxX : shot.minX;
      const y = corner & 2 ? shot.maxY : shot.minY;
      // From close up, the empty corners of the box would shrink the pattern; its middle plane is used.
      const z = MathUtils.lerp(corner & 4 ? shot.maxZ : shot.minZ, middleZ, shot.firstPersonRatio);
      this.imageBounds.expandByPoint(this.projectPoint(x, y, z));
      this.imageBounds.expandByPoint(
        this.projectPoint(
          MathUtils.lerp(x, corner & 1 ? halfWidth : -halfWidth, figureRatio),
          MathUtils.lerp(y, corner & 2 ? height : JOINT_HEIGHTS.waist, figureRatio),
          MathUtils.lerp(z, corner & 4 ? halfDepth : -halfDepth, figureRatio),
        ),
      );
    }
    const cropY = this.projectPoint(0, shot.cropHeight, 0).y;
    this.imageBounds.min.y -= figureRatio * Math.max(this.imageBounds.min.y - cropY, 0);
    this.fitLens(shot, viewSize);
  }

  private placeEye(shot: Shot): void {
    const { position, subjectCenter } = this;
    const { firstPersonRatio } = shot;
    const bottom = Math.min(shot.cropHeight, shot.minY);
    const top = Math.max(shot.maxY, FIGURE_EXTENT.height);
    this.subjectHeight = top - bottom;
    subjectCenter.set(0, bottom + this.subjectHeight / 2, shot.maxZ / 2);

    const distance = MathUtils.lerp(
      AUDIENCE_DISTANCE.base + AUDIENCE_DISTANCE.perMeter * this.subjectHeight,
      FIRST_PERSON_DISTANCE.base + FIRST_PERSON_DISTANCE.perMeter * this.subjectHeight,
      firstPersonRatio,
    );
    position.setFromSphericalCoords(distance, Math.PI / 2 - shot.elevation, shot.azimuth);
    position.add(subjectCenter);
    position.y += firstPersonRatio * (shot.minY - subjectCenter.y);

    // Aiming halfway in angle between the top and the bottom distorts both the least.
    const toTop = this.viewPoint.copy(subjectCenter).setY(top).sub(position).normalize();
    const toBottom = this.aimPoint.copy(subjectCenter).setY(bottom).sub(position).normalize();
    this.lookAt(toBottom.add(toTop).add(position));
    this.updateMatrixWorld();
  }

  private projectPoint(x: number, y: number, z: number): Vector2 {
    const point = this.viewPoint.set(x, y, z).applyMatrix4(this.matrixWorldInverse);
    return this.imagePoint.set(point.x / -point.z, point.y / -point.z);
  }

  private fitLens(shot: Shot, { width, height }: Size): void {
    const { imageBounds, imageCenter } = this;
    const freeWidth = width * Math.max(1 - shot.left - shot.right, MIN_FREE_FRACTION);
    const freeHeight = height * Math.max(1 - shot.top - shot.bottom, MIN_FREE_FRACTION);
    const { x: imageWidth, y: imageHeight } = imageBounds.getSize(this.imagePoint);
    const fittedFocalLength =
      FILL_RATIO * Math.min(freeWidth / imageWidth, freeHeight / imageHeight);
    const margin = ((FILL_RATIO * freeHeight) / fittedFocalLength - imageHeight) / 2;
    const lowestY = this.projectPoint(0, shot.cropHeight - shot.cropSlack, 0).y;
    const maxBottomMargin = Math.max(imageBounds.min.y - lowestY, 0);

    // The subject is centred until the margin below it uses up `cropSlack`; the rest goes above.
    imageBounds.getCenter(imageCenter).y += Math.max(margin - maxBottomMargin, 0);
    const focusRatio = Math.max(0, 1 - 1 / shot.zoom ** 2);
    imageCenter.lerp(this.projectPoint(ZOOM_FOCUS.x, ZOOM_FOCUS.y, ZOOM_FOCUS.z), focusRatio);

    const focalLength = shot.zoom * fittedFocalLength;
    const left = imageCenter.x - (shot.left * width + freeWidth / 2) / focalLength;
    const top = imageCenter.y + (shot.top * height + freeHeight / 2) / focalLength;
    const distance = this.position.distanceTo(this.subjectCenter);
    const near =
      distance *
      MathUtils.lerp(CLIP_RATIOS.near, CLIP_RATIOS.firstPersonNear, shot.firstPersonRatio);
    this.projectionMatrix.makePerspective(
      near * left,
      near * (left + width / focalLength),
      near * top,
      near * (top - height / focalLength),
      near,
      distance * CLIP_RATIOS.far,
    );
    this.pointsPerMeter = focalLength / distance;
  }
}
