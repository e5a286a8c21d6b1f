/*
 * The router percent-decodes a parameter up to four times between a link and a screen, which
 * corrupts `&`, `+`, `%` and `#`. The text is therefore escaped without `%`: every code unit except
 * a letter or digit becomes `_` and four hexadecimal digits.
 */

/** Returns the route that previews the link in `text`, which may be a whole message. */
export function createLinkIntakeHref(text: string): `/pattern?text=${string}` {
  const parameter = text.replace(
    /[^A-Za-z0-9]/g,
    (codeUnit) => `_${codeUnit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
  return `/pattern?text=${parameter}`;
}

/** Returns the text that `createLinkIntakeHref` put into the `text` parameter. */
export function decodeLinkIntakeText(parameter: string): string {
  return parameter.replace(/_([0-9a-f]{4})/g, (_, digits: string) =>
    String.fromCharCode(parseInt(digits, 16)),
  );
}
