import type { Quaternion, Vector3 } from '@/domain/simulation';

/** The value of a channel at one beat. `w` is 0 for a translation or a scale. */
export interface Keyframe extends Readonly<Quaternion> {
  readonly beat: number;
}

/** One animated property of one node. */
interface ChannelTarget {
  readonly nodeIndex: number;
  readonly path: 'translation' | 'rotation' | 'scale';
}

export interface ChannelSource extends ChannelTarget {
  /** The live value, which posing a beat overwrites. */
  readonly value: Vector3 & { readonly w?: number };
  /** The largest error that interpolation may leave, in the unit of `value`. */
  readonly tolerance: number;
}

export interface Channel extends ChannelTarget {
  readonly keyframes: Keyframe[];
}
