import { assign, fromPromise, setup } from 'xstate';

import {
  type ActiveWorkout,
  canSaveWorkout,
  changeWorkoutState,
  completeWorkout,
  recordCheckpoint,
  shortenWorkout,
  startWorkout,
  type Workout,
  type WorkoutDetails,
  type WorkoutPattern,
} from '@/domain/workout';
import type { Clock } from '@/services/clock';
import type { IdGenerator } from '@/services/id-generator';

/** The most foreground time that setting the clock back can remove from a running workout. */
const CHECKPOINT_INTERVAL_MS = 5000;

interface WorkoutMachineInput {
  clock: Clock;
  idGenerator: IdGenerator;
  /** Resolves with whether the workout has reached storage. */
  saveWorkout(workout: Workout): Promise<boolean>;
}

interface WorkoutContext extends WorkoutMachineInput {
  /** `null` exactly in the `idle` state. */
  workout: ActiveWorkout | null;
}

type WorkoutEvent =
  | { type: 'START'; pattern: WorkoutPattern }
  | { type: 'RESTORE'; workout: ActiveWorkout }
  | { type: 'UPDATE'; changes: Partial<WorkoutDetails & Pick<ActiveWorkout, 'bodyMassKg'>> }
  | { type: 'SHORTEN'; activeSeconds: number }
  | { type: 'TICK' | 'PAUSE' | 'RESUME' | 'END' | 'SAVE' | 'DISCARD' };

const machineTypes: {
  context?: WorkoutContext;
  events?: WorkoutEvent;
  input?: WorkoutMachineInput;
} = {};

function requireWorkout({ workout }: WorkoutContext): ActiveWorkout {
  if (!workout) {
    throw new Error('context.workout must be set outside the idle state, received null');
  }
  return workout;
}

/** Durations come from the clock's timestamps; `TICK` only triggers a checkpoint. */
export const workoutMachine = setup({
  types: machineTypes,
  actors: {
    saveWorkout: fromPromise<boolean, WorkoutContext>(({ input }) =>
      input.saveWorkout(completeWorkout(requireWorkout(input))),
    ),
  },
  guards: {
    hasState: ({ context }, state: ActiveWorkout['state']) => context.workout?.state === state,
    canSave: ({ context }) => canSaveWorkout(requireWorkout(context)),
    isCheckpointDue: ({ context }) => {
      const { checkpointAt } = requireWorkout(context);
      const elapsedMs = context.clock.getCurrentDate().getTime() - Date.parse(checkpointAt);
      return elapsedMs < 0 || elapsedMs >= CHECKPOINT_INTERVAL_MS;
    },
  },
  actions: {
    changeState: assign({
      workout: ({ context }, state: ActiveWorkout['state']) =>
        changeWorkoutState(requireWorkout(context), state, context.clock.getCurrentDate()),
    }),
    recordCheckpoint: assign({
      workout: ({ context }) =>
        recordCheckpoint(requireWorkout(context), context.clock.getCurrentDate()),
    }),
  },
}).createMachine({
  id: 'workout',
  context: ({ input }) => ({ ...input, workout: null }),
  initial: 'idle',
  on: {
    UPDATE: {
      actions: assign({
        workout: ({ context, event }) =>
          context.workout && { ...context.workout, ...event.changes },
      }),
    },
  },
  states: {
    idle: {
      entry: assign({ workout: null }),
      on: {
        START: {
          target: 'running',
          actions: assign({
            workout: ({ context: { clock, idGenerator }, event }) =>
              startWorkout(idGenerator.createId(), event.pattern, clock.getCurrentDate()),
          }),
        },
        RESTORE: {
          target: 'restoring',
          actions: assign({ workout: ({ event }) => event.workout }),
        },
      },
    },
    restoring: {
      always: [
        { guard: { type: 'hasState', params: 'running' }, target: 'running' },
        { guard: { type: 'hasState', params: 'paused' }, target: 'paused' },
        { target: 'ended' },
      ],
    },
    running: {
      on: {
        TICK: { guard: 'isCheckpointDue', actions: 'recordCheckpoint' },
        PAUSE: { target: 'paused', actions: { type: 'changeState', params: 'paused' } },
        END: { target: 'ended', actions: { type: 'changeState', params: 'ended' } },
      },
    },
    paused: {
      on: {
        RESUME: { target: 'running', actions: { type: 'changeState', params: 'running' } },
        END: { target: 'ended', actions: { type: 'changeState', params: 'ended' } },
      },
    },
    ended: {
      on: {
        RESUME: { target: 'running', actions: { type: 'changeState', params: 'running' } },
        SHORTEN: {
          actions: assign({
            workout: ({ context, event }) =>
              shortenWorkout(requireWorkout(context), event.activeSeconds),
          }),
        },
        SAVE: { guard: 'canSave', target: 'saving' },
        DISCARD: 'idle',
      },
    },
    saving: {
      invoke: {
        src: 'saveWorkout',
        input: ({ context }) => context,
        onDone: [{ guard: ({ event }) => event.output, target: 'idle' }, { target: 'ended' }],
        onError: 'ended',
      },
    },
  },
});
