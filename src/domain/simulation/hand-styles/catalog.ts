import type { Siteswap } from '@/domain/siteswap';

export interface HandStyle {
  readonly id: string;
  readonly label: string;
  readonly fits: (siteswap: Siteswap) => boolean;
}

export const DEFAULT_HAND_STYLE_ID = 'normal';

const HAND_STYLES: readonly HandStyle[] = [
  { id: DEFAULT_HAND_STYLE_ID, label: 'Normal', fits: () => true },
  { id: 'reverse', label: 'Reverse cascade', fits: () => true },
];

export function isHandStyleId(id: string): boolean {
  return HAND_STYLES.some((style) => style.id === id);
}

/** Returns the styles that can be applied to `siteswap`, the default first. */
export function listHandStyles(siteswap: Siteswap): HandStyle[] {
  return HAND_STYLES.filter((style) => style.fits(siteswap));
}
