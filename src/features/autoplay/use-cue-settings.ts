import { useMemo, useState } from 'react';

import type { PatternSettings, Simulation } from '@/domain/simulation';

export type CueSettings = Pick<PatternSettings, 'soundOn' | 'hapticOn'>;

/** Returns `simulation` with the cue changes made during the run, and a function that makes one. */
export function useCueSettings(
  simulation: Simulation,
): [Simulation, (changes: Partial<CueSettings>) => void] {
  const [cueChanges, setCueChanges] = useState<Partial<CueSettings>>({});
  const changedSimulation = useMemo(
    () => ({ ...simulation, settings: { ...simulation.settings, ...cueChanges } }),
    [cueChanges, simulation],
  );
  return [changedSimulation, (changes) => setCueChanges({ ...cueChanges, ...changes })];
}
