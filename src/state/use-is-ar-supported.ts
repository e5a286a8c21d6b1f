import { useEffect, useState } from 'react';

import { useServices } from '@/services/services-context';

/** Starts from the cached result, so that the AR button does not appear late on every opening. */
export function useIsArSupported(): boolean {
  const { ar } = useServices();
  const [isSupported, setIsSupported] = useState(ar.getCachedSupport);
  useEffect(() => {
    void ar.checkSupport().then(setIsSupported);
  }, [ar]);
  return isSupported;
}
