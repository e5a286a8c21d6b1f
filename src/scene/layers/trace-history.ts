import { MathUtils } from 'three';

import { sampleObjectPath, type Pose, type Simulation } from '@/domain/simulation';

const TARGET_SAMPLE_COUNT = 256;
const SAMPLES_PER_BEAT_RANGE = { min: 20, max: 48 };

/** A row starts with the object's position twice, so that its first segment has a predecessor. */
const HEAD_POINT_COUNT = 2;

/** Each segment reads four consecutive points, so the buffer extends past the last row. */
const PADDING_POINT_COUNT = 3;

/**
 * The recent path of every object: one row of xyz points per object, newest first. Samples lie on
 * a fixed grid of beats, so a frame computes only those that the playhead has passed.
 */
export class TraceHistory {
  readonly samplesPerBeat: number;
  readonly rowLength: number;
  readonly points: Float32Array;
  private readonly sampleCount: number;
  private simulation: Simulation | null = null;
  private newestSampleIndex = 0;

  constructor(
    readonly objectCount: number,
    readonly traceBeats: number,
  ) {
    const { min, max } = SAMPLES_PER_BEAT_RANGE;
    this.samplesPerBeat = MathUtils.clamp(Math.round(TARGET_SAMPLE_COUNT / traceBeats), min, max);
    this.sampleCount = Math.ceil(traceBeats * this.samplesPerBeat) + 1;
    this.rowLength = HEAD_POINT_COUNT + this.sampleCount;
    this.points = new Float32Array(3 * (objectCount * this.rowLength + PADDING_POINT_COUNT));
  }

  /** `pose` is that of `simulation` at `beat`. */
  advanceTo(simulation: Simulation, beat: number, pose: Pose): void {
    const { points, sampleCount } = this;
    const newestSampleIndex = Math.floor(beat * this.samplesPerBeat);
    const shift = newestSampleIndex - this.newestSampleIndex;
    const canReuse = simulation === this.simulation && Math.abs(shift) < sampleCount;
    this.simulation = simulation;
    this.newestSampleIndex = newestSampleIndex;

    if (!canReuse) {
      this.sampleRows(simulation, 0, sampleCount);
    } else if (shift > 0) {
      points.copyWithin(3 * shift, 0);
      this.sampleRows(simulation, 0, shift);
    } else if (shift < 0) {
      points.copyWithin(0, -3 * shift);
      this.sampleRows(simulation, sampleCount + shift, -shift);
    }
    this.writeHeads(pose);
  }

  /** Computes `count` samples of each row, from the one `age` samples before the newest. */
  private sampleRows(simulation: Simulation, age: number, count: number): void {
    const startBeat = (this.newestSampleIndex - age) / this.samplesPerBeat;
    const stepBeats = -1 / this.samplesPerBeat;
    for (let objectIndex = 0; objectIndex < this.objectCount; objectIndex++) {
      const offset = 3 * (objectIndex * this.rowLength + HEAD_POINT_COUNT + age);
      sampleObjectPath(simulation, objectIndex, startBeat, stepBeats, count, this.points, offset);
    }
  }

  private writeHeads(pose: Pose): void {
    for (let objectIndex = 0; objectIndex < this.objectCount; objectIndex++) {
      const { x, y, z } = pose.objects[objectIndex].position;
      for (let pointIndex = 0; pointIndex < HEAD_POINT_COUNT; pointIndex++) {
        const offset = 3 * (objectIndex * this.rowLength + pointIndex);
        this.points[offset] = x;
        this.points[offset + 1] = y;
        this.points[offset + 2] = z;
      }
    }
  }
}
