import fc from 'fast-check';

import { normalizeFavoriteName } from '@/domain/favorites';
import {
  createDefaultSettings,
  listHandStyles,
  OBJECT_TYPES,
  SETTING_RANGES,
} from '@/domain/simulation';
import { requireSiteswap } from '@/domain/siteswap';
import { siteswapArbitrary } from '@test/fixtures/siteswap-arbitraries';

import { encodePatternLink } from './app-link';
import { decodePatternLink } from './decode';
import { formatShareMessage } from './message';

const LINK = 'jugglingpatterns://pattern?v=1&notation=531';
const MESSAGE_SUFFIXES = [
  ...['.', '!!', '?', ', try it', ').', ']', '>', '"', '”', '*', '_', '。好', '🤹'],
  ...[';-)', ':D', '.Enjoy', '/', '-', '||', '|label>', ',3 balls'],
];

function createPattern(notation, name = notation, changes = {}) {
  return {
    notation,
    name,
    settings: { ...createDefaultSettings(requireSiteswap(notation)), ...changes },
  };
}

const colorArbitrary = fc.stringMatching(/^#[0-9a-fA-F]{6}$/);
const nameArbitrary = fc.string({
  unit: fc.oneof(
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
    fc.constantFrom(...'&+%#=?()[]*.!_ ', '%20', '🤹🏽‍♀️', 'Башня', '塔', 'برج', 'jugglingpatterns://'),
  ),
});
const patternArbitrary = siteswapArbitrary.chain((siteswap) =>
  fc.record({
    notation: fc.constant(siteswap.notation),
    name: nameArbitrary.map((text) => normalizeFavoriteName(text, siteswap.notation)),
    settings: fc.record({
      objectType: fc.constantFrom(...OBJECT_TYPES),
      colors: fc.array(colorArbitrary, {
        minLength: siteswap.objectCount,
        maxLength: siteswap.objectCount,
      }),
      heightFactor: fc.double({ ...SETTING_RANGES.heightFactor, noNaN: true }),
      dwellRatio: fc.double({ ...SETTING_RANGES.dwellRatio, noNaN: true }),
      traceBeats: fc.integer(SETTING_RANGES.traceBeats),
      bpm: fc.integer(SETTING_RANGES.bpm),
      handStyle: fc.constantFrom(...listHandStyles(siteswap).map(({ id }) => id)),
      startHand: fc.constantFrom('left', 'right'),
      lighting: fc.constantFrom('stage', 'glow'),
      traceOn: fc.boolean(),
      soundOn: fc.boolean(),
      hapticOn: fc.boolean(),
    }),
  }),
);

describe('encoding', () => {
  test('omits defaults', () => {
    expect(encodePatternLink(createPattern('531'))).toBe(LINK);
  });

  test('adds the name and the changed settings', () => {
    const pattern = createPattern('531', 'Tom & Jo', { objectType: 'club', dwellRatio: 0.5 });
    expect(encodePatternLink(pattern)).toBe(
      `${LINK}&name=Tom%20%26%20Jo&objectType=club&dwellRatio=0.5`,
    );
  });

  test('replaces a lone surrogate in the name', () => {
    expect(encodePatternLink(createPattern('531', 'A\ud83e'))).toBe(`${LINK}&name=A%EF%BF%BD`);
  });

  test.each([
    [createPattern('441', 'Tower', { objectType: 'club' }), 'Tower: siteswap 441 with 3 clubs'],
    [createPattern('300'), 'Siteswap 300 with 1 ball'],
  ])('the message opens with a readable line %#', (pattern, expectedLine) => {
    expect(formatShareMessage(pattern).split('\n')[0]).toBe(expectedLine);
  });
});

describe('round trip', () => {
  test('holds for every notation kind, setting and name', () => {
    fc.assert(
      fc.property(patternArbitrary, (pattern) => {
        expect(decodePatternLink(encodePatternLink(pattern)).pattern).toEqual(pattern);
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  test('holds for a message followed by punctuation', () => {
    const suffixArbitrary = fc.constantFrom(...MESSAGE_SUFFIXES);
    fc.assert(
      fc.property(patternArbitrary, suffixArbitrary, (pattern, suffix) => {
        expect(decodePatternLink(formatShareMessage(pattern) + suffix).pattern).toEqual(pattern);
      }),
      { seed: 2, numRuns: 300 },
    );
  });

  test('holds for a link in bold that ends in a pair', () => {
    const pattern = createPattern('(4,0)');
    expect(decodePatternLink(`*${encodePatternLink(pattern)}*`).pattern).toEqual(pattern);
  });

  test('holds for the longest message', () => {
    const pattern = createPattern('([4x4x],[4x4x])'.repeat(128), '👩🏽‍❤️‍💋‍👨🏿'.repeat(40));
    expect(decodePatternLink(formatShareMessage(pattern)).pattern).toEqual(pattern);
  });
});

describe('decoding', () => {
  test.each([
    ['unknown parameters', `${LINK}&utm_source=chat&__proto__=1`],
    ['a capitalized scheme', 'Jugglingpatterns://pattern?v=1&notation=531'],
    ['extra slashes', 'jugglingpatterns:///pattern/?v=1&notation=531'],
    ['commas between throws', 'jugglingpatterns://pattern?v=1&notation=5,3,1'],
    ['a fragment', `${LINK}#top`],
    ['Markdown', `[Tower](${LINK})`],
  ])('ignores %s', (_, text) => {
    expect(decodePatternLink(text).pattern).toEqual(createPattern('531'));
  });

  test.each(MESSAGE_SUFFIXES)('ignores "%s" after the notation', (suffix) => {
    expect(decodePatternLink(LINK + suffix).pattern.notation).toBe('531');
  });

  test.each(MESSAGE_SUFFIXES)('ignores "%s" after the name', (suffix) => {
    expect(decodePatternLink(`${LINK}&name=Tower${suffix}`).pattern.name).toBe('Tower');
  });

  test('keeps the brackets of an unescaped notation', () => {
    const text = '(see jugglingpatterns://pattern?v=1&notation=(4,2x)*).';
    expect(decodePatternLink(text).pattern.notation).toBe('(4,2x)*');
  });

  test.each([
    'bpm=241',
    'bpm=120.5',
    'bpm=0x80',
    'traceBeats=',
    'heightFactor=NaN',
    'dwellRatio=0.9',
    'objectType=knife',
    'handStyle=unknown',
    'soundOn=yes',
    'colors=FF0000-00FF00',
    'colors=red-green-blue',
    `name=${'a'.repeat(41)}`,
  ])('rejects %s', (parameter) => {
    expect(decodePatternLink(`${LINK}&${parameter}`).error).toEqual({ code: 'invalid-parameter' });
  });

  test.each([
    ['no-link', 'Try 531'],
    ['too-large', `${LINK}&padding=${'a'.repeat(20_000)}`],
    ['malformed', 'jugglingpatterns://pattern'],
    ['malformed', 'jugglingpatterns://workouts?v=1&notation=531'],
    ['malformed', `${LINK}&name=%F0%9F`],
    ['unknown-version', 'jugglingpatterns://pattern?v=2&notation=531'],
    ['invalid-notation', 'jugglingpatterns://pattern?v=1&notation=432'],
    ['invalid-notation', 'jugglingpatterns://pattern?v=1'],
  ])('reports %s for case %#', (expectedCode, text) => {
    expect(decodePatternLink(text).error.code).toBe(expectedCode);
  });

  test('a corrupted link gives an error or a valid pattern', () => {
    fc.assert(
      fc.property(
        patternArbitrary,
        fc.nat(200),
        fc.string({ unit: 'binary', maxLength: 3 }),
        (pattern, index, noise) => {
          const link = encodePatternLink(pattern);
          const result = decodePatternLink(link.slice(0, index) + noise + link.slice(index + 2));
          return (
            !result.ok ||
            result.pattern.settings.colors.length ===
              requireSiteswap(result.pattern.notation).objectCount
          );
        },
      ),
      { seed: 3, numRuns: 500 },
    );
  });
});
