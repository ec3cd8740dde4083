import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type PropsWithChildren } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import type { Runtime } from '../../contexts/createRuntime';
import { EditedPhotoProvider } from '../../contexts/EditedPhotoContext';
import { RuntimeContext } from '../../contexts/RuntimeContext';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import { RecoveryView } from './RecoveryView';

export function RuntimeProviders({ runtime, children }: PropsWithChildren<{ runtime: Runtime }>) {
  const { drafts, overlays, queryClient, settings } = runtime;

  useEffect(() => () => queryClient.clear(), [queryClient]);

  useAppStateChange((status) => {
    if (status === 'active') settings.refreshDeviceLocale();
    // Retries a failed save: the user may have left the app to free up space.
    void drafts.flushCards();
  });

  function resetSession() {
    overlays.closeSheet();
    void drafts.closeCard();
  }

  // The draft and its save queue are outside the boundary, so a render error loses no edit.
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={queryClient}>
        <ErrorBoundary FallbackComponent={RecoveryView} onReset={resetSession}>
          <EditedPhotoProvider>{children}</EditedPhotoProvider>
        </ErrorBoundary>
      </QueryClientProvider>
    </RuntimeContext>
  );
}
