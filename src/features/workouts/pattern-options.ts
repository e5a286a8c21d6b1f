import { type FavoriteDraft, getDraftName, searchFavorites } from '@/domain/favorites';
import { createLibrarySettings, searchTricks } from '@/domain/library';
import { parseSiteswap, type SiteswapError, suggestSiteswaps } from '@/domain/siteswap';
import { NO_PATTERN, type WorkoutPattern } from '@/domain/workout';

import { isSamePattern, toWorkoutPattern } from './workout-pattern';

/** The sheet is not virtualized; typing reaches the rest. */
const MAX_RECENT_COUNT = 4;
const MAX_FAVORITE_COUNT = 20;
const MAX_TRICK_COUNT = 6;

const BASIC_PATTERNS = [NO_PATTERN, ...['3', '4', '5'].map(createUnnamedPattern)];

interface PatternGroup {
  title: string;
  patterns: WorkoutPattern[];
}

interface PatternOptions {
  /** No group is empty, and no pattern occurs twice. */
  groups: PatternGroup[];
  /** `text` as a siteswap, when it is a valid one. */
  typedPattern: WorkoutPattern | null;
  /** Why `text` is no siteswap, when it matches no name either. */
  error: SiteswapError | null;
}

function createUnnamedPattern(patternNotation: string): WorkoutPattern {
  return { ...NO_PATTERN, patternNotation };
}

function searchPatterns(
  patterns: readonly FavoriteDraft[],
  text: string,
  maxCount: number,
): WorkoutPattern[] {
  const namedPatterns = patterns.map((pattern) => ({ ...pattern, name: getDraftName(pattern) }));
  return searchFavorites(namedPatterns, text).slice(0, maxCount).map(toWorkoutPattern);
}

function searchLibrary(text: string): WorkoutPattern[] {
  return searchTricks(text)
    .slice(0, MAX_TRICK_COUNT)
    .map((trick) => toWorkoutPattern({ ...trick, settings: createLibrarySettings(trick) }));
}

function removeDuplicates(groups: readonly PatternGroup[]): PatternGroup[] {
  const allPatterns = groups.flatMap(({ patterns }) => patterns);
  function isFirstOccurrence(pattern: WorkoutPattern): boolean {
    return allPatterns.find((other) => isSamePattern(other, pattern)) === pattern;
  }
  return groups
    .map(({ title, patterns }) => ({ title, patterns: patterns.filter(isFirstOccurrence) }))
    .filter(({ patterns }) => patterns.length > 0);
}

export function findPatternOptions(
  text: string,
  favorites: readonly FavoriteDraft[],
  recents: readonly FavoriteDraft[],
): PatternOptions {
  const result = parseSiteswap(text);
  const typedPattern = result.ok ? createUnnamedPattern(result.siteswap.notation) : null;
  const groups = removeDuplicates([
    { title: 'Siteswap', patterns: typedPattern ? [typedPattern] : [] },
    { title: 'Recent', patterns: searchPatterns(recents, text, MAX_RECENT_COUNT) },
    { title: 'Favourites', patterns: searchPatterns(favorites, text, MAX_FAVORITE_COUNT) },
    text.trim() === ''
      ? { title: 'Basics', patterns: BASIC_PATTERNS }
      : { title: 'Library', patterns: searchLibrary(text) },
  ]);
  if (result.ok || groups.length > 0) return { groups, typedPattern, error: null };

  const suggestions = {
    title: 'Did you mean',
    patterns: suggestSiteswaps(text).map(createUnnamedPattern),
  };
  return { groups: removeDuplicates([suggestions]), typedPattern, error: result.error };
}
