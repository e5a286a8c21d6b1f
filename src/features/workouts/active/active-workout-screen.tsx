import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';

import { useActiveWorkout } from '@/components/workout/use-active-workout';
import { NavigationBar } from '@/ui/navigation-bar';
import { Screen } from '@/ui/screen';

import { EndedView } from './ended-view';
import { LiveView } from './live-view';
import { useRequiredWorkout } from '../use-required-workout';

export function ActiveWorkoutScreen(): ReactNode {
  const workout = useRequiredWorkout(useActiveWorkout());
  if (!workout) return null;
  const isEnded = workout.state === 'ended';
  return (
    <Screen>
      <NavigationBar
        title={isEnded ? 'Workout ended' : 'Workout'}
        backIcon={ChevronDown}
        backLabel="Minimise"
      />
      {isEnded ? <EndedView workout={workout} /> : <LiveView workout={workout} />}
    </Screen>
  );
}
