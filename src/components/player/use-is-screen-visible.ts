import { useIsFocused } from 'expo-router';

import { useAppState } from '@/ui/use-app-state';

/**
 * Returns whether the calling screen is the focused route of an active app. An inactive iOS app
 * counts as hidden, because a synchronous GL call blocks in that state.
 */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const appState = useAppState();
  return isFocused && appState !== 'background' && appState !== 'inactive';
}
