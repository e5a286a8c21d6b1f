import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { FavoriteDraft } from '@/domain/favorites';
import { TRICKS } from '@/domain/library';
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
 * Returns the pattern with the settings of the matching favorite, recent or library trick, else
 * with the user's defaults. Returns `null` without a valid notation.
 */
export function useDrawablePattern(pattern: WorkoutPattern): DrawablePattern | null {
  const { favorites, recents, preferences } = useStores();
  const { patternNotation, patternName } = pattern;
  const favoriteSettings = useStore(favorites, ({ value }) => findSettings(value, pattern));
  const recentSettings = useStore(recents, ({ value }) => findSettings(value, pattern));
  const savedSettings = favoriteSettings ?? recentSettings;
  const defaults = useStore(preferences, ({ value }) => value);

  return useMemo(() => {
    const result = parseSiteswap(patternNotation ?? '');
    if (!result.ok) return null;
    const { siteswap } = result;
    if (savedSettings) return { siteswap, settings: savedSettings };
    const settings = createInitialSettings(siteswap, defaults);
    const trick = TRICKS.find(
      ({ notation, name }) => notation === patternNotation && name === patternName,
    );
    return { siteswap, settings: trick ? { ...settings, handStyle: trick.handStyle } : settings };
  }, [patternNotation, patternName, savedSettings, defaults]);
}
