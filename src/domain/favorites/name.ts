import * as v from 'valibot';

import { truncateText } from '@/domain/text';

/** In grapheme clusters. */
export const MAX_NAME_LENGTH = 40;

const SPACE_OR_CONTROL_PATTERN = /[\s\0-\x1f\x7f-\x9f]+/g;
/** An unterminated embedding, override or isolate reorders the text that follows the name. */
const BIDI_CONTROL_PATTERN = /[\u202a-\u202e\u2066-\u2069]/g;
const VISIBLE_CHARACTER_PATTERN = /[^\s\u00ad\u200b-\u200f\u2060-\u2064]/;

function removeControlCharacters(text: string): string {
  return text.replace(BIDI_CONTROL_PATTERN, '').replace(SPACE_OR_CONTROL_PATTERN, ' ').trim();
}

export function getDefaultName(notation: string): string {
  return truncateText(notation, MAX_NAME_LENGTH);
}

/** Returns `text` as one trimmed line within the length limit; blank text gives `notation`. */
export function normalizeFavoriteName(text: string, notation: string): string {
  const name = truncateText(removeControlCharacters(text), MAX_NAME_LENGTH).trim();
  return VISIBLE_CHARACTER_PATTERN.test(name) ? name : getDefaultName(notation);
}

/** Checks the length only. Pass an accepted name through `normalizeFavoriteName`. */
export const FavoriteNameSchema = v.pipe(
  v.string(),
  v.check(
    (name) => name !== '' && truncateText(name, MAX_NAME_LENGTH) === name,
    `name must have between 1 and ${MAX_NAME_LENGTH} characters`,
  ),
);
