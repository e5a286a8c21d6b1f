import { BALL, listHandStyles } from '@/domain/simulation';
import { requireSiteswap } from '@/domain/siteswap';
import {
  ARM_LENGTH,
  computeBodyClearance,
  computeClubClearance,
  computeReach,
  computeRingClearance,
} from '@test/motion/body-clearance';
import { findSmallestGap, samplePoses, simulatePattern } from '@test/motion/samples';

import { createLibrarySettings, findTrick, TRICKS } from './catalog';
import { LESSONS } from './lesson-progress';

function listFailingIds(entries, isValid) {
  return entries.filter((entry) => !isValid(entry)).map(({ id }) => id);
}

function listTricksFailingAtAnyPose(overrides, isValidPose) {
  return listFailingIds(TRICKS, ({ notation, handStyle }) =>
    samplePoses(simulatePattern(notation, { handStyle, ...overrides }), { stepBeats: 0.1 }).every(
      isValidPose,
    ),
  );
}

describe.each([
  ['trick', TRICKS],
  ['lesson', LESSONS],
])('every %s', (_, entries) => {
  it('has a unique ID', () => {
    expect(new Set(entries.map(({ id }) => id)).size).toBe(entries.length);
  });

  it('has a valid, normalized notation', () => {
    expect(
      listFailingIds(entries, ({ notation }) => requireSiteswap(notation).notation === notation),
    ).toEqual([]);
  });

  it('has a hand style that fits its notation', () => {
    const failingIds = listFailingIds(entries, ({ notation, handStyle }) =>
      listHandStyles(requireSiteswap(notation)).some(({ id }) => id === handStyle),
    );

    expect(failingIds).toEqual([]);
  });
});

describe('TRICKS', () => {
  it('has at least 70 entries', () => {
    expect(TRICKS.length).toBeGreaterThanOrEqual(70);
  });

  it('states the object count of each notation', () => {
    expect(
      listFailingIds(
        TRICKS,
        ({ notation, objectCount }) => requireSiteswap(notation).objectCount === objectCount,
      ),
    ).toEqual([]);
  });

  it('has one trick per notation and hand style', () => {
    expect(
      listFailingIds(TRICKS, (trick) => findTrick(trick.notation, trick.handStyle) === trick),
    ).toEqual([]);
  });

  it('has no two balls that overlap by more than 1 mm', () => {
    expect(
      listTricksFailingAtAnyPose({}, (pose) => findSmallestGap([pose]) > 2 * BALL.radius - 0.001),
    ).toEqual([]);
  });

  it.each([
    ['club', computeClubClearance],
    ['ring', computeRingClearance],
  ])('passes no %s through the head or torso', (objectType, computeClearance) => {
    const failingIds = listTricksFailingAtAnyPose({ objectType }, ({ objects }) =>
      objects.every((object) => computeClearance(object) > 0.02),
    );

    expect(failingIds).toEqual([]);
  });

  describe.each([
    {},
    { objectType: 'club', dwellRatio: 0.8, heightFactor: 2 },
    { objectType: 'ring', dwellRatio: 0.2, heightFactor: 0.5 },
  ])('with settings %j', (overrides) => {
    it('keeps the hands within reach', () => {
      expect(
        listTricksFailingAtAnyPose(overrides, (pose) => computeReach(pose) <= ARM_LENGTH),
      ).toEqual([]);
    });

    it('keeps the hands outside the head and torso', () => {
      const failingIds = listTricksFailingAtAnyPose(overrides, ({ hands }) =>
        [hands.left, hands.right].every(({ position }) => computeBodyClearance(position) > 0.07),
      );

      expect(failingIds).toEqual([]);
    });
  });
});

it('teaches one object first and five last', () => {
  const objectCounts = LESSONS.map(({ notation }) => requireSiteswap(notation).objectCount);

  expect([...new Set(objectCounts)]).toEqual([1, 2, 3, 4, 5]);
});

describe('findTrick', () => {
  it('distinguishes tricks of one notation by hand style', () => {
    expect(findTrick('423', 'burkes-barrage')?.name).toBe('Burke’s Barrage');
  });

  it.each([
    ['15', 'Shower'],
    ['333', 'Cascade'],
    ['(2x,4x)', 'Synchronous shower'],
    ['[45]24', 'Gatto multiplex'],
  ])('matches the equivalent notation %s to %s', (notation, expectedName) => {
    expect(findTrick(notation, 'normal')?.name).toBe(expectedName);
  });

  it.each([
    ['(4,2x)*', 'Box'],
    ['53', 'Four-ball half shower'],
  ])('matches %s in the normal style to %s', (notation, expectedName) => {
    expect(findTrick(notation, 'normal')?.name).toBe(expectedName);
  });

  it('returns undefined for an unnamed combination', () => {
    expect(findTrick('423', 'overhead')).toBeUndefined();
  });
});

it('combines the hand style of a trick with the defaults of its notation', () => {
  expect(createLibrarySettings({ notation: '441', handStyle: 'mills-mess' })).toMatchObject({
    handStyle: 'mills-mess',
    bpm: 210,
  });
});
