import { usePathname } from 'expo-router';
import { useState } from 'react';

/**
 * True on the AR screen and under its Snapshot Preview, so that the juggler stays placed between
 * snapshots. Any other screen ends the session and turns the camera off.
 */
export function useIsSessionOpen(): boolean {
  const pathname = usePathname();
  const [wasOpen, setWasOpen] = useState(false);
  const isOpen = pathname === '/ar' || (wasOpen && pathname === '/snapshot');
  if (isOpen !== wasOpen) setWasOpen(isOpen);
  return isOpen;
}
