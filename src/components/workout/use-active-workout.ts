import { useSelector } from '@xstate/react';
import { useEffect, useState } from 'react';

import { type ActiveWorkout, getActiveSeconds, recordCheckpoint } from '@/domain/workout';
import { useServices } from '@/services/services-context';
import { useStores } from '@/state/stores-context';
import { useAppState } from '@/ui/use-app-state';

export function useActiveWorkout(): ActiveWorkout | null {
  return useSelector(useStores().activeWorkout.actor, (snapshot) => snapshot.context.workout);
}

/** Returns the workout's active time. At each of its whole seconds, renders and sends `TICK`. */
export function useActiveSeconds(workout: ActiveWorkout): number {
  const { clock } = useServices();
  const { actor } = useStores().activeWorkout;
  const isInForeground = useAppState() !== 'background';
  const [now, setNow] = useState(() => clock.getCurrentDate());

  useEffect(() => {
    if (workout.state !== 'running' || !isInForeground) return undefined;
    let timeoutId = setTimeout(updateTime);
    function updateTime(): void {
      const date = clock.getCurrentDate();
      const msUntilNextSecond = 1000 - (recordCheckpoint(workout, date).activeMs % 1000);
      timeoutId = setTimeout(updateTime, msUntilNextSecond);
      setNow(date);
      actor.send({ type: 'TICK' });
    }
    return () => clearTimeout(timeoutId);
  }, [workout, isInForeground, clock, actor]);

  return getActiveSeconds(recordCheckpoint(workout, now));
}
