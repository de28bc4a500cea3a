import { useEffect, useState } from 'react';

import { useDevice } from './device';

export function useIsOnline(): boolean {
  const { network } = useDevice();
  const [isOnline, setIsOnline] = useState(true);

  useEffect(() => {
    void network.isOnline().then(setIsOnline);
    return network.addListener(setIsOnline);
  }, [network]);

  return isOnline;
}
