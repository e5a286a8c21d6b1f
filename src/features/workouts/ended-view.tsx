import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Scissors from 'lucide-react-native/icons/scissors';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import { usePauseControl } from '@/components/workout/use-pause-control';
import { formatDuration } from '@/components/workout/workout-text';
import { formatCount } from '@/domain/text';
import {
  type ActiveWorkout,
  canSaveWorkout,
  completeWorkout,
  getMeasuredSeconds,
  MIN_WORKOUT_SECONDS,
} from '@/domain/workout';
import { useStores } from '@/state/stores-context';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { ConfirmationSheet } from '@/ui/confirmation-sheet';
import { ScreenFooter, ScreenScrollView } from '@/ui/screen';

import { CountEntrySheet } from './count-entry-sheet';
import { DetailsCard } from './details-card';
import { ResultCard } from './result-card';

/** From this duration on, the screen suggests that the timer was left running. */
const UNLIKELY_DURATION_SECONDS = 3 * 60 * 60;

interface WorkoutProps {
  workout: ActiveWorkout;
}

export function EndedView({ workout }: WorkoutProps): ReactNode {
  const { actor } = useStores().activeWorkout;
  return (
    <>
      <ScreenScrollView>
        <DurationBanner workout={workout} />
        <ResultCard
          workout={completeWorkout(workout)}
          accessory={<ShortenButton workout={workout} />}
        />
        <DetailsCard
          details={workout}
          onChange={(changes) => actor.send({ type: 'UPDATE', changes })}
        />
      </ScreenScrollView>
      <EndedActions workout={workout} />
    </>
  );
}

function DurationBanner({ workout }: WorkoutProps): ReactNode {
  const measuredSeconds = getMeasuredSeconds(workout);
  if (!canSaveWorkout(workout)) {
    const missingTime = formatCount(MIN_WORKOUT_SECONDS - measuredSeconds, 'more second');
    const message = `A workout needs at least ${MIN_WORKOUT_SECONDS} seconds. Resume and juggle for ${missingTime}.`;
    return <Banner icon={Hourglass} title="Too short to save" message={message} />;
  }
  if (measuredSeconds < UNLIKELY_DURATION_SECONDS || workout.shortenedSeconds !== null) return null;
  return (
    <Banner
      icon={Hourglass}
      title="Left the timer running?"
      message="Shorten the workout to the time you juggled."
    />
  );
}

function ShortenButton({ workout }: WorkoutProps): ReactNode {
  const { actor } = useStores().activeWorkout;
  const [isOpen, setIsOpen] = useState(false);
  const measuredSeconds = getMeasuredSeconds(workout);

  function shortenToMinutes(minutes: number | null): void {
    actor.send({
      type: 'SHORTEN',
      activeSeconds: minutes === null ? measuredSeconds : minutes * 60,
    });
  }

  if (measuredSeconds <= 60) return null;
  return (
    <>
      <Button
        variant="secondary"
        size="small"
        icon={Scissors}
        label="Shorten"
        onPress={() => setIsOpen(true)}
      />
      <CountEntrySheet
        isOpen={isOpen}
        title="Shorten workout"
        message="How long did you juggle? Leave this empty to keep the full time."
        label="Minutes"
        hint={`Timed: ${formatDuration(measuredSeconds)}`}
        count={workout.shortenedSeconds === null ? null : workout.shortenedSeconds / 60}
        maxCount={Math.floor(measuredSeconds / 60)}
        onChange={shortenToMinutes}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

function EndedActions({ workout }: WorkoutProps): ReactNode {
  const { activeWorkout, toasts } = useStores();
  const resumeControl = usePauseControl(workout);
  const canSave = canSaveWorkout(workout);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  async function saveWorkout(): Promise<void> {
    toasts.showToast(
      (await activeWorkout.saveWorkout())
        ? { message: 'Workout saved' }
        : {
            message: 'The workout could not be saved. It is still here, so try again.',
            tone: 'error',
          },
    );
  }

  function discardWorkout(): void {
    setIsConfirmingDiscard(false);
    activeWorkout.actor.send({ type: 'DISCARD' });
  }

  return (
    <ScreenFooter>
      <Button icon={Check} label="Save" isDisabled={!canSave} onPress={saveWorkout} />
      <ButtonRow>
        <Button {...resumeControl} variant={canSave ? 'secondary' : 'primary'} />
        <Button
          variant="secondary"
          icon={Trash}
          label="Discard"
          onPress={() => setIsConfirmingDiscard(true)}
        />
      </ButtonRow>
      <ConfirmationSheet
        isOpen={isConfirmingDiscard}
        title="Discard this workout?"
        message="It will not count towards today’s total or your streak."
        confirmLabel="Discard workout"
        onConfirm={discardWorkout}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </ScreenFooter>
  );
}
