import {
  NOTATION_LIMITS,
  type NotationLimitName,
  type SiteswapError,
  type SyntaxCause,
  type UnsupportedFeature,
} from '@/domain/siteswap';

interface ErrorText {
  readonly title: string;
  /** One sentence that explains the title or shows the correct form. */
  readonly detail: string;
}

const LIMIT_TEXTS: Record<NotationLimitName, ErrorText> = {
  characterCount: {
    title: 'Too long',
    detail: `A pattern can have up to ${NOTATION_LIMITS.characterCount} characters.`,
  },
  nestingDepth: {
    title: 'Too many brackets',
    detail: `Brackets can go ${NOTATION_LIMITS.nestingDepth} deep.`,
  },
  period: {
    title: 'Too long',
    detail: `A pattern can last up to ${NOTATION_LIMITS.period} beats.`,
  },
  objectCount: {
    title: 'Too many objects',
    detail: `The juggler can manage up to ${NOTATION_LIMITS.objectCount}.`,
  },
  multiplexSize: {
    title: 'Too many in one hand',
    detail: `A multiplex can throw up to ${NOTATION_LIMITS.multiplexSize} objects at once.`,
  },
};

const UNSUPPORTED_TEXTS: Record<UnsupportedFeature, ErrorText> = {
  passing: { title: 'Passing needs a second juggler', detail: 'Only solo patterns can be shown.' },
  'short-beat': {
    title: 'Patterns with ! cannot be shown',
    detail: 'Here a pair such as (4,4) always lasts two beats.',
  },
  'mixed-rhythm': {
    title: 'Mixed rhythms cannot be shown',
    detail: 'Put every throw in a pair, or none of them.',
  },
  'odd-value-in-pair': {
    title: 'Throws in a pair must be even',
    detail: 'To cross, add x to an even throw, as in (4x,2x).',
  },
  'crossing-without-pair': {
    title: 'An x belongs in a pair',
    detail: 'Write both hands in brackets, as in (4x,4x).',
  },
  'mirror-without-pair': {
    title: 'A * belongs after pairs',
    detail: 'It repeats them on the other side, as in (4,2x)*.',
  },
};

const SYNTAX_TEXTS: Record<SyntaxCause, ErrorText> = {
  word: { title: 'Not a siteswap', detail: 'Write throws as 0 to 9 and a to f, as in 531.' },
  'unexpected-character': {
    title: 'That character is not a throw',
    detail: 'Write throws as 0 to 9 and a to f, as in 531.',
  },
  'unclosed-bracket': {
    title: 'A bracket is still open',
    detail: 'Close it, as in (4,4) or [43]23.',
  },
  'unopened-bracket': {
    title: 'A bracket was never opened',
    detail: 'Open it, as in (4,4) or [43]23.',
  },
  'empty-brackets': {
    title: 'The brackets are empty',
    detail: 'Put throws inside them, or write 0 for an empty hand.',
  },
  'malformed-pair': {
    title: 'A pair needs one throw for each hand',
    detail: 'Write left, a comma, then right, as in (4,4).',
  },
  'malformed-multiplex': {
    title: 'A multiplex holds only throws',
    detail: 'Write them side by side, as in [43]23.',
  },
  'malformed-repeat': {
    title: 'The repeat is incomplete',
    detail: 'Put ^ and a count after throws, as in 3^5 or (531^3).',
  },
  'malformed-braces': {
    title: 'Braces hold one number',
    detail: 'For example, {13} is the same throw as d.',
  },
  'misplaced-crossing': {
    title: 'This x has no throw to cross',
    detail: 'Put one x after a throw of 2 or more, as in (4x,2x).',
  },
  'misplaced-thrown-two': {
    title: 'T only follows a 2',
    detail: '2T is a 2 that is thrown instead of held.',
  },
  'misplaced-mirror': {
    title: 'The * goes at the end',
    detail: 'It repeats the whole pattern on the other side.',
  },
};

/** Returns the user-facing text of `error`. */
export function describeSiteswapError(error: SiteswapError): ErrorText {
  switch (error.code) {
    case 'empty':
      return { title: 'No throws yet', detail: 'Try 3 or 531.' };
    case 'too-large':
      return LIMIT_TEXTS[error.limitName];
    case 'unsupported-notation':
      return UNSUPPORTED_TEXTS[error.feature];
    case 'throw-too-high':
      return { title: 'Throw is too high', detail: 'The highest throw is f, which is 15.' };
    case 'syntax':
      return SYNTAX_TEXTS[error.cause];
    case 'non-integer-average':
      return {
        title: 'Average is not a whole number',
        detail: describeAverage(error.throwSum, error.period),
      };
    case 'no-objects':
      return { title: 'Nothing to juggle', detail: 'A 0 is an empty hand. Add a higher throw.' };
    case 'collision':
      return {
        title: `Collision at beat ${error.beatNumber}`,
        detail: describeCollision(error.throwNotations, error.capacity),
      };
  }
}

function describeAverage(throwSum: number, period: number): string {
  const lowerCount = Math.floor(throwSum / period);
  return `${throwSum} ÷ ${period} beats is between ${lowerCount} and ${lowerCount + 1} objects.`;
}

function describeCollision(throwNotations: readonly string[], capacity: number): string {
  const [first, second, ...others] = throwNotations.filter((notation) => notation !== '0');
  if (capacity === 0) return `The ${first} would land on the 0, when that hand must be empty.`;
  if (others.length > 0) {
    return `${others.length + 2} objects would land in a hand that throws only ${capacity}.`;
  }
  return first === second
    ? `Both ${first} throws would land together.`
    : `The ${first} and the ${second} would land together.`;
}
