import { buildFavorite } from '@test/fixtures/favorite';

import { findPatternOptions } from './pattern-options';

const TOWER = buildFavorite('Tower');

function listOptions(text, favorites = [], recents = []) {
  return findPatternOptions(text, favorites, recents).groups.flatMap(({ patterns }) => patterns);
}

it('offers a typed siteswap first, normalized', () => {
  expect(listOptions('4 4 1', [TOWER])[0]).toMatchObject({
    patternNotation: '441',
    patternName: null,
  });
});

it('finds a favorite by name', () => {
  expect(listOptions('tow', [TOWER])[0]).toMatchObject({
    patternNotation: '441',
    patternName: 'Tower',
  });
});

it('finds a library trick by name', () => {
  expect(listOptions('mills mess')[0]).toMatchObject({
    patternNotation: '3',
    patternName: 'Mills Mess',
  });
});

it('lists a pattern that is both a favorite and a recent once', () => {
  const options = listOptions('', [TOWER], [TOWER]);

  expect(options.filter(({ patternName }) => patternName === 'Tower')).toHaveLength(1);
});

it('reports no parse error when a name matches', () => {
  expect(findPatternOptions('tow', [TOWER], []).error).toBeNull();
});

it('reports the parse error when nothing matches', () => {
  expect(findPatternOptions('432', [TOWER], []).error).toMatchObject({ code: 'collision' });
});

it('keeps the hand style of a favorite', () => {
  const favorite = buildFavorite('Opener', { settings: { handStyle: 'reverse' } });

  expect(listOptions('opener', [favorite])[0].handStyle).toBe('reverse');
});

it('offers free practice and the basic patterns by name for empty text', () => {
  expect(listOptions('').map(({ patternName }) => patternName)).toEqual([
    null,
    'Cascade',
    'Fountain',
    'Five-ball cascade',
  ]);
});
