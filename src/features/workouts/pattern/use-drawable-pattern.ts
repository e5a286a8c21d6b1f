import { useMemo } from 'react';
import { useStore } from 'zustand';

import { type FavoriteDraft, getCustomName } from '@/domain/favorites';
import { fitSettings, type PatternSettings } from '@/domain/simulation';
import { parseSiteswap, type Siteswap } from '@/domain/siteswap';
import type { WorkoutPattern } from '@/domain/workout';
import { createInitialSettings } from '@/state/pattern/initial-settings';
import { useStores } from '@/state/stores-context';

export interface DrawablePattern {
  siteswap: Siteswap;
  settings: PatternSettings;
}

function findSettings(
  drafts: readonly FavoriteDraft[],
  pattern: WorkoutPattern,
): PatternSettings | undefined {
  return drafts.find(
    (draft) =>
      draft.notation === pattern.patternNotation && getCustomName(draft) === pattern.patternName,
  )?.settings;
}

/**
 * Returns the pattern with the settings of the matching favorite or recent, else with the user's
 * defaults. Returns `null` without a valid notation.
 */
export function useDrawablePattern(pattern: WorkoutPattern): DrawablePattern | null {
  const { favorites, recents, preferences } = useStores();
  const { patternNotation, handStyle } = pattern;
  const favoriteSettings = useStore(favorites, ({ value }) => findSettings(value, pattern));
  const recentSettings = useStore(recents, ({ value }) => findSettings(value, pattern));
  const savedSettings = favoriteSettings ?? recentSettings;
  const defaults = useStore(preferences, ({ value }) => value);

  return useMemo(() => {
    const result = parseSiteswap(patternNotation ?? '');
    if (!result.ok) return null;
    const { siteswap } = result;
    const settings = savedSettings ?? createInitialSettings(siteswap, defaults);
    return { siteswap, settings: fitSettings({ ...settings, handStyle }, siteswap) };
  }, [patternNotation, handStyle, savedSettings, defaults]);
}
