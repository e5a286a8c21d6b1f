import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { FavoriteDraft } from '@/domain/favorites';
import { getCustomName } from '@/domain/sharing';
import type { PatternSettings } from '@/domain/simulation';
import { parseSiteswap, type Siteswap } from '@/domain/siteswap';
import type { WorkoutPattern } from '@/domain/workout';
import { createInitialSettings } from '@/state/initial-settings';
import { useStores } from '@/state/stores-context';

export interface DrawablePattern {
  siteswap: Siteswap;
  settings: PatternSettings;
}

export function toWorkoutPattern(pattern: FavoriteDraft): WorkoutPattern {
  return { patternNotation: pattern.notation, patternName: getCustomName(pattern) };
}

export function isSamePattern(first: WorkoutPattern, second: WorkoutPattern): boolean {
  return (
    first.patternNotation === second.patternNotation && first.patternName === second.patternName
  );
}

/**
 * Returns the pattern with the settings of the matching favorite or recent, else with the user's
 * defaults. Returns `null` without a valid notation.
 */
export function useDrawablePattern(pattern: WorkoutPattern): DrawablePattern | null {
  const { favorites, recents, preferences } = useStores();
  const { patternNotation } = pattern;

  function findSettings({
    value,
  }: {
    value: readonly FavoriteDraft[];
  }): PatternSettings | undefined {
    return value.find((candidate) => isSamePattern(toWorkoutPattern(candidate), pattern))?.settings;
  }
  const favoriteSettings = useStore(favorites, findSettings);
  const recentSettings = useStore(recents, findSettings);
  const defaults = useStore(preferences, (state) => state.value);

  return useMemo(() => {
    const result = parseSiteswap(patternNotation ?? '');
    if (!result.ok) return null;
    const { siteswap } = result;
    const settings =
      favoriteSettings ?? recentSettings ?? createInitialSettings(siteswap, defaults);
    return { siteswap, settings };
  }, [patternNotation, favoriteSettings, recentSettings, defaults]);
}
