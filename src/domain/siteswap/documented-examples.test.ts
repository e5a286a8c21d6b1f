import { readFileSync } from 'node:fs';

import { listPracticeSteps } from './analysis/practice';
import { parseSiteswap, requireSiteswap } from './parsing/parse';
import { formatCanonicalNotation } from './rotation';
import { suggestSiteswaps } from './suggestions/suggest';

const sections = readFileSync('docs/notation.md', 'utf8').split('\n## ');

function readTableRows(heading) {
  return sections
    .find((section) => section.startsWith(heading))
    .split('\n')
    .filter((line) => line.startsWith('| `'))
    .map((line) =>
      line
        .split('|')
        .slice(1, -1)
        .map((cell) => cell.trim().replaceAll('`', '')),
    );
}

test.each([...readTableRows('Syntax'), ...readTableRows('Typed and pasted text')])(
  '%s is %s with %s objects',
  (text, notation, objectCount) => {
    expect(requireSiteswap(text)).toMatchObject({ notation, objectCount: Number(objectCount) });
  },
);

test.each(readTableRows('Errors'))('%s reports %s', (text, expectedCode) => {
  expect(parseSiteswap(text).error.code).toBe(expectedCode);
});

test.each(readTableRows('Suggestions'))('%s suggests %s first', (text, expectedNotation) => {
  expect(suggestSiteswaps(text)[0]).toBe(expectedNotation);
});

test.each(readTableRows('Rotations'))('%s is listed as %s', (text, expectedNotation) => {
  expect(formatCanonicalNotation(requireSiteswap(text))).toBe(expectedNotation);
});

test.each(readTableRows('Practice steps'))(
  '%s has the practice steps %s',
  (text, expectedSteps) => {
    const steps = listPracticeSteps(requireSiteswap(text));
    expect(steps.map(({ notation }) => notation).join(' ')).toBe(expectedSteps);
  },
);
