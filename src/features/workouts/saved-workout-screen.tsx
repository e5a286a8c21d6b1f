import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import type { Workout } from '@/domain/workout';
import { useServices } from '@/services/services-context';
import { useStores } from '@/state/stores-context';
import { useAllWorkouts } from '@/state/workouts/use-all-workouts';
import { Button } from '@/ui/button';
import { ConfirmationSheet } from '@/ui/confirmation-sheet';
import { NavigationBar } from '@/ui/navigation-bar';
import { Screen, ScreenFooter, ScreenScrollView } from '@/ui/screen';

import { DetailsCard } from './details-card';
import { HealthNote } from './health-note';
import { ResultCard } from './result-card';
import { useWorkoutOrLeave } from './use-workout-or-leave';

export function SavedWorkoutScreen(): ReactNode {
  const { workouts } = useStores();
  const { id } = useLocalSearchParams<{ id: string }>();
  const workout = useWorkoutOrLeave(
    useAllWorkouts().find((candidate) => candidate.id === id) ?? null,
  );
  if (!workout) return null;
  return (
    <Screen>
      <NavigationBar title="Workout" />
      <ScreenScrollView>
        <ResultCard workout={workout} />
        <DetailsCard
          details={workout}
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
    // The storage failure banner reports and retries a failed write.
    if (await workouts.deleteWorkout(workout)) toasts.showToast({ message: 'Workout deleted' });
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
        confirmLabel="Delete"
        onConfirm={deleteWorkout}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
