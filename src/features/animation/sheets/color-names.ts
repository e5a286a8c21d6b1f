import { OBJECT_PALETTE } from '@/domain/simulation';

/** In the order of `OBJECT_PALETTE`. */
const COLOR_NAMES = ['Red', 'Yellow', 'Teal', 'Blue', 'Purple', 'Orange', 'Lime', 'Pink', 'White'];

/** A shared link may carry a color that is not in the palette. */
export function getColorName(color: string): string {
  return COLOR_NAMES[OBJECT_PALETTE.indexOf(color.toUpperCase())] ?? 'Custom colour';
}
