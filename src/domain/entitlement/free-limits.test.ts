import { findExceededLimit } from './free-limits';

describe.each([
  { name: 'objectCount', allowedValue: 5, refusedValue: 6 },
  { name: 'maxThrow', allowedValue: 9, refusedValue: 10 },
  { name: 'favoriteCount', allowedValue: 5, refusedValue: 6 },
  { name: 'arHeightMeters', allowedValue: 0.15, refusedValue: 0.16 },
  { name: 'visibleWorkoutCount', allowedValue: 3, refusedValue: 4 },
])('$name', ({ name, allowedValue, refusedValue }) => {
  test(`the free tier allows ${allowedValue}`, () => {
    expect(findExceededLimit({ [name]: allowedValue }, false)).toBeNull();
  });

  test(`the free tier refuses ${refusedValue}`, () => {
    expect(findExceededLimit({ [name]: refusedValue }, false)).toEqual({
      name,
      requestedValue: refusedValue,
    });
  });

  test(`Pro allows ${refusedValue}`, () => {
    expect(findExceededLimit({ [name]: refusedValue }, true)).toBeNull();
  });
});

test('the object count is reported first when the highest throw is also over its limit', () => {
  expect(findExceededLimit({ maxThrow: 11, objectCount: 7 }, false).name).toBe('objectCount');
});
