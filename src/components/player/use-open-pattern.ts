import { router } from 'expo-router';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';

import type { PatternRequest } from '@/state/pattern/current-pattern-store';
import { useStores } from '@/state/stores-context';

/**
 * Returns the only function that opens the Animation screen. The function is stable, and resolves
 * `false` when a free limit refuses the pattern.
 */
export function useOpenPattern(): (request: PatternRequest) => Promise<boolean> {
  const { currentPattern } = useStores();
  return useCallback(
    async (request) => {
      Keyboard.dismiss();
      const isLoaded = await currentPattern.loadPattern(request);
      // There is one current pattern, so the stack holds one Animation screen, even on a double tap.
      if (isLoaded) router.navigate('/animation', { dangerouslySingular: true });
      return isLoaded;
    },
    [currentPattern],
  );
}
