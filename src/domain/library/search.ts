import { DEFAULT_HAND_STYLE_ID } from '@/domain/simulation';
import { foldText } from '@/domain/text';

import { TRICKS } from './catalog';
import type { Trick } from './types';

/** No name comes near this length, so longer text is not searched. */
const MAX_QUERY_LENGTH = 80;
const NUMBER_WORDS = [
  'zero',
  'one',
  'two',
  'three',
  'four',
  'five',
  'six',
  'seven',
  'eight',
  'nine',
];
const OBJECT_WORD_PATTERN = /^(ball|club|ring|object)s?$/;

interface SearchEntry {
  readonly trick: Trick;
  /** The name and each alias, with and without the object count, as `createNameKey` writes them. */
  readonly nameKeys: readonly string[];
  /** Matched whole, so that "5" does not find 531. */
  readonly numbers: readonly string[];
  /** Each name from each of its words on, without spaces. Matched by prefix. */
  readonly suffixes: readonly string[];
}

/** Built on the first search, which keeps it out of the launch path. */
let searchEntries: readonly SearchEntry[] | undefined;

/**
 * Returns the tricks that match every word of `query`: whole names first, then names that start
 * with it, each in library order. Case, accents, punctuation and "5" for "five" make no difference.
 */
export function searchTricks(query: string): Trick[] {
  const words = query.length > MAX_QUERY_LENGTH ? [] : splitWords(query);
  if (words.length === 0) return [];
  searchEntries ??= TRICKS.map(createSearchEntry);
  const queryKey = createNameKey(words);
  const matches = searchEntries.filter((entry) => words.every((word) => matchesWord(entry, word)));
  const rankedMatches = new Set([
    ...matches.filter(({ nameKeys }) => nameKeys.includes(queryKey)),
    ...matches.filter(({ nameKeys }) => nameKeys.some((key) => key.startsWith(queryKey))),
    ...matches,
  ]);
  return [...rankedMatches].map(({ trick }) => trick);
}

function createSearchEntry(trick: Trick): SearchEntry {
  const countWords = [NUMBER_WORDS[trick.objectCount], 'ball'];
  const names = [trick.name, ...trick.aliases]
    .map(splitWords)
    .flatMap((words) => [words, [...countWords, ...words]]);
  // "Five balls" alone names the cascade or fountain.
  const isBasePattern =
    trick.notation === String(trick.objectCount) && trick.handStyle === DEFAULT_HAND_STYLE_ID;
  if (isBasePattern) names.push(countWords);
  return {
    trick,
    nameKeys: names.map(createNameKey),
    numbers: [trick.notation, ...names.flat().map(convertNumberWord)].filter(isNumber),
    suffixes: names.flatMap((words) => words.map((_, index) => words.slice(index).join(''))),
  };
}

function matchesWord({ numbers, suffixes }: SearchEntry, word: string): boolean {
  return isNumber(word)
    ? numbers.includes(word)
    : suffixes.some((suffix) => suffix.startsWith(word));
}

function splitWords(text: string): string[] {
  const words = foldText(text).match(/[a-z]+|\d+/g) ?? [];
  return words
    .filter((word) => word !== 'the')
    .map((word) => word.replace(OBJECT_WORD_PATTERN, 'ball'));
}

function createNameKey(words: readonly string[]): string {
  return words.map(convertNumberWord).join('');
}

function convertNumberWord(word: string): string {
  const value = NUMBER_WORDS.indexOf(word);
  return value < 0 ? word : String(value);
}

function isNumber(word: string): boolean {
  return /^\d+$/.test(word);
}
