import { Redirect } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';

import { useIsScreenVisible } from '@/components/player/use-is-screen-visible';
import { useStores } from '@/state/stores-context';

import { PatternPlayer } from './pattern-player';

/** Takes no route parameters, so no URL can open a pattern that is over a free limit. */
export function AnimationScreen(): ReactNode {
  const { currentPattern } = useStores();
  const { pattern, loadCount } = useStore(currentPattern);
  const isVisible = useIsScreenVisible();

  // Timers stop in the background, where the system may end the process.
  useEffect(() => {
    if (!isVisible) currentPattern.savePendingSettings();
  }, [currentPattern, isVisible]);

  if (!pattern) return <Redirect href="/" />;
  return <PatternPlayer key={loadCount} pattern={pattern} />;
}
