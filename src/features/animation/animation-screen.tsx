import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/state/stores-context';

import { PatternPlayer } from './pattern-player';

/** Takes no route parameters, so no URL can open a pattern that is over a free limit. */
export function AnimationScreen(): ReactNode {
  const { pattern, loadCount } = useStore(useStores().currentPattern);
  if (!pattern) return <Redirect href="/" />;
  return <PatternPlayer key={loadCount} pattern={pattern} />;
}
