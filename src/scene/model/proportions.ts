import { BODY } from '@/domain/simulation';

/** Heights of the joints above the floor, in metres, with straight legs. */
export const JOINT_HEIGHTS = { ankle: 0.08, knee: 0.5, waist: 1, neck: 1.53 };

/** The distance of each ankle from the centre line. */
export const ANKLE_X = 0.13;

export const SHIN_LENGTH = JOINT_HEIGHTS.knee - JOINT_HEIGHTS.ankle;
export const THIGH_LENGTH = JOINT_HEIGHTS.waist - JOINT_HEIGHTS.knee;

/** The centre of the skull, relative to the neck joint. */
export const HEAD_CENTER = { y: BODY.headCenterHeight + 0.018 - JOINT_HEIGHTS.neck, z: 0.008 };

/** The space that the figure occupies with its elbows out, hat included. */
export const FIGURE_EXTENT = { halfWidth: 0.44, halfDepth: 0.2, height: 1.9 };

/** In a hand node, +y runs from the wrist to the knuckles and +z points out of the palm. */
export const HAND = {
  palmLength: 0.088,
  palmHalfThickness: 0.015,
  proximalLength: 0.04,
  thumbBase: { x: 0.024, y: 0.028, z: 0.005 },
};
