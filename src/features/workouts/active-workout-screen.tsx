import type { ReactNode } from 'react';

import { useActiveWorkout } from '@/components/workout/use-active-workout';
import { NavigationBar } from '@/ui/navigation-bar';
import { Screen } from '@/ui/screen';

import { EndedView } from './ended-view';
import { LiveView } from './live-view';
import { useWorkoutOrLeave } from './use-workout-or-leave';

export function ActiveWorkoutScreen(): ReactNode {
  const workout = useWorkoutOrLeave(useActiveWorkout());
  if (!workout) return null;
  const isEnded = workout.state === 'ended';
  return (
    <Screen>
      <NavigationBar title={isEnded ? 'Workout ended' : 'Workout'} />
      {isEnded ? <EndedView workout={workout} /> : <LiveView workout={workout} />}
    </Screen>
  );
}
