import { createDefaultSettings, createSimulation } from '@/domain/simulation';
import { requireSiteswap } from '@/domain/siteswap';

export function simulatePattern(notation, settingOverrides = {}) {
  const siteswap = requireSiteswap(notation);
  return createSimulation(siteswap, { ...createDefaultSettings(siteswap), ...settingOverrides });
}

/** Lists `sampleCount` evenly spaced beats in [0, `endBeat`). */
export function listBeats(endBeat, sampleCount) {
  return Array.from({ length: sampleCount }, (_, index) => (endBeat * index) / sampleCount);
}
