/** A full stop is not accepted as a separator, because `1.200` is also a decimal. */
const INTEGER_PATTERN = /^(\d+|\d{1,3}([, ]\d{3})+)$/;

type CountResult = { ok: true; count: number | null } | { ok: false };

/** Reads a typed integer from 1 to `maxCount`, such as `86` or `1,200`. Blank text is `null`. */
export function parseCount(text: string, maxCount: number): CountResult {
  const normalizedText = text.normalize('NFKC').trim();
  if (normalizedText === '') return { ok: true, count: null };
  if (!INTEGER_PATTERN.test(normalizedText)) return { ok: false };
  const count = Number(normalizedText.replace(/\D/g, ''));
  return count >= 1 && count <= maxCount ? { ok: true, count } : { ok: false };
}
