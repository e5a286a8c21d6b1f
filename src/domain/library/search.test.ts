import { TRICKS } from './catalog';
import { searchTricks } from './search';

it.each([
  ['MILLS MESS', 'Mills Mess'],
  ["mill's mess", 'Mills Mess'],
  ['millsmess', 'Mills Mess'],
  ['  mills  ', 'Mills Mess'],
  ['burkes', 'Burke’s Barrage'],
  ['yoyo', 'Yo-yo'],
  ['yo yo', 'Yo-yo'],
  ['the box', 'Box'],
  ['half-box', '441'],
  ['1 up 2 up', 'Columns'],
  ['cascade', 'Cascade'],
  ['3 ball cascade', 'Cascade'],
  ['5 ball cascade', 'Five-ball cascade'],
  ['five-ball casc', 'Five-ball cascade'],
  ['5club cascade', 'Five-ball cascade'],
  ['5b cascade', 'Five-ball cascade'],
  ['mills mess 4 balls', 'Four-ball Mills Mess'],
  ['ｓｈｏｗｅｒ', 'Shower'],
  ['cascadé', 'Cascade'],
])('ranks first for "%s": %s', (query, expectedName) => {
  expect(searchTricks(query)[0].name).toBe(expectedName);
});

it('ranks every trick first for its own name', () => {
  expect(TRICKS.map(({ name }) => searchTricks(name)[0].name)).toEqual(
    TRICKS.map(({ name }) => name),
  );
});

it.each([3, 4, 5, 6, 7, 8, 9])(
  'ranks the cascade or fountain first for "%i balls"',
  (objectCount) => {
    expect(searchTricks(`${objectCount} balls`)[0]).toMatchObject({
      notation: String(objectCount),
      handStyle: 'normal',
    });
  },
);

it.each(['5 ball', 'Five-ball'])('lists exactly the five-object tricks for "%s"', (query) => {
  const expectedTricks = TRICKS.filter(({ objectCount }) => objectCount === 5);
  expect(new Set(searchTricks(query))).toEqual(new Set(expectedTricks));
});

it.each(['', ' - ', '(', 'unicycle', '🤹'])('finds nothing for "%s"', (query) => {
  expect(searchTricks(query)).toEqual([]);
});

it('does not search a long pasted text', () => {
  expect(searchTricks('cascade '.repeat(20))).toEqual([]);
});
