import { useEffect, useState } from 'react';

import { useRuntime } from '../contexts/RuntimeContext';

export function useIsOffline(): boolean {
  const { connectivity } = useRuntime().services;
  const [isOffline, setIsOffline] = useState(false);
  useEffect(() => connectivity.subscribe(setIsOffline), [connectivity]);
  return isOffline;
}
