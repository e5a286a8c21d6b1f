export { findClosedLoop } from './closed-loop';
export type { ClosedLoop } from './closed-loop';
export { computePose, createPose } from './compute-pose';
export { BALL, BODY, CLUB, RING, SIDE_SIGNS } from './dimensions';
export { findAlignment } from './hand-styles/alignment';
export { DEFAULT_HAND_STYLE_ID, getHandStyle, listHandStyles } from './hand-styles/catalog';
export { clampValue, computeModulo } from './math';
export { listObjectOrbits, listOrbitColors } from './object-orbits';
export type { HandPose, ObjectPose, Pose, Quaternion, Vector3 } from './pose';
export { sampleObjectPath } from './timeline/sampling';
export { ANTICIPATION_BEATS, appendPattern } from './sequence';
export {
  createDefaultSettings,
  fitSettings,
  getDefaultBpm,
  OBJECT_PALETTE,
  OBJECT_TYPES,
  PatternSettingsSchema,
  SETTING_RANGES,
} from './settings';
export type { ObjectType, PatternSettings } from './settings';
export { createSimulation } from './simulation';
export type { Simulation } from './simulation';
export { getTokenIndex, listThrows } from './throw-events';
export type { ThrowEvent } from './throw-events';
export { getOppositeHand } from './schedule/throw-schedule';
export { createThumbnail, THUMBNAIL_RING } from './thumbnail/thumbnail';
export type { ThumbnailObject } from './thumbnail/thumbnail';
export { computeArcPoint } from './thumbnail/thumbnail-arcs';
export type { Arc, Point } from './thumbnail/thumbnail-arcs';
