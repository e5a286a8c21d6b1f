import type { LucideIcon } from 'lucide-react-native';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';

import type { ActiveWorkout } from '@/domain/workout';
import { useStores } from '@/state/stores-context';

interface PauseControl {
  icon: LucideIcon;
  label: 'Pause' | 'Resume';
  onPress: () => void;
}

/** Returns the props of the button that pauses a running workout and resumes any other. */
export function usePauseControl({ state }: ActiveWorkout): PauseControl {
  const { actor } = useStores().activeWorkout;
  return state === 'running'
    ? { icon: Pause, label: 'Pause', onPress: () => actor.send({ type: 'PAUSE' }) }
    : { icon: Play, label: 'Resume', onPress: () => actor.send({ type: 'RESUME' }) };
}
