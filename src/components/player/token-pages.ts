export const TOKEN_GAP = 6;

const CHARACTER_WIDTH = 11;
const TOKEN_PADDING = 15;

interface TokenPage {
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
}

/** Returns the narrowest width at which `token` is legible in the notation strip. */
export function estimateTokenWidth(token: string): number {
  return token.length * CHARACTER_WIDTH + TOKEN_PADDING;
}

/** Splits `tokens` into runs that fit `pageWidth`. Every page has at least one token. */
export function paginateTokens(tokens: readonly string[], pageWidth: number): TokenPage[] {
  const pages: TokenPage[] = [];
  let usedWidth = Infinity;
  tokens.forEach((token, index) => {
    const tokenWidth = estimateTokenWidth(token);
    if (usedWidth + tokenWidth > pageWidth) {
      pages.push({ startIndex: index, endIndex: index });
      usedWidth = 0;
    }
    pages[pages.length - 1].endIndex++;
    usedWidth += tokenWidth + TOKEN_GAP;
  });
  return pages;
}
