import type { Siteswap } from '@/domain/siteswap';
import type { TextVariant } from '@/theme/typography';

const MAX_LARGE_NOTATION_LENGTH = 16;

export function describeState({ isGroundState }: Siteswap): string {
  return isGroundState ? 'ground state' : 'excited state';
}

/** Returns the variant for `notation` as the title of a row. A long notation gets a smaller one. */
export function getNotationVariant(notation: string): TextVariant {
  return notation.length > MAX_LARGE_NOTATION_LENGTH ? 'figure' : 'notation';
}
