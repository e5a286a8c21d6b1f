import Play from 'lucide-react-native/icons/play';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';

import { openActiveWorkout } from '@/components/workout/open-active-workout';
import { useActiveWorkout } from '@/components/workout/use-active-workout';
import { NO_PATTERN, type WorkoutPattern } from '@/domain/workout';
import type { Stores } from '@/state/stores';
import { useStores } from '@/state/stores-context';
import { Button } from '@/ui/button';

import { toWorkoutPattern } from './workout-pattern';

/** Returns the pattern that was last watched or practiced. */
function getLatestPattern({ recents, workouts }: Stores): WorkoutPattern {
  const recent = recents.getState().value.at(0);
  const workout = workouts.getState().workouts.at(0);
  if (recent && (!workout || recent.viewedAt > workout.endedAt)) return toWorkoutPattern(recent);
  return workout ?? NO_PATTERN;
}

export function StartButton(): ReactNode {
  const stores = useStores();
  const isActive = useActiveWorkout() !== null;

  function startWorkout(): void {
    void stores.activeWorkout.startWorkout(getLatestPattern(stores));
    openActiveWorkout();
  }

  return isActive ? (
    <Button icon={Timer} label="Back to workout" onPress={openActiveWorkout} />
  ) : (
    <Button icon={Play} isIconFilled label="Start" onPress={startWorkout} />
  );
}
