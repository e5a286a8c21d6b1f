import { simulatePattern } from '@test/motion/samples';

import { getTokenIndex, listThrows } from './throw-events';

describe('listThrows', () => {
  it('follows each object from throw to throw', () => {
    expect(listThrows(simulatePattern('531'), 0, 4)).toMatchObject([
      { beat: 0, hand: 'right', objectIndex: 0, value: 5, landingBeat: 5, landingHand: 'left' },
      { beat: 1, hand: 'left', objectIndex: 1, value: 3, landingBeat: 4, landingHand: 'right' },
      { beat: 2, hand: 'right', objectIndex: 2, value: 1, landingBeat: 3, landingHand: 'left' },
      { beat: 3, hand: 'left', objectIndex: 2, value: 5, landingBeat: 8, landingHand: 'right' },
    ]);
  });

  it.each([
    [-2, 1, [-2, -1, 0]],
    [-0.5, 1.01, [0, 1]],
    [0.1, 0.9, []],
  ])('treats %f to %f as half-open', (startBeat, endBeat, expectedBeats) => {
    const events = listThrows(simulatePattern('3'), startBeat, endBeat);

    expect(events.map(({ beat }) => beat)).toEqual(expectedBeats);
  });

  it('lists a hold but not a 0', () => {
    expect(listThrows(simulatePattern('420'), 0, 3)).toMatchObject([
      { value: 4, isHold: false },
      { value: 2, isHold: true },
    ]);
  });

  it('lists each throw of a multiplex', () => {
    expect(listThrows(simulatePattern('[54][22]2'), 0, 1)).toMatchObject([
      { value: 4 },
      { value: 5 },
    ]);
  });

  it('starts with startHand', () => {
    expect(listThrows(simulatePattern('3', { startHand: 'left' }), 0, 1)).toMatchObject([
      { hand: 'left' },
    ]);
  });
});

describe('getTokenIndex', () => {
  it('wraps at a negative beat', () => {
    expect(getTokenIndex(simulatePattern('531'), -0.5)).toBe(2);
  });

  it('stays on a synchronous pair for two beats', () => {
    const simulation = simulatePattern('(4,2x)*');

    expect([0, 1, 2, 3].map((beat) => getTokenIndex(simulation, beat))).toEqual([0, 0, 1, 1]);
  });
});
