import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';

import { openActiveWorkout } from '@/components/workout/open-active-workout';
import { useActiveWorkout } from '@/components/workout/use-active-workout';
import { useServices } from '@/services/services-context';
import { useStores } from '@/state/stores-context';
import { Button } from '@/ui/button';

import { selectInitialPattern } from '../pattern/workout-pattern';

export function StartButton(): ReactNode {
  const { clock } = useServices();
  const { activeWorkout, recents, workouts } = useStores();
  const isActive = useActiveWorkout() !== null;

  function startWorkout(): void {
    const lastViewed = recents.getState().value.at(0);
    const lastWorkout = workouts.getState().workouts.at(0);
    const pattern = selectInitialPattern(lastViewed, lastWorkout, clock.getCurrentDate());
    void activeWorkout.startWorkout(pattern);
    openActiveWorkout();
  }

  return isActive ? (
    <Button label="Back to workout" onPress={openActiveWorkout} />
  ) : (
    <Button icon={Play} isIconFilled label="Start" onPress={startWorkout} />
  );
}
