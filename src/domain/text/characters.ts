import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** Bounds a cluster of stacked combining marks. The longest emoji has 15 code units. */
const MAX_CODE_UNITS_PER_CHARACTER = 16;

/** Counts grapheme clusters, so a flag or a family emoji counts once. */
export function countCharacters(text: string): number {
  return Array.from(splitGraphemes(text)).length;
}

/** Returns the longest prefix of at most `maxCharacterCount` whole grapheme clusters. */
export function truncateText(text: string, maxCharacterCount: number): string {
  if (text.length <= maxCharacterCount) return text;
  const maxCodeUnitCount = maxCharacterCount * MAX_CODE_UNITS_PER_CHARACTER;
  let prefix = '';
  let characterCount = 0;
  for (const character of splitGraphemes(text)) {
    characterCount += 1;
    if (characterCount > maxCharacterCount) break;
    if (prefix.length + character.length > maxCodeUnitCount) break;
    prefix += character;
  }
  return prefix;
}
