import { createOverlayStore } from '../overlayStore';

test('the progress overlay stays until the last of two operations ends', async () => {
  const { store, runWithProgress } = createOverlayStore();
  let finishOperation;
  const slowOperation = runWithProgress(
    'Importing',
    () => new Promise((resolve) => (finishOperation = resolve)),
  );

  await runWithProgress('Importing', async () => undefined);
  expect(store.getState().progressMessage).toBe('Importing');

  finishOperation();
  await slowOperation;
  expect(store.getState().progressMessage).toBeNull();
});
