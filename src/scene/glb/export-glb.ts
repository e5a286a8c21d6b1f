import { createSimulation, findClosedLoop } from '@/domain/simulation';
import type { ClosedLoop, ObjectType, PatternSettings } from '@/domain/simulation';
import type { Siteswap } from '@/domain/siteswap';

import { serializeGlb, type ExportedNode } from './gltf-document';
import { recordChannels } from './record-channels';
import { getFigureModel, NODE_NAMES } from '../model/figure';
import { MATERIALS } from '../model/materials';
import { createObjectModel } from '../model/objects';
import { createSkeleton } from '../rig/skeleton';

interface GlbOptions {
  /** The playback rate, written into the keyframe times. */
  speed?: number;
  /** Aborting rejects the export at its next step. */
  signal?: AbortSignal;
}

/** An AR player can drop a frame when it restarts a clip, so a short loop is repeated. */
const MIN_CLIP_BEAT_COUNT = 12;

/** When the colours take longer to return to their positions, objects are coloured by orbit. */
const MAX_COLOR_CYCLE_BEAT_COUNT = 96;

const TIME_SLICE_MS = 8;

/** Returns the length of the clip that `exportGlb` writes, and the colours of its objects. */
export function findGlbLoop(siteswap: Siteswap, settings: PatternSettings): ClosedLoop {
  const { beatCount, colors } = findClosedLoop(siteswap, settings, MAX_COLOR_CYCLE_BEAT_COUNT);
  return { colors, beatCount: beatCount * Math.ceil(MIN_CLIP_BEAT_COUNT / beatCount) };
}

function listFigureNodes(): ExportedNode[] {
  const model = getFigureModel();
  const skeleton = createSkeleton();
  return NODE_NAMES.map((name) => ({
    name,
    parentName: skeleton[name].parentName,
    primitives: model[name],
  }));
}

function listObjectNodes(objectType: ObjectType, colors: string[]): ExportedNode[] {
  const model = createObjectModel(objectType);
  return colors.map((color, objectIndex) => ({
    name: `object${objectIndex}`,
    parentName: null,
    primitives: model.map((primitive) =>
      primitive.material === MATERIALS.objectShell
        ? { ...primitive, material: { ...primitive.material, color } }
        : primitive,
    ),
  }));
}

function* buildGlb(
  siteswap: Siteswap,
  settings: PatternSettings,
  speed: number,
): Generator<void, Uint8Array> {
  const { beatCount, colors } = findGlbLoop(siteswap, settings);
  yield;
  const nodes = [...listFigureNodes(), ...listObjectNodes(settings.objectType, colors)];
  yield;
  const channels = yield* recordChannels(createSimulation(siteswap, settings), beatCount);
  return yield* serializeGlb(nodes, channels, 60 / (settings.bpm * speed));
}

/**
 * Exports the juggler and the objects of the 3D view with one looping clip, in metres, standing at
 * the origin and facing +z. It returns to the event loop about every `TIME_SLICE_MS`.
 */
export async function exportGlb(
  siteswap: Siteswap,
  settings: PatternSettings,
  { speed = 1, signal }: GlbOptions = {},
): Promise<Uint8Array> {
  if (!(speed > 0)) throw new Error(`speed must be greater than 0, received ${speed}`);
  const steps = buildGlb(siteswap, settings, speed);
  let sliceStartMs = Date.now();
  while (!signal?.aborted) {
    const step = steps.next();
    if (step.done) return step.value;
    if (Date.now() - sliceStartMs >= TIME_SLICE_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartMs = Date.now();
    }
  }
  throw new Error('exportGlb was aborted by signal');
}
