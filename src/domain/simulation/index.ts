export { BALL, BODY, CLUB, RING } from './dimensions';
export { listHandStyles } from './hand-styles/catalog';
export type { HandPose, ObjectPose, Pose, Quaternion, Vector3 } from './pose';
export {
  createDefaultSettings,
  fitSettings,
  OBJECT_PALETTE,
  OBJECT_TYPES,
  PatternSettingsSchema,
  SETTING_RANGES,
} from './settings';
export type { ObjectType, PatternSettings } from './settings';
