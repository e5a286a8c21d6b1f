const DIACRITIC_PATTERN = /[\u0300-\u036f]/g;
const APOSTROPHE_PATTERN = /['`\u2018\u2019]/g;

/** Returns `text` in the form that searches compare: lower case, without accents or apostrophes. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(DIACRITIC_PATTERN, '')
    .replace(APOSTROPHE_PATTERN, '')
    .toLowerCase();
}
