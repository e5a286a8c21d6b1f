import type { Siteswap } from '@/domain/siteswap';

import { getAlignedItem } from './alignment';
import { BASIC_STYLES, NORMAL_STYLE } from './basic-styles';
import { CARRY_STYLES } from './carry-styles';
import { COLUMN_STYLES } from './column-styles';
import { CROSSED_STYLES } from './crossed-styles';
import type { HandStyle } from './types';

export const DEFAULT_HAND_STYLE_ID = NORMAL_STYLE.id;

const HAND_STYLES: readonly HandStyle[] = [
  ...BASIC_STYLES,
  ...COLUMN_STYLES,
  ...CROSSED_STYLES,
  ...CARRY_STYLES,
];

export function isHandStyleId(id: string): boolean {
  return HAND_STYLES.some((style) => style.id === id);
}

export function getHandStyle(id: string): HandStyle {
  const handStyle = HAND_STYLES.find((style) => style.id === id);
  if (!handStyle) throw new Error(`id must be a known hand style ID, received ${id}`);
  return handStyle;
}

/** Returns the styles that can be applied to `siteswap`, the default first. */
export function listHandStyles(siteswap: Siteswap): HandStyle[] {
  return HAND_STYLES.filter((style) => canApplyStyle(style, siteswap));
}

export function canApplyStyle(
  { acceptsSiteswap, findAlignment }: HandStyle,
  siteswap: Siteswap,
): boolean {
  if (acceptsSiteswap && !acceptsSiteswap(siteswap)) return false;
  return !findAlignment || findAlignment(siteswap) !== undefined;
}

/** Returns `style` with its steps in the order in which `siteswap` writes its throws. */
export function alignStyle(style: HandStyle, siteswap: Siteswap): HandStyle {
  const alignment = style.findAlignment?.(siteswap);
  if (!alignment) return style;
  const steps = style.steps.map((_, index) => getAlignedItem(style.steps, index, alignment));
  return { ...style, steps };
}
