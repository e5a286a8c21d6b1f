import type { Trick } from '@/domain/library';
import type { PatternRequest } from '@/state/pattern/current-pattern-store';

export function createTrickRequest({ notation, name, handStyle }: Trick): PatternRequest {
  return { notation, name, settings: { handStyle } };
}
