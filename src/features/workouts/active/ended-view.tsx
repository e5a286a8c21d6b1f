import { secondsInHour } from 'date-fns/constants';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';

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
import { ScreenScrollView } from '@/ui/screen';

import { EndedActions } from './ended-actions';
import { ShortenButton } from './shorten-button';
import { DetailsCard } from '../details/details-card';
import { ResultCard } from '../details/result-card';

/** From this duration on, the screen suggests that the timer was left running. */
const DURATION_WARNING_SECONDS = 3 * secondsInHour;

/** An ended workout that is not saved yet. */
export function EndedView({ workout }: { workout: ActiveWorkout }): ReactNode {
  const { actor } = useStores().activeWorkout;
  const completedWorkout = completeWorkout(workout);
  return (
    <>
      <ScreenScrollView>
        <DurationBanner workout={workout} />
        <ResultCard workout={completedWorkout} accessory={<ShortenButton workout={workout} />} />
        <DetailsCard
          workout={completedWorkout}
          onChange={(changes) => actor.send({ type: 'UPDATE', changes })}
        />
      </ScreenScrollView>
      <EndedActions workout={workout} />
    </>
  );
}

function DurationBanner({ workout }: { workout: ActiveWorkout }): ReactNode {
  const measuredSeconds = getMeasuredSeconds(workout);
  if (!canSaveWorkout(workout)) {
    const missingTime = formatCount(MIN_WORKOUT_SECONDS - measuredSeconds, 'more second');
    const message = `A workout needs at least ${MIN_WORKOUT_SECONDS} seconds. Resume and juggle for ${missingTime}.`;
    return <Banner icon={Hourglass} title="Too short to save" message={message} />;
  }
  if (measuredSeconds < DURATION_WARNING_SECONDS || workout.shortenedSeconds !== null) return null;
  return (
    <Banner
      icon={Hourglass}
      title="Left the timer running?"
      message="Shorten the workout to the time you juggled."
    />
  );
}
