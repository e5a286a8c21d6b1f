import { type FavoriteDraft, getDraftName, searchFavorites } from '@/domain/favorites';
import { findTrick, searchTricks, type Trick } from '@/domain/library';
import { DEFAULT_HAND_STYLE_ID } from '@/domain/simulation';
import { parseSiteswap, type SiteswapError, suggestSiteswaps } from '@/domain/siteswap';
import { NO_PATTERN, type WorkoutPattern } from '@/domain/workout';

import { isSamePattern, toWorkoutPattern } from './workout-pattern';

/** The list is not virtualized, so each group is limited. A search finds the other patterns. */
const MAX_RECENT_COUNT = 4;
const MAX_FAVORITE_COUNT = 20;
const MAX_TRICK_COUNT = 6;

const BASIC_NOTATIONS = ['3', '4', '5'];

interface PatternGroup {
  title: string;
  patterns: WorkoutPattern[];
}

interface PatternOptions {
  /** No group is empty, and no pattern occurs twice. */
  groups: PatternGroup[];
  /** `text` as a siteswap, when it is a valid one. */
  typedPattern: WorkoutPattern | null;
  /** The parse error of `text`, when it is not a siteswap and matches no name. */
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

function createTrickPattern({ notation, name, handStyle }: Trick): WorkoutPattern {
  return { patternNotation: notation, patternName: name === notation ? null : name, handStyle };
}

function searchLibrary(text: string): WorkoutPattern[] {
  return searchTricks(text).slice(0, MAX_TRICK_COUNT).map(createTrickPattern);
}

function listBasicPatterns(): WorkoutPattern[] {
  const tricks = BASIC_NOTATIONS.flatMap(
    (notation) => findTrick(notation, DEFAULT_HAND_STYLE_ID) ?? [],
  );
  return [NO_PATTERN, ...tricks.map(createTrickPattern)];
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
      ? { title: 'Basics', patterns: listBasicPatterns() }
      : { title: 'Library', patterns: searchLibrary(text) },
  ]);
  if (result.ok || groups.length > 0) return { groups, typedPattern, error: null };

  const suggestions = {
    title: 'Did you mean',
    patterns: suggestSiteswaps(text).map(createUnnamedPattern),
  };
  return { groups: removeDuplicates([suggestions]), typedPattern, error: result.error };
}
