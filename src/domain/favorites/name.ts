import { splitGraphemes } from 'unicode-segmenter/grapheme';
import * as v from 'valibot';

/** In grapheme clusters, so a flag or a family emoji counts once. */
export const MAX_NAME_LENGTH = 40;

/** Bounds a cluster of stacked combining marks. The longest emoji has 15 code units. */
const MAX_NAME_CODE_UNITS = MAX_NAME_LENGTH * 16;

const SEPARATOR_PATTERN = /[\s\0-\x1f\x7f-\x9f]+/g;
const INVISIBLE_TEXT_PATTERN = /^[\s\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]*$/;

export function countCharacters(text: string): number {
  return Array.from(splitGraphemes(text)).length;
}

/** Returns the longest prefix of at most `maxLength` whole grapheme clusters. */
export function truncateName(text: string, maxLength: number = MAX_NAME_LENGTH): string {
  if (text.length <= maxLength) return text;
  let prefix = '';
  let characterCount = 0;
  for (const character of splitGraphemes(text)) {
    characterCount += 1;
    if (characterCount > maxLength || prefix.length + character.length > MAX_NAME_CODE_UNITS) break;
    prefix += character;
  }
  return prefix;
}

/** Returns `text` as one trimmed line within the length limit; blank text gives `notation`. */
export function normalizeFavoriteName(text: string, notation: string): string {
  const name = truncateName(text.replace(SEPARATOR_PATTERN, ' ').trim()).trim();
  return INVISIBLE_TEXT_PATTERN.test(name) ? truncateName(notation) : name;
}

export const FavoriteNameSchema = v.pipe(
  v.string(),
  v.check(
    (name) => name !== '' && truncateName(name) === name,
    `name must have between 1 and ${MAX_NAME_LENGTH} characters`,
  ),
);
