import { useEffect, useState } from 'react';

import { useRuntime } from '../contexts/RuntimeContext';
import type { PermissionStatus } from '../services/photos';
import { useAppStateChange } from './useAppStateChange';

/** Asks on mount, and checks again when the user returns from the system settings. */
export function useCameraPermission(): PermissionStatus {
  const { permission } = useRuntime().services.camera;
  const [status, setStatus] = useState<PermissionStatus>('undetermined');

  useEffect(() => {
    permission.request().then(
      (answer) => setStatus(answer === 'granted' ? 'granted' : 'denied'),
      () => setStatus('denied'),
    );
  }, [permission]);

  useAppStateChange((appState) => {
    if (appState !== 'active') return;
    void permission.getStatus().then((current) => current === 'granted' && setStatus('granted'));
  });

  return status;
}
