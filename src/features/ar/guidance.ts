import type { ModelFile } from './use-model-file';
import type { RoomStatus } from './use-room-status';

export type Guidance =
  | 'model-failed'
  | 'excessive-motion'
  | 'insufficient-features'
  | 'no-surface'
  | 'scanning'
  | 'tracking-lost'
  | 'preparing'
  | 'placing';

/** Returns the applicable guidance of highest priority, or `null` when the user needs none. */
export function selectGuidance(
  room: RoomStatus,
  model: ModelFile,
  isPlaced: boolean,
): Guidance | null {
  const { tracking, hasSurface, hasScanTimedOut } = room;
  if (model.status === 'failed') return 'model-failed';
  if (tracking === 'excessive-motion' || tracking === 'insufficient-features') return tracking;
  if (!isPlaced && !hasSurface) return hasScanTimedOut ? 'no-surface' : 'scanning';
  if (tracking === 'unavailable') return 'tracking-lost';
  if (!isPlaced) return 'placing';
  return model.fileUri === null ? 'preparing' : null;
}
