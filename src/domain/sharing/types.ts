import type { PatternSettings } from '@/domain/simulation';
import type { SiteswapError } from '@/domain/siteswap';

export interface SharedPattern {
  /** Normalized. */
  readonly notation: string;
  /** The notation when the link has no name. */
  readonly name: string;
  readonly settings: PatternSettings;
}

/** A Juggling Lab key that changes the trick and has no equivalent here. */
export type OmittedKey = 'hands' | 'body';

/** Why a well-formed Juggling Lab link cannot be shown. */
export type DeclinedFeature = 'bounce' | 'passing' | 'hss' | 'jml' | 'modifier';

export type LinkError =
  | {
      readonly code:
        'no-link' | 'too-large' | 'malformed' | 'unknown-version' | 'invalid-parameter';
    }
  | { readonly code: 'invalid-notation'; readonly siteswapError: SiteswapError }
  | { readonly code: 'declined'; readonly feature: DeclinedFeature };

export type LinkResult =
  | {
      readonly ok: true;
      readonly pattern: SharedPattern;
      readonly omittedKeys: readonly OmittedKey[];
    }
  | { readonly ok: false; readonly error: LinkError };
