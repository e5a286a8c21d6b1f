import { createDefaultSettings, type PatternSettings } from '@/domain/simulation';
import type { Siteswap } from '@/domain/siteswap';
import type { Preferences } from '@/storage/preferences-format';

/** Returns the settings of a pattern that has none of its own. */
export function createInitialSettings(
  siteswap: Siteswap,
  preferences: Preferences,
): PatternSettings {
  return { ...createDefaultSettings(siteswap), ...preferences };
}
