import { secondsInMinute } from 'date-fns/constants';
import { secondsToMinutes } from 'date-fns/secondsToMinutes';
import Scissors from 'lucide-react-native/icons/scissors';
import { type ReactNode, useState } from 'react';

import { formatDuration } from '@/components/workout/workout-text';
import { type ActiveWorkout, getMeasuredSeconds } from '@/domain/workout';
import { useStores } from '@/state/stores-context';
import { Button } from '@/ui/button';

import { CountEntrySheet } from '../details/count-entry-sheet';

/** Reduces an ended workout to whole minutes. Renders nothing for one minute or less. */
export function ShortenButton({ workout }: { workout: ActiveWorkout }): ReactNode {
  const { actor } = useStores().activeWorkout;
  const [isOpen, setIsOpen] = useState(false);
  const { shortenedSeconds } = workout;
  const measuredSeconds = getMeasuredSeconds(workout);

  function shortenToMinutes(minutes: number | null): void {
    const activeSeconds = minutes === null ? measuredSeconds : minutes * secondsInMinute;
    actor.send({ type: 'SHORTEN', activeSeconds });
  }

  if (measuredSeconds <= secondsInMinute) return null;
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
        count={shortenedSeconds === null ? null : secondsToMinutes(shortenedSeconds)}
        maxCount={secondsToMinutes(measuredSeconds)}
        onChange={shortenToMinutes}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
