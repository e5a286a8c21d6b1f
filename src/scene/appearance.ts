import type { PatternSettings } from '@/domain/simulation';

export interface Appearance extends Pick<PatternSettings, 'objectType' | 'lighting'> {
  /** One sRGB hex colour per object. */
  colors: readonly string[];
  /** 0 turns the traces off. */
  traceBeats: number;
  showsThrowNumbers: boolean;
  /** Every other object is dimmed. */
  followedObjectIndex: number | null;
}
