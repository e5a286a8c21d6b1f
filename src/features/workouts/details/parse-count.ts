/** A full stop is not accepted as a separator, because `1.200` is also a decimal. */
const INTEGER_PATTERN = /^(\d+|\d{1,3}([, ]\d{3})+)$/;

/** Zero on Arabic, Persian, Devanagari and Bengali number pads. NFKC does not map these digits. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6];

type CountResult = { ok: true; count: number | null } | { ok: false };

function convertDigitToAscii(character: string): string {
  const offsets = ZERO_CODE_POINTS.map((zeroCodePoint) => character.charCodeAt(0) - zeroCodePoint);
  const digit = offsets.find((offset) => offset >= 0 && offset <= 9);
  return digit === undefined ? character : String(digit);
}

/** Parses a typed integer from 1 to `maxCount`, such as `86` or `1,200`. Blank text is `null`. */
export function parseCount(text: string, maxCount: number): CountResult {
  const normalizedText = text.normalize('NFKC').trim().replace(/\D/g, convertDigitToAscii);
  if (normalizedText === '') return { ok: true, count: null };
  if (!INTEGER_PATTERN.test(normalizedText)) return { ok: false };
  const count = Number(normalizedText.replace(/\D/g, ''));
  return count >= 1 && count <= maxCount ? { ok: true, count } : { ok: false };
}
