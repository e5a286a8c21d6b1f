import { type GeneratorQuery, listAllowedThrows } from '@/domain/generator';
import { createSimulation, getDefaultBpm, type Simulation } from '@/domain/simulation';
import type { Siteswap } from '@/domain/siteswap';
import { createResultListStore } from '@/state/generator/result-list-store';
import { createInitialSettings } from '@/state/pattern/initial-settings';
import type { Stores } from '@/state/stores';

import { type AutoplayRun, createAutoplayRun } from './autoplay-run';
import { createPlaylist } from './playlist';

/** Creates the run through the results of `query`, with the user's options and preferences. */
export function createQueryRun(
  query: GeneratorQuery,
  { generator, preferences }: Pick<Stores, 'generator' | 'preferences'>,
): AutoplayRun {
  const isContinuous = query.rhythm === 'async' && query.maxMultiplexSize === 1;
  // The values of one period add up to `objectCount * period`, which bounds any single throw.
  const maxThrow = Math.min(
    Math.max(...listAllowedThrows(query)),
    query.objectCount * query.periodMax,
  );

  function simulatePattern(siteswap: Siteswap): Simulation {
    const settings = createInitialSettings(siteswap, preferences.getState().value);
    if (!isContinuous) return createSimulation(siteswap, settings);
    // Objects are in flight across each change, so gravity and tempo must suit the whole run.
    return createSimulation(siteswap, { ...settings, bpm: getDefaultBpm(maxThrow) }, { maxThrow });
  }

  return createAutoplayRun({
    playlist: createPlaylist(createResultListStore(query), generator.getResultCountStore(query)),
    options: generator.autoplayOptions,
    isContinuous,
    simulatePattern,
  });
}
