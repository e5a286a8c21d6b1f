import { BODY, clampValue } from '@/domain/simulation';

/** The two positions of the size switch, and the bounds of a pinch. */
export const HEIGHTS_METERS = { figurine: 0.15, fullSize: BODY.height };

export function clampHeight(heightMeters: number): number {
  return clampValue(heightMeters, HEIGHTS_METERS.figurine, HEIGHTS_METERS.fullSize);
}

export function formatHeight(heightMeters: number): string {
  const centimeters = Math.round(heightMeters * 100);
  return centimeters < 100 ? `${centimeters} cm` : `${heightMeters.toFixed(1)} m`;
}
