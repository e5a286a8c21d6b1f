import type { PatternSettings } from '@/domain/simulation';
import type { Siteswap } from '@/domain/siteswap';

interface GlbOptions {
  /** The playback rate, written into the keyframe times. */
  speed?: number;
  /** Aborting rejects the export at its next step. */
  signal?: AbortSignal;
}

const TIME_SLICE_MS = 8;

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
  // Only AR needs the exporter, so it is not evaluated at launch.
  const { buildGlb } = await import('./build-glb');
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
