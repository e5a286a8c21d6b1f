import { MathUtils, Vector3 } from 'three';

import { sampleObjectPath, type Pose, type Simulation } from '@/domain/simulation';

const TARGET_SAMPLE_COUNT = 192;
const SAMPLES_PER_BEAT_RANGE = { min: 20, max: 48 };

/** The current positions are stored twice, so that the newest segment has a successor. */
const HEAD_ROW_COUNT = 2;

/**
 * The recent paths as rows of xyz points, one point per object, oldest row first. Samples lie on a
 * fixed grid of beats, so a frame computes only those that the playhead has passed.
 */
export class TraceHistory {
  readonly samplesPerBeat: number;
  /** Covers `traceBeats`, and one sample more as the predecessor of the oldest segment. */
  readonly sampleCount: number;
  readonly points: Float32Array;
  private readonly path: Float32Array;
  private readonly point = new Vector3();
  private simulation: Simulation | null = null;
  private oldestSampleIndex = 0;

  constructor(
    readonly objectCount: number,
    readonly traceBeats: number,
  ) {
    const { min, max } = SAMPLES_PER_BEAT_RANGE;
    this.samplesPerBeat = MathUtils.clamp(Math.round(TARGET_SAMPLE_COUNT / traceBeats), min, max);
    this.sampleCount = Math.ceil(traceBeats * this.samplesPerBeat) + 2;
    this.path = new Float32Array(3 * this.sampleCount);
    this.points = new Float32Array(3 * objectCount * (this.sampleCount + HEAD_ROW_COUNT));
  }

  /** `pose` is that of `simulation` at `beat`. */
  advanceTo(simulation: Simulation, beat: number, pose: Pose): void {
    const { points, sampleCount, objectCount } = this;
    const oldestSampleIndex = Math.floor(beat * this.samplesPerBeat) - sampleCount + 1;
    const shift = oldestSampleIndex - this.oldestSampleIndex;
    const canReuse = simulation === this.simulation && Math.abs(shift) < sampleCount;
    this.simulation = simulation;
    this.oldestSampleIndex = oldestSampleIndex;

    if (!canReuse) {
      this.sampleRows(simulation, 0, sampleCount);
    } else if (shift > 0) {
      points.copyWithin(0, 3 * objectCount * shift);
      this.sampleRows(simulation, sampleCount - shift, sampleCount);
    } else if (shift < 0) {
      points.copyWithin(-3 * objectCount * shift, 0);
      this.sampleRows(simulation, 0, -shift);
    }
    this.writeHeadRows(pose);
  }

  private sampleRows(simulation: Simulation, startRow: number, endRow: number): void {
    const { objectCount, path, points } = this;
    const stepBeats = 1 / this.samplesPerBeat;
    const startBeat = (this.oldestSampleIndex + startRow) * stepBeats;
    const rowCount = endRow - startRow;
    for (let objectIndex = 0; objectIndex < objectCount; objectIndex++) {
      sampleObjectPath(simulation, objectIndex, startBeat, stepBeats, rowCount, path);
      for (let index = 0; index < rowCount; index++) {
        const offset = 3 * ((startRow + index) * objectCount + objectIndex);
        points[offset] = path[3 * index];
        points[offset + 1] = path[3 * index + 1];
        points[offset + 2] = path[3 * index + 2];
      }
    }
  }

  private writeHeadRows({ objects }: Pose): void {
    const { objectCount, point, points, sampleCount } = this;
    for (let index = 0; index < HEAD_ROW_COUNT * objectCount; index++) {
      point.copy(objects[index % objectCount].position);
      point.toArray(points, 3 * (sampleCount * objectCount + index));
    }
  }
}
