import { computeClubAxis, samplePoses, simulatePattern } from '@test/motion/samples';

import { computePose } from '../compute-pose';

/** Object 0 is the one that the first throw releases at beat 0. */
function getFirstObject(simulation, beat) {
  return computePose(simulation, beat).objects[0];
}

function measurePeakHeight(simulation) {
  const heights = samplePoses(simulation, { endBeat: simulation.siteswap.maxThrow }).map(
    ({ objects }) => objects[0].position.y,
  );
  return Math.max(...heights) - heights[0];
}

/** Sums the change of the club's elevation, positive when its top turns toward the juggler. */
function measureTurnCount(simulation, airtimeBeats) {
  const axes = samplePoses(simulation, { endBeat: airtimeBeats }).map(({ objects }) =>
    computeClubAxis(objects[0].rotation),
  );
  const angles = axes
    .slice(1)
    .map(({ y, z }, index) => Math.asin(y * axes[index].z - z * axes[index].y));
  return angles.reduce((sum, angle) => sum + angle) / (2 * Math.PI);
}

describe('timing', () => {
  it.each([
    { beat: -0.01, isInFlight: false },
    { beat: 0, isInFlight: true },
    { beat: 4.59, isInFlight: true },
    { beat: 4.61, isInFlight: false },
  ])(
    'has isInFlight $isInFlight for a 5 with dwellRatio 0.4 at beat $beat',
    ({ beat, isInFlight }) => {
      const simulation = simulatePattern('531', { dwellRatio: 0.4 });

      expect(getFirstObject(simulation, beat).isInFlight).toBe(isInFlight);
    },
  );

  it('holds a plain 2', () => {
    expect(getFirstObject(simulatePattern('234'), 0.5).isInFlight).toBe(false);
  });

  it('throws a 2T', () => {
    expect(getFirstObject(simulatePattern('2T34'), 0.5).isInFlight).toBe(true);
  });

  it('does not depend on bpm', () => {
    const fastPoses = samplePoses(simulatePattern('531', { bpm: 240 }));

    expect(samplePoses(simulatePattern('531', { bpm: 60 }))).toEqual(fastPoses);
  });
});

describe('height', () => {
  it.each([
    ['3', 0.69],
    ['531', 1.26],
    ['9', 2.66],
  ])('peaks in %s near %f m', (notation, expectedHeight) => {
    expect(measurePeakHeight(simulatePattern(notation))).toBeCloseTo(expectedHeight, 1);
  });

  it('scales with heightFactor', () => {
    expect(measurePeakHeight(simulatePattern('3', { heightFactor: 2 }))).toBeCloseTo(1.38, 1);
  });

  it('does not depend on dwellRatio', () => {
    expect(measurePeakHeight(simulatePattern('3', { dwellRatio: 0.2 }))).toBeCloseTo(0.69, 1);
  });

  it('accelerates the 5, the 3 and the 1 of 531 equally', () => {
    const simulation = simulatePattern('531');
    const [first, second, third] = [2, 2.1, 2.2].map((beat) =>
      computePose(simulation, beat).objects.map(({ position }) => position.y),
    );

    const accelerations = first.map((y, index) => (y - 2 * second[index] + third[index]) / 0.01);

    expect(accelerations).toEqual(Array(3).fill(expect.closeTo((-8 * 1.26) / 4.25 ** 2, 6)));
  });
});

describe('club spin', () => {
  it.each([
    ['1', 0],
    ['3', 1],
    ['4', 2],
    ['5', 2],
    ['7', 3],
  ])('gives a %s %i backward turns', (notation, expectedTurnCount) => {
    const simulation = simulatePattern(notation, { objectType: 'club' });

    expect(measureTurnCount(simulation, Number(notation) - 0.75)).toBeCloseTo(expectedTurnCount, 0);
  });
});

it('throws the 4s of the box straight up in the normal style', () => {
  const xCoordinates = samplePoses(simulatePattern('(2x,4)*')).map(
    ({ objects }) => objects[0].position.x,
  );

  expect(Math.max(...xCoordinates) - Math.min(...xCoordinates)).toBeLessThan(0.03);
});
