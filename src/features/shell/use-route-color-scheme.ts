import { usePathname } from 'expo-router';

import type { ColorScheme } from '@/theme/colors';
import { useActiveColorScheme } from '@/ui/theme';

const ALWAYS_DARK_PATHS = ['/animation', '/autoplay', '/ar', '/snapshot'];

/** The scheme of the focused screen, for the status bar and the sheets that the root layout mounts. */
export function useRouteColorScheme(): ColorScheme {
  const systemScheme = useActiveColorScheme();
  return ALWAYS_DARK_PATHS.includes(usePathname()) ? 'dark' : systemScheme;
}
