import { decodePatternLink } from './decode';

function decodeQuery(query) {
  return decodePatternLink(`https://jugglinglab.org/anim?${query}`);
}

test.each([
  ['531', '531'],
  ['531;redirect=true', '531'],
  ['pattern=(4,2x)*', '(4,2x)*'],
  ['pattern=%284%2C2x%29*', '(4,2x)*'],
  ['pattern%3D24%5B54%5D%3Bbps%3D4', '24[54]'],
  ['24[54]', '24[54]'],
  ['PATTERN=3;Pattern=441', '441'],
  ['pattern=42T3', '42T3'],
  ['pattern=b1', 'b1'],
  ['5 3 1', '531'],
  ['pattern=[54] [22] 2', '[54][22]2'],
  ['(4, 2x)*', '(4,2x)*'],
  ['531 3', '531'],
  ['3 (3)', '3'],
  ['531&fbclid=abc', '531'],
  ['pattern=531&fbclid=abc', '531'],
  ['531, which I like', '531'],
  ['(4,4)).', '(4,4)'],
])('the query %s is the pattern %s', (query, expectedNotation) => {
  expect(decodeQuery(query).pattern.notation).toBe(expectedNotation);
});

test('an http link inside a message is found', () => {
  expect(
    decodePatternLink('Look: http://www.jugglinglab.org/anim?744\nNice').pattern.notation,
  ).toBe('744');
});

test.each([
  ['pattern=3;title=2+1%20flash', '2+1 flash'],
  ['pattern=3;title=100%2525', '100%25'],
  ['pattern=3;title=Mills Mess', 'Mills Mess'],
  ['pattern=3;title=R&B', 'R&B'],
  ['title=Mills Mess;pattern=3', 'Mills Mess'],
  [`pattern=3;title=${'a'.repeat(50)}`, 'a'.repeat(40)],
])('the name of %s is %s', (query, expectedName) => {
  expect(decodeQuery(query).pattern.name).toBe(expectedName);
});

test.each([
  ['bps=2.5;dwell=0.5;prop=Ring', { bpm: 150, dwellRatio: 0.5, objectType: 'ring' }],
  ['bps=9;dwell=1.3', { bpm: 240, dwellRatio: 0.8 }],
  ['bps=0.1;dwell=0', { bpm: 60, dwellRatio: 0.2 }],
  ['prop=ring&utm_source=news', { objectType: 'ring' }],
  ['prop=image', { objectType: 'ball' }],
])('%s gives the settings %j', (parameters, expectedSettings) => {
  expect(decodeQuery(`pattern=3;${parameters}`).pattern.settings).toMatchObject(expectedSettings);
});

test('keys that change the trick are reported as omitted', () => {
  const query = 'pattern=3;hands=(-30)(2.5).(30)(-2.5).;body=(0).(90).;width=400';
  expect(decodeQuery(query).omittedKeys).toEqual(['hands', 'body']);
});

test.each([
  ['5B', 'bounce'],
  ['pattern=3BHL', 'bounce'],
  ['<3p|3p>', 'passing'],
  ['pattern=%3C3p%7C3p%3E', 'passing'],
  ['pattern=3;hss=2', 'hss'],
  ['jml=H4sIAAAA', 'jml'],
  ['pattern=R3R3xL3L3x', 'modifier'],
  ['pattern=1F', 'modifier'],
])('%s is declined as %s', (query, feature) => {
  expect(decodeQuery(query).error).toEqual({ code: 'declined', feature });
});

test.each([
  ['pattern=432', 'invalid-notation'],
  ['bps=4', 'invalid-notation'],
  ['pattern=3;bps=fast', 'invalid-parameter'],
  ['pattern=%2', 'malformed'],
])('%s reports %s', (query, expectedCode) => {
  expect(decodeQuery(query).error.code).toBe(expectedCode);
});
