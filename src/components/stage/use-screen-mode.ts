import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import { useBackHandler } from '@/ui/use-back-handler';

/** What is drawn over the scene. */
export type ScreenMode = 'controls' | 'fullScreen' | 'settings' | 'viewOptions';

/** Android's back button returns to `'controls'` before it leaves the screen. */
export function useScreenMode(): [ScreenMode, (mode: ScreenMode) => void] {
  const [mode, setMode] = useState<ScreenMode>('controls');
  const isFocused = useIsFocused();
  useBackHandler(isFocused && mode !== 'controls', () => setMode('controls'));
  return [mode, setMode];
}
