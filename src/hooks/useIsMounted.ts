import { useEffect, useRef } from 'react';

/** Returns a function that tells an asynchronous handler whether its screen is still shown. */
export function useIsMounted(): () => boolean {
  const isMountedRef = useRef(true);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);
  return () => isMountedRef.current;
}
