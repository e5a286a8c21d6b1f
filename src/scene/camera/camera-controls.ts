import { MathUtils } from 'three';

import type { Simulation } from '@/domain/simulation';

import { easeValue } from '../easing';
import { applyInsets, chooseCrop } from './framing';
import {
  createShot,
  SHOT_KEYS,
  VIEW_ORBITS,
  type CameraView,
  type Insets,
  type Shot,
  type Size,
} from './shot';
import { FULL_TURN } from '../geometry/shape';

const ORBIT_RADIANS_PER_POINT = 0.008;

const ZOOM_RANGE = { min: 0.55, max: 5 };

/** `maxTurn` is measured from directly behind the juggler. */
const ORBIT_LIMITS_RADIANS = {
  audience: { maxTurn: Infinity, minElevation: -0.12, maxElevation: 0.9 },
  firstPerson: { maxTurn: 0.45, minElevation: 0.45, maxElevation: 0.95 },
};

/** While one of these is below its target, the view or a control crops the pattern. */
const CROPPING_KEYS: ReadonlySet<keyof Shot> = new Set([
  'halfWidth',
  'maxY',
  'top',
  'right',
  'bottom',
  'left',
]);
const CROPPED_EASING_SPEED = 2;

/** Holds the shot that the user asked for, and eases `shot` towards it. */
export class CameraControls {
  readonly shot = createShot();
  readonly targetShot = createShot();

  constructor(private readonly viewSize: Size) {}

  setBounds({ min, max }: Simulation['bounds']): void {
    Object.assign(this.targetShot, {
      halfWidth: Math.max(-min.x, max.x),
      minY: min.y,
      maxY: max.y,
      minZ: min.z,
      maxZ: max.z,
    });
    this.updateCrop();
  }

  setInsets(insets: Insets): void {
    Object.assign(this.targetShot, applyInsets(this.targetShot, this.viewSize, insets));
  }

  setView(view: CameraView): void {
    const { shot, targetShot } = this;
    Object.assign(targetShot, VIEW_ORBITS[view], { zoom: 1 });
    this.updateCrop();
    // Removes whole turns, so that the camera takes the shorter way round.
    shot.azimuth -= FULL_TURN * Math.round((shot.azimuth - targetShot.azimuth) / FULL_TURN);
  }

  orbitBy(deltaXPoints: number, deltaYPoints: number): void {
    const { targetShot } = this;
    const isFirstPerson = targetShot.firstPersonRatio === 1;
    const { maxTurn, minElevation, maxElevation } =
      ORBIT_LIMITS_RADIANS[isFirstPerson ? 'firstPerson' : 'audience'];
    const azimuth = targetShot.azimuth - ORBIT_RADIANS_PER_POINT * deltaXPoints;
    const elevation = targetShot.elevation + ORBIT_RADIANS_PER_POINT * deltaYPoints;
    this.setWithoutEasing(
      'azimuth',
      MathUtils.clamp(azimuth, Math.PI - maxTurn, Math.PI + maxTurn),
    );
    this.setWithoutEasing('elevation', MathUtils.clamp(elevation, minElevation, maxElevation));
  }

  zoomBy(scaleChange: number): void {
    const zoom = this.targetShot.zoom * scaleChange;
    this.setWithoutEasing('zoom', MathUtils.clamp(zoom, ZOOM_RANGE.min, ZOOM_RANGE.max));
  }

  /** Returns whether `shot` has yet to reach its target. */
  easeShot(easingRatio: number): boolean {
    const { shot, targetShot } = this;
    const croppedEasingRatio = 1 - (1 - easingRatio) ** CROPPED_EASING_SPEED;
    let isEasing = false;
    for (const key of SHOT_KEYS) {
      if (shot[key] === targetShot[key]) continue;
      const isCropped = CROPPING_KEYS.has(key) && shot[key] < targetShot[key];
      shot[key] = easeValue(
        shot[key],
        targetShot[key],
        isCropped ? croppedEasingRatio : easingRatio,
      );
      isEasing ||= shot[key] !== targetShot[key];
    }
    return isEasing;
  }

  private updateCrop(): void {
    Object.assign(this.targetShot, chooseCrop(this.targetShot, this.viewSize));
  }

  /** Moves `shot` by as much as `targetShot`, so that a gesture has no lag. */
  private setWithoutEasing(key: 'azimuth' | 'elevation' | 'zoom', value: number): void {
    // A pinch reports a scale change of 0 / 0 when both fingers are on one point.
    if (Number.isNaN(value)) return;
    this.shot[key] += value - this.targetShot[key];
    this.targetShot[key] = value;
  }
}
