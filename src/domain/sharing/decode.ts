import { decodeAppLink } from './app-link';
import { findLink } from './find-link';
import { decodeJugglingLabLink } from './juggling-lab-link';
import type { LinkResult } from './types';

/** Exceeds the length of the message for the longest notation and name, both fully escaped. */
const MAX_TEXT_LENGTH = 16_000;

/** Reads the app link or Juggling Lab link in `text`, which may be a whole message. Never throws. */
export function decodePatternLink(text: string): LinkResult {
  if (text.length > MAX_TEXT_LENGTH) return { ok: false, error: { code: 'too-large' } };
  const link = findLink(text);
  if (!link) return { ok: false, error: { code: 'no-link' } };
  return link.source === 'app' ? decodeAppLink(link.body) : decodeJugglingLabLink(link.body);
}
