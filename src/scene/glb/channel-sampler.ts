import { computePose, createPose, type Pose, type Simulation } from '@/domain/simulation';

import type { ChannelSource, Keyframe } from './channel';
import { listChannelSources } from './channel-sources';
import { computeDotProduct, isSegmentAccurate } from './simplify-keyframes';
import { createFigureRig } from '../rig/figure-rig';

export interface Sample {
  readonly beat: number;
  /** One per source. */
  readonly keyframes: readonly Keyframe[];
}

const MIN_INTERVAL_BEATS = 1 / 512;

/** Poses the rig of the 3D view at any beat, and reads every channel. */
export class ChannelSampler {
  readonly sources: readonly ChannelSource[];
  private readonly rig = createFigureRig();
  private readonly pose: Pose;

  constructor(private readonly simulation: Simulation) {
    this.pose = createPose(simulation.objectCount);
    this.sources = listChannelSources(this.rig.skeleton, this.pose);
  }

  takeSample(beat: number, previous?: Sample): Sample {
    const { rig, pose, simulation, sources } = this;
    rig.applyPose(computePose(simulation, beat, pose), simulation.settings.objectType);
    const keyframes = sources.map((source, index) =>
      readKeyframe(source, beat, previous?.keyframes[index]),
    );
    return { beat, keyframes };
  }

  /**
   * Returns the samples after `start`, up to and including `end`. It halves the interval until
   * interpolation reproduces its middle, so samples are densest at catches and releases.
   */
  subdivideInterval(start: Sample, end: Sample): Sample[] {
    if (end.beat - start.beat <= MIN_INTERVAL_BEATS) return [end];
    const middle = this.takeSample((start.beat + end.beat) / 2, start);
    const isAccurate = this.sources.every((source, index) => {
      const segment = [start.keyframes[index], middle.keyframes[index], end.keyframes[index]];
      return isSegmentAccurate(segment, 0, 2, source);
    });
    if (isAccurate) return [middle, end];
    return this.subdivideInterval(start, middle).concat(this.subdivideInterval(middle, end));
  }
}

/** The quaternions q and -q are the same rotation, so the one nearer to `previous` is returned. */
function readKeyframe({ path, value }: ChannelSource, beat: number, previous?: Keyframe): Keyframe {
  const { x, y, z, w = 0 } = value;
  const keyframe = { beat, x, y, z, w };
  const isOpposite = path === 'rotation' && previous && computeDotProduct(keyframe, previous) < 0;
  return isOpposite ? { beat, x: -x, y: -y, z: -z, w: -w } : keyframe;
}
