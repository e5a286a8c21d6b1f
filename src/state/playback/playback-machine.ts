import { assign, enqueueActions, not, setup } from 'xstate';

import { clampValue } from '@/domain/simulation';

export const MIN_SPEED = 0.1;
export const MAX_SPEED = 2;

/** The clock that the machine drives. */
export interface PlaybackClock {
  startClock(): void;
  stopClock(): void;
  getBeat(): number;
  /** Moves a stopped clock smoothly to `beat`. */
  animateToBeat(beat: number): void;
}

interface PlaybackInput {
  clock: PlaybackClock;
  /** Multiplies the pattern's tempo; from `MIN_SPEED` to `MAX_SPEED`. */
  speed: number;
  isInitiallyPaused: boolean;
}

interface PlaybackContext extends PlaybackInput {
  isVisible: boolean;
  /** End of the latest step, so that a step made during its animation adds to it. */
  stepTargetBeat: number | null;
}

type PlaybackEvent =
  | { type: 'TOGGLE' }
  | { type: 'SET_SPEED'; speed: number }
  | { type: 'SET_VISIBLE'; isVisible: boolean }
  /** Pauses on the next multiple of `beatCount`, or on the previous one when it is negative. */
  | { type: 'STEP'; beatCount: number }
  | { type: 'START_SCRUB' };

interface PlaybackTypes {
  context?: PlaybackContext;
  events?: PlaybackEvent;
  input?: PlaybackInput;
}

const types: PlaybackTypes = {};

/** The clock runs only in `playing.running`. Hiding the screen suspends it without pausing. */
export const playbackMachine = setup({
  types,
  guards: {
    isInitiallyPaused: ({ context }) => context.isInitiallyPaused,
    isVisible: ({ context }) => context.isVisible,
  },
  actions: {
    startClock: ({ context }) => context.clock.startClock(),
    stopClock: ({ context }) => context.clock.stopClock(),
    clearStepTarget: assign({ stepTargetBeat: null }),
  },
}).createMachine({
  id: 'playback',
  context: ({ input }) => ({ ...input, isVisible: false, stepTargetBeat: null }),
  initial: 'starting',
  states: {
    starting: { always: [{ guard: 'isInitiallyPaused', target: 'paused' }, { target: 'playing' }] },
    playing: {
      entry: 'clearStepTarget',
      on: { TOGGLE: 'paused' },
      initial: 'suspended',
      states: {
        suspended: { always: { guard: 'isVisible', target: 'running' } },
        running: {
          entry: 'startClock',
          exit: 'stopClock',
          always: { guard: not('isVisible'), target: 'suspended' },
        },
      },
    },
    paused: { on: { TOGGLE: 'playing' } },
  },
  on: {
    SET_SPEED: {
      actions: assign({
        speed: ({ event }) => clampValue(event.speed, MIN_SPEED, MAX_SPEED),
      }),
    },
    SET_VISIBLE: { actions: assign({ isVisible: ({ event }) => event.isVisible }) },
    START_SCRUB: { target: '.paused', actions: 'clearStepTarget' },
    STEP: {
      target: '.paused',
      actions: enqueueActions(({ context, event, enqueue }) => {
        const sourceBeat = context.stepTargetBeat ?? context.clock.getBeat();
        const stepTargetBeat = (Math.floor(sourceBeat / event.beatCount) + 1) * event.beatCount;
        enqueue.assign({ stepTargetBeat });
        enqueue(() => context.clock.animateToBeat(stepTargetBeat));
      }),
    },
  },
});
