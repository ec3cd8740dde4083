import { useRef, useState } from 'react';

import { useErrorToast } from './useErrorToast';

/** Wraps an asynchronous handler: calls made while it runs are ignored, and an error is shown. */
export function useAction<Arguments extends unknown[]>(
  handler: (...args: Arguments) => Promise<unknown>,
) {
  const showError = useErrorToast();
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  function run(...args: Arguments) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    void handler(...args)
      .catch(showError)
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
  }

  return { run, isRunning };
}
