import { useRuntime } from '../contexts/RuntimeContext';

/** Returns a function that wraps a sheet's handler so that the sheet closes before it runs. */
export function useSheetAction() {
  const { closeSheet } = useRuntime().overlays;
  return <Arguments extends unknown[]>(handler: (...args: Arguments) => void) =>
    (...args: Arguments) => {
      closeSheet();
      handler(...args);
    };
}
