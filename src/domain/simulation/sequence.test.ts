import fc from 'fast-check';

import { requireSiteswap } from '@/domain/siteswap';
import { findLargestStep, samplePoses } from '@test/motion/samples';

import { appendPattern } from './sequence';
import { createDefaultSettings, OBJECT_TYPES } from './settings';
import { createSimulation } from './simulation';
import { getTokenIndex, listThrows } from './throw-events';

const NOTATIONS = ['3', '42', '51', '60', '441', '531', '711', '900', '55500', '8040', '12345'];

function startSequence(notation, overrides = {}) {
  const siteswap = requireSiteswap(notation);
  return createSimulation(
    siteswap,
    { ...createDefaultSettings(siteswap), ...overrides },
    { maxThrow: 9 },
  );
}

it('throws the transition between the two patterns', () => {
  const { simulation } = appendPattern(startSequence('3'), requireSiteswap('51'), 0);

  expect(listThrows(simulation, 0, 8).map(({ value }) => value)).toEqual([3, 3, 3, 4, 5, 1, 5, 1]);
});

it('leaves at the first end of a period that is three beats ahead', () => {
  expect(appendPattern(startSequence('531'), requireSiteswap('51'), 9.5)).toMatchObject({
    transitionBeat: 15,
    startBeat: 16,
  });
});

it('alternates hands when a pattern starts on an odd beat', () => {
  const { simulation } = appendPattern(startSequence('3'), requireSiteswap('42'), 0);

  expect(listThrows(simulation, 2, 5)).toMatchObject([
    { hand: 'right', value: 3 },
    { hand: 'left', value: 4 },
    { hand: 'right', value: 2 },
  ]);
});

it('indexes the throws of the transition, then the tokens of the next pattern', () => {
  const { simulation } = appendPattern(startSequence('3'), requireSiteswap('900'), 0);

  expect([3, 4, 5, 6, 7].map((beat) => getTokenIndex(simulation, beat))).toEqual([0, 1, 0, 1, 2]);
});

it('keeps the motion that a trace still shows', () => {
  const { simulation } = appendPattern(startSequence('441'), requireSiteswap('51'), 0);
  const traceRange = { startBeat: 4.5, endBeat: 20.5, stepBeats: 0.25 };

  const appended = appendPattern(simulation, requireSiteswap('900'), 20.5);

  expect(samplePoses(appended.simulation, traceRange)).toEqual(samplePoses(simulation, traceRange));
});

it('extends the bounds to the coming pattern', () => {
  const { simulation } = appendPattern(startSequence('3'), requireSiteswap('900'), 0);

  expect(simulation.bounds.max.y).toBeCloseTo(startSequence('900').bounds.max.y);
});

it('retains as much after 100 patterns as after 20', () => {
  let appended = { simulation: startSequence('3'), startBeat: 0 };
  const retainedCounts = Array.from({ length: 100 }, (_, index) => {
    const siteswap = requireSiteswap(index % 2 === 0 ? '51' : '3');
    appended = appendPattern(appended.simulation, siteswap, appended.startBeat + 5);
    return appended.simulation.sections.length + appended.simulation.schedule.length;
  });

  expect(retainedCounts[99]).toBe(retainedCounts[19]);
});

it('rejects a pattern with another object count', () => {
  expect(() => appendPattern(startSequence('3'), requireSiteswap('4'), 0)).toThrow('objectCount');
});

it('moves no object or hand abruptly, whenever patterns are appended', () => {
  const notationArbitrary = fc.constantFrom(...NOTATIONS);
  const overridesArbitrary = fc.record({
    objectType: fc.constantFrom(...OBJECT_TYPES),
    startHand: fc.constantFrom('left', 'right'),
    handStyle: fc.constantFrom('normal', 'reverse', 'mills-mess'),
  });
  const changesArbitrary = fc.array(fc.tuple(fc.integer({ min: 0, max: 480 }), notationArbitrary), {
    minLength: 1,
    maxLength: 6,
  });
  const stepBeats = 1 / 16;

  fc.assert(
    fc.property(
      notationArbitrary,
      overridesArbitrary,
      changesArbitrary,
      (firstNotation, overrides, changes) => {
        let simulation = startSequence(firstNotation, overrides);
        let startBeat = -2;
        const poses = [];
        for (const [stepCount, notation] of changes) {
          const endBeat = startBeat + stepCount * stepBeats;
          poses.push(...samplePoses(simulation, { startBeat, endBeat, stepBeats }));
          simulation = appendPattern(simulation, requireSiteswap(notation), endBeat).simulation;
          startBeat = endBeat;
        }
        poses.push(...samplePoses(simulation, { startBeat, endBeat: startBeat + 48, stepBeats }));

        expect(findLargestStep(poses)).toBeLessThan(0.12);
      },
    ),
    { seed: 1, numRuns: 30 },
  );
});
