import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import { useToday } from '@/components/use-today';
import { formatStartTime } from '@/components/workout/workout-text';
import type { Workout } from '@/domain/workout';
import { useServices } from '@/services/services-context';
import { useStores } from '@/state/stores-context';
import { useAllWorkouts } from '@/state/workouts/use-all-workouts';
import { Button } from '@/ui/button';
import { ConfirmationSheet } from '@/ui/confirmation-sheet';
import { NavigationBar } from '@/ui/navigation-bar';
import { Screen, ScreenFooter, ScreenScrollView } from '@/ui/screen';

import { HealthNote } from './health-note';
import { DetailsCard } from '../details/details-card';
import { ResultCard } from '../details/result-card';
import { useRequiredWorkout } from '../use-required-workout';

export function SavedWorkoutScreen(): ReactNode {
  const { workouts } = useStores();
  const today = useToday();
  const { id } = useLocalSearchParams<{ id: string }>();
  const workout = useRequiredWorkout(
    useAllWorkouts().find((candidate) => candidate.id === id) ?? null,
  );
  if (!workout) return null;
  return (
    <Screen>
      <NavigationBar title={formatStartTime(workout, today)} />
      <ScreenScrollView>
        <ResultCard workout={workout} />
        <DetailsCard
          workout={workout}
          onChange={(changes) => workouts.updateWorkout(workout, changes)}
        />
        <HealthNote workout={workout} />
      </ScreenScrollView>
      <ScreenFooter>
        <DeleteButton workout={workout} />
      </ScreenFooter>
    </Screen>
  );
}

function DeleteButton({ workout }: { workout: Workout }): ReactNode {
  const { toasts, workouts } = useStores();
  const { displayName } = useServices().health;
  const [isConfirming, setIsConfirming] = useState(false);
  const locations =
    workout.healthSampleId === null ? 'your history' : `your history and from ${displayName}`;

  async function deleteWorkout(): Promise<void> {
    setIsConfirming(false);
    if (await workouts.deleteWorkout(workout)) {
      toasts.showToast({ message: 'Workout deleted' });
    } else {
      toasts.showToast({ message: 'The workout could not be deleted. Try again.', tone: 'error' });
    }
  }

  return (
    <>
      <Button
        variant="destructiveText"
        icon={Trash}
        label="Delete workout"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isOpen={isConfirming}
        title="Delete this workout?"
        message={`It will be removed from ${locations}. This cannot be undone.`}
        confirmLabel="Delete workout"
        onConfirm={deleteWorkout}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
