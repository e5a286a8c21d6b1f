const LONE_SURROGATE = /[\ud800-\udfff]/gu;

/**
 * Escapes everything but letters and digits. `encodeURIComponent` alone leaves punctuation that
 * chat apps read as formatting or as the end of the link.
 */
export function encodeText(text: string): string {
  return encodeURIComponent(text.replace(LONE_SURROGATE, '\ufffd')).replace(
    /[!'()*._~-]/g,
    (character) => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
  );
}

/** Returns `null` for a malformed escape, which `URLSearchParams` would accept. */
export function decodeText(text: string): string | null {
  try {
    return decodeURIComponent(text);
  } catch {
    return null;
  }
}

/** Splits `key=value` at its first `=`. The value is empty when there is none. */
export function splitParameter(parameter: string): [key: string, value: string] {
  const index = parameter.indexOf('=');
  return index < 0 ? [parameter, ''] : [parameter.slice(0, index), parameter.slice(index + 1)];
}

/** Returns `NaN` unless `text` is a plain decimal. `Number` alone accepts `''` and `0x10`. */
export function parseDecimal(text: string): number {
  return /^[+-]?(\d+(\.\d*)?|\.\d+)$/.test(text) ? Number(text) : NaN;
}
