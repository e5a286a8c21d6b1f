import { Box2, Camera, MathUtils, Vector2, Vector3 } from 'three';

import type { Shot, Size } from './shot';
import { FIGURE_EXTENT, JOINT_HEIGHTS } from '../model/proportions';

/** The distance from the subject is `baseMeters + heightRatio * subjectHeight`. */
const AUDIENCE_DISTANCE = { baseMeters: 2.4, heightRatio: 1.3 };

/** Behind the eyes, from which the hands and the peaks would not fit in one field of view. */
const FIRST_PERSON_DISTANCE = { baseMeters: 0.6, heightRatio: 0.72 };

/** The corners of a box, as -1 or 1 on each axis. */
const BOX_CORNERS = [-1, 1].flatMap((x) =>
  [-1, 1].flatMap((y) => [-1, 1].map((z) => ({ x, y, z }))),
);

/** The fraction of the free area that the subject fills. */
const FILL_RATIO = 0.95;
/** In a small view, this keeps an enlarged object clear of the top edge. */
const MIN_TOP_MARGIN_POINTS = 10;
const MIN_FREE_FRACTION = 0.1;

/** Android may give the depth buffer 16 bits, so the clip planes stay close to the subject. */
const CLIP_RATIOS = { near: 0.4, firstPersonNear: 0.15, far: 3 };

/** The point that stays in the picture when the user zooms in. */
const ZOOM_FOCUS = new Vector3(0, 1.42, 0.1);

/**
 * Fits the subject (the juggler and the pattern) into the part of a view that the insets leave free.
 * The focal length scales the picture and a lens shift moves it, so insets never change perspective.
 */
export class StageCamera extends Camera {
  /** The scale of the picture at the centre of the subject. */
  pointsPerMeter = 1;
  subjectHeight = 1;
  readonly subjectCenter = new Vector3();

  /** Bounds of the subject on the plane one metre in front of the camera. */
  private readonly imageBounds = new Box2();
  private readonly imagePoint = new Vector2();
  private readonly imageCenter = new Vector2();
  private readonly imageTopLeft = new Vector2();
  private readonly aimPoint = new Vector3();
  private readonly viewPoint = new Vector3();

  frameShot(shot: Shot, viewSize: Size): void {
    this.updateTransform(shot);
    this.updateImageBounds(shot);
    const focalLength = this.fitLens(shot, viewSize);
    this.updateProjection(shot, viewSize, focalLength);
  }

  private updateTransform(shot: Shot): void {
    const { position, subjectCenter } = this;
    const { firstPersonRatio } = shot;
    const bottom = Math.min(shot.cropHeight, shot.minY);
    const top = Math.max(shot.maxY, FIGURE_EXTENT.height);
    this.subjectHeight = top - bottom;
    subjectCenter.set(0, bottom + this.subjectHeight / 2, shot.maxZ / 2);

    const distance = MathUtils.lerp(
      AUDIENCE_DISTANCE.baseMeters + AUDIENCE_DISTANCE.heightRatio * this.subjectHeight,
      FIRST_PERSON_DISTANCE.baseMeters + FIRST_PERSON_DISTANCE.heightRatio * this.subjectHeight,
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

  /** The first-person view leaves out the figure, and flattens the pattern to its middle plane. */
  private updateImageBounds(shot: Shot): void {
    const { imageBounds } = this;
    const { halfWidth, halfDepth, height } = FIGURE_EXTENT;
    const audienceRatio = 1 - shot.firstPersonRatio;
    const middleZ = (shot.minZ + shot.maxZ) / 2;
    imageBounds.makeEmpty();
    for (const corner of BOX_CORNERS) {
      const x = corner.x * shot.halfWidth;
      const y = corner.y > 0 ? shot.maxY : shot.minY;
      const z = MathUtils.lerp(middleZ, corner.z > 0 ? shot.maxZ : shot.minZ, audienceRatio);
      imageBounds.expandByPoint(this.projectPoint(x, y, z));
      imageBounds.expandByPoint(
        this.projectPoint(
          MathUtils.lerp(x, corner.x * halfWidth, audienceRatio),
          MathUtils.lerp(y, corner.y > 0 ? height : JOINT_HEIGHTS.waist, audienceRatio),
          MathUtils.lerp(z, corner.z * halfDepth, audienceRatio),
        ),
      );
    }
    const cropY = this.projectPoint(0, shot.cropHeight, 0).y;
    imageBounds.min.y -= audienceRatio * Math.max(imageBounds.min.y - cropY, 0);
  }

  /** Projects a world point onto the plane of `imageBounds`. The next call overwrites the result. */
  private projectPoint(x: number, y: number, z: number): Vector2 {
    const point = this.viewPoint.set(x, y, z).applyMatrix4(this.matrixWorldInverse);
    return this.imagePoint.set(point.x / -point.z, point.y / -point.z);
  }

  /** Sets `imageTopLeft` and returns the focal length, in points. */
  private fitLens(shot: Shot, { width, height }: Size): number {
    const { imageBounds, imageCenter } = this;
    const freeWidth = width * Math.max(1 - shot.left - shot.right, MIN_FREE_FRACTION);
    const uncoveredHeight = height * (1 - shot.top - shot.bottom);
    const extraTopMargin = Math.max(
      MIN_TOP_MARGIN_POINTS - ((1 - FILL_RATIO) * uncoveredHeight) / 2,
      0,
    );
    const freeHeight = Math.max(uncoveredHeight - extraTopMargin, height * MIN_FREE_FRACTION);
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
    this.imageTopLeft.set(
      imageCenter.x - (shot.left * width + freeWidth / 2) / focalLength,
      imageCenter.y + (shot.top * height + extraTopMargin + freeHeight / 2) / focalLength,
    );
    return focalLength;
  }

  private updateProjection(shot: Shot, { width, height }: Size, focalLength: number): void {
    const { x: left, y: top } = this.imageTopLeft;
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
