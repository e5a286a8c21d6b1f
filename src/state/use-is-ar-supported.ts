import { useEffect, useState } from 'react';

import { useServices } from '@/services/services-context';

/** False until the device has confirmed its support. */
export function useIsArSupported(): boolean {
  const { ar } = useServices();
  const [isSupported, setIsSupported] = useState(false);
  useEffect(() => {
    void ar.checkSupport().then(setIsSupported);
  }, [ar]);
  return isSupported;
}
