import type { TextRange } from './errors';

// Explicit ranges, because older Hermes versions have no Unicode property escapes.
const INVISIBLE_CHARACTERS =
  /[\u00ad\u061c\u180e\u200b-\u200f\u202a-\u202e\u2060-\u206f\ufeff\ufff9-\ufffb]/g;
const SEPARATORS = /[\s\u0085\u2010-\u2015\u2212-]/g;

/** The usual characters of the notation, which skip the costly conversion. */
const NORMALIZED_CHARACTERS = '0123456789[](,)x*abcdef ';

interface NormalizedText {
  /** NFKC and lower case, with `×` as `x`, each separator as a space, and nothing invisible. */
  readonly text: string;
  /** For each index of `text`, the typed character that produced it. */
  readonly sourceRanges: readonly TextRange[];
}

export function normalizeText(typedText: string): NormalizedText {
  let text = '';
  const sourceRanges: TextRange[] = [];

  let start = 0;
  for (const character of typedText) {
    text += NORMALIZED_CHARACTERS.includes(character) ? character : normalizeCharacter(character);
    const range = { start, end: start + character.length };
    while (sourceRanges.length < text.length) sourceRanges.push(range);
    start = range.end;
  }
  return { text, sourceRanges };
}

function normalizeCharacter(character: string): string {
  return character
    .normalize('NFKC')
    .toLowerCase()
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(SEPARATORS, ' ')
    .replace('×', 'x');
}
