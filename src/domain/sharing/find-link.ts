interface FoundLink {
  readonly source: 'app' | 'juggling-lab';
  /** What follows the scheme of an app link, or the `?` of a Juggling Lab link. */
  readonly body: string;
}

const APP_LINK_START = /jugglingpatterns:\/\//i;
const JUGGLING_LAB_LINK_START = /jugglinglab\.org\/anim\/?\?/i;

/** Whitespace, quotes, and the punctuation of scripts that put no space after it. */
const LINK_TERMINATOR = /[\s"«»\u2010-\u2027\u3001-\u301f\uff01-\uff0f\uff1a-\uff1f]/;

/**
 * Punctuation that `encodePatternLink` never writes. It excludes a decimal point, a dash between
 * colors, and the commas of an unescaped `(4,2x)` or `5,3,1`.
 */
const APP_VALUE_TERMINATOR = /[|;:!?\\/]|\.(?!\d)|-(?!\w)|(?<!(?:^|,)\w),(?![\w%[\]]*(?:\)|%29))/;

/** One throw, multiplex or pair. */
const TERM = /[\da-f]|\[[\da-f]+\]|\([\w[\]]+, ?[\w[\]]+\)\*?/.source;
/** Matches `5 3 1`, but not `531 3`, whose last digit belongs to the message. */
const SPACED_NOTATION = new RegExp(`(?:^|=)(?:${TERM})(?: (?:${TERM}))*$`);

/** Sentence punctuation, chat formatting, invisible marks, symbols and emoji. */
const TRAILING_CHARACTER = /[\s.,;:!?'_~`\u060c\u061f\u0964\u200b-\u2bff\ud800-\udfff\ufe0f]/;

const OPENING_BRACKETS = '([{<';
const CLOSING_BRACKETS = ')]}>';

/** True when `text` contains the prefix of a pattern link, even if the link is invalid. */
export function containsPatternLink(text: string): boolean {
  return APP_LINK_START.test(text) || JUGGLING_LAB_LINK_START.test(text);
}

/** Finds the last link, because a shared message puts the user's own text before its link. */
export function findLink(text: string): FoundLink | null {
  const appRemainder = sliceAfterLastMatch(text, APP_LINK_START);
  if (appRemainder !== null) {
    return { source: 'app', body: trimLinkEnd(sliceAppLinkBody(appRemainder), [')']) };
  }
  const labRemainder = sliceAfterLastMatch(text, JUGGLING_LAB_LINK_START);
  if (labRemainder === null) return null;
  return {
    source: 'juggling-lab',
    body: trimLinkEnd(sliceJugglingLabQuery(labRemainder), [')', '%29']),
  };
}

function sliceAfterLastMatch(text: string, pattern: RegExp): string | null {
  const lastMatch = Array.from(text.matchAll(new RegExp(pattern, 'gi'))).pop();
  return lastMatch ? text.slice(lastMatch.index + lastMatch[0].length) : null;
}

/** Only the last value can run into the text of the message. */
function sliceAppLinkBody(remainder: string): string {
  const [body] = remainder.split(LINK_TERMINATOR, 1);
  const valueIndex = body.lastIndexOf('=') + 1;
  const [lastValue] = body.slice(valueIndex).split(APP_VALUE_TERMINATOR, 1);
  return body.slice(0, valueIndex) + lastValue;
}

/** Juggling Lab links are often typed, with unescaped spaces in the title or the pattern. */
function sliceJugglingLabQuery(remainder: string): string {
  const [line] = remainder.split('\n', 1);
  const [head] = line.split(LINK_TERMINATOR, 1);
  const tail = line.slice(head.length);
  const endsInTitle = /^title=/i.test(head.slice(head.lastIndexOf(';') + 1));
  const hasMoreParameters = /; *\w+ *=/.test(head.slice(-1) + tail);
  const hasSpaces = endsInTitle || hasMoreParameters || SPACED_NOTATION.test(line.trimEnd());
  return hasSpaces && tail.startsWith(' ') ? line : head;
}

/**
 * Removes the punctuation of the surrounding message. Balanced brackets stay, as does a `*` after
 * one of `pairEndings`, so that an unescaped `(4,2x)*` is kept whole.
 */
function trimLinkEnd(link: string, pairEndings: readonly string[]): string {
  const surplusCounts = Array.from(
    CLOSING_BRACKETS,
    (closer, index) => link.split(closer).length - link.split(OPENING_BRACKETS[index]).length,
  );
  let end = link.length;
  for (; end > 0; end--) {
    const character = link[end - 1];
    const bracketIndex = CLOSING_BRACKETS.indexOf(character);
    if (bracketIndex >= 0) {
      if (surplusCounts[bracketIndex] <= 0) break;
      surplusCounts[bracketIndex]--;
    } else if (character === '*') {
      const followsPair = pairEndings.some((ending) => link.endsWith(ending, end - 1));
      if (followsPair && surplusCounts[CLOSING_BRACKETS.indexOf(')')] <= 0) break;
    } else if (!TRAILING_CHARACTER.test(character)) {
      break;
    }
  }
  return link.slice(0, end);
}
