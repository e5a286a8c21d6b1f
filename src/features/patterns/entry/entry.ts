import { searchTricks, type Trick } from '@/domain/library';
import { containsPatternLink } from '@/domain/sharing';
import {
  parseSiteswap,
  requireSiteswap,
  type Siteswap,
  type SiteswapError,
  suggestSiteswaps,
} from '@/domain/siteswap';

export interface PatternEntry {
  readonly kind: 'pattern';
  readonly siteswap: Siteswap;
  /** The best match when the text is a name; `null` when it is notation. */
  readonly trick: Trick | null;
  /** Notation such as `ca` can be the start of a name too. */
  readonly matchingTricks: readonly Trick[];
  /** The other reading of ambiguous notation such as `11 1`. */
  readonly suggestions: readonly string[];
}

export interface InvalidEntry {
  readonly kind: 'invalid';
  readonly error: SiteswapError;
  readonly suggestions: readonly string[];
}

export type NonEmptyEntry = { readonly kind: 'link' } | PatternEntry | InvalidEntry;

/** What the text in the Patterns field means. */
export type Entry = { readonly kind: 'empty' } | NonEmptyEntry;

/** What an empty field previews and animates. */
export const CASCADE_ENTRY: PatternEntry = {
  kind: 'pattern',
  siteswap: requireSiteswap('3'),
  trick: null,
  matchingTricks: [],
  suggestions: [],
};

export function interpretText(text: string): Entry {
  if (containsPatternLink(text)) return { kind: 'link' };
  const result = parseSiteswap(text);
  const matchingTricks = resemblesName(text) ? searchTricks(text) : [];
  if (result.ok) {
    const suggestions = suggestSiteswaps(text);
    return { kind: 'pattern', siteswap: result.siteswap, trick: null, matchingTricks, suggestions };
  }
  if (matchingTricks.length > 0) {
    const [trick] = matchingTricks;
    const siteswap = requireSiteswap(trick.notation);
    return { kind: 'pattern', siteswap, trick, matchingTricks, suggestions: [] };
  }
  if (result.error.code === 'empty') return { kind: 'empty' };
  return { kind: 'invalid', error: result.error, suggestions: suggestSiteswaps(text) };
}

/** Returns the pattern that Animate plays, or `null` for a link or invalid text. */
export function getPlayableEntry(entry: Entry): PatternEntry | null {
  if (entry.kind === 'pattern') return entry;
  return entry.kind === 'empty' ? CASCADE_ENTRY : null;
}

/** True when `text` has letters that are separate from digits: `5 ball` does, and `5b` does not. */
function resemblesName(text: string): boolean {
  return /\b[a-z]+\b|[a-z]{3}/i.test(text.normalize('NFKC')) && !/^\s*[([]/.test(text);
}
