import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import { useFonts } from 'expo-font';

import { DISPLAY_FONT_FAMILY } from '@/theme/typography';

/** Loads the bundled typeface. Returns whether loading has ended, with or without success. */
export function useDisplayFont(): boolean {
  const [isLoaded, error] = useFonts({ [DISPLAY_FONT_FAMILY]: SpaceGrotesk_700Bold });
  return isLoaded || error !== null;
}
