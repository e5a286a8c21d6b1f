import { createDefaultSettings, DEFAULT_HAND_STYLE_ID, findAlignment } from '@/domain/simulation';
import type { PatternSettings } from '@/domain/simulation';
import { requireSiteswap } from '@/domain/siteswap';

import { CASCADE_CHAPTER } from './lessons/cascade';
import { CLASSICS_CHAPTER } from './lessons/classics';
import { FIRST_TRICKS_CHAPTER } from './lessons/first-tricks';
import { FIVE_BALLS_CHAPTER } from './lessons/five-balls';
import { FOUR_BALLS_CHAPTER } from './lessons/four-balls';
import { FIVE_BALL_TRICKS } from './tricks/five-ball';
import { FOUR_BALL_TRICKS } from './tricks/four-ball';
import { NUMBERS_TRICKS } from './tricks/numbers';
import { ONE_AND_TWO_BALL_TRICKS } from './tricks/one-and-two-ball';
import { THREE_BALL_CASCADES } from './tricks/three-ball-cascades';
import { THREE_BALL_COLUMNS } from './tricks/three-ball-columns';
import { THREE_BALL_SHOWERS } from './tricks/three-ball-showers';
import { THREE_BALL_SITESWAPS } from './tricks/three-ball-siteswaps';
import type { LessonChapter, LibraryPattern, Trick } from './types';

/** In order of `objectCount`. */
export const TRICKS: readonly Trick[] = [
  ...ONE_AND_TWO_BALL_TRICKS,
  ...THREE_BALL_CASCADES,
  ...THREE_BALL_COLUMNS,
  ...THREE_BALL_SITESWAPS,
  ...THREE_BALL_SHOWERS,
  ...FOUR_BALL_TRICKS,
  ...FIVE_BALL_TRICKS,
  ...NUMBERS_TRICKS,
];

/** In teaching order. */
export const LESSON_CHAPTERS: readonly LessonChapter[] = [
  CASCADE_CHAPTER,
  FIRST_TRICKS_CHAPTER,
  CLASSICS_CHAPTER,
  FOUR_BALLS_CHAPTER,
  FIVE_BALLS_CHAPTER,
];

/** `notation` is valid, and may be a rotation, mirror image or repetition of the trick's. */
export function findTrick(notation: string, handStyle: string): Trick | undefined {
  const siteswap = requireSiteswap(notation);
  return TRICKS.find(
    (trick) =>
      trick.objectCount === siteswap.objectCount &&
      matchesHandStyle(trick, handStyle) &&
      findAlignment(siteswap, trick.notation) !== undefined,
  );
}

function matchesHandStyle(trick: Trick, handStyle: string): boolean {
  if (trick.matchesNormalStyle && handStyle === DEFAULT_HAND_STYLE_ID) return true;
  return handStyle === trick.handStyle;
}

/** Returns the default settings of a trick's or a lesson's pattern, with its hand style. */
export function createLibrarySettings({ notation, handStyle }: LibraryPattern): PatternSettings {
  return { ...createDefaultSettings(requireSiteswap(notation)), handStyle };
}
