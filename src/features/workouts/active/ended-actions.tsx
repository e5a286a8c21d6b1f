import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import { usePauseControl } from '@/components/workout/use-pause-control';
import { type ActiveWorkout, canSaveWorkout } from '@/domain/workout';
import { useStores } from '@/state/stores-context';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { ConfirmationSheet } from '@/ui/confirmation-sheet';
import { ScreenFooter } from '@/ui/screen';

export function EndedActions({ workout }: { workout: ActiveWorkout }): ReactNode {
  const { activeWorkout, toasts } = useStores();
  const resumeControl = usePauseControl(workout);
  const canSave = canSaveWorkout(workout);

  async function saveWorkout(): Promise<void> {
    if (await activeWorkout.saveWorkout()) {
      toasts.showToast({ message: 'Workout saved' });
    } else {
      const message = 'The workout could not be saved. It is still here, so try again.';
      toasts.showToast({ message, tone: 'error' });
    }
  }

  return (
    <ScreenFooter>
      <ButtonRow>
        <Button {...resumeControl} isIconFilled variant={canSave ? 'secondary' : 'primary'} />
        <Button icon={Check} label="Save" isDisabled={!canSave} onPress={saveWorkout} />
      </ButtonRow>
      <DiscardButton />
    </ScreenFooter>
  );
}

function DiscardButton(): ReactNode {
  const { actor } = useStores().activeWorkout;
  const [isConfirming, setIsConfirming] = useState(false);

  function discardWorkout(): void {
    setIsConfirming(false);
    actor.send({ type: 'DISCARD' });
  }

  return (
    <>
      <Button
        variant="destructiveText"
        icon={Trash}
        label="Discard"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isOpen={isConfirming}
        title="Discard this workout?"
        message="It will not count towards today’s total or your streak."
        confirmLabel="Discard workout"
        onConfirm={discardWorkout}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
