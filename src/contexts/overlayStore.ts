import type { ReactElement } from 'react';
import { createStore } from 'zustand';

import type { IconName } from '../theme/icons';

export interface Toast {
  message: string;
  icon: IconName;
  action?: { label: string; onPress(): void };
}

export interface OverlayState {
  sheet: { id: number; content: ReactElement } | null;
  toast: Toast | null;
  /** While set, a progress overlay blocks all input. */
  progressMessage: string | null;
}

/** The one sheet, toast and progress overlay that can be shown above the screens. */
export function createOverlayStore() {
  const store = createStore<OverlayState>(() => ({
    sheet: null,
    toast: null,
    progressMessage: null,
  }));
  let sheetCount = 0;
  let runningOperationCount = 0;

  return {
    store,
    openSheet(content: ReactElement) {
      sheetCount += 1;
      store.setState({ sheet: { id: sheetCount, content } });
    },
    closeSheet: () => store.setState({ sheet: null }),
    showToast: (toast: Toast) => store.setState({ toast }),
    hideToast: () => store.setState({ toast: null }),
    async runWithProgress<Result>(progressMessage: string, operation: () => Promise<Result>) {
      runningOperationCount += 1;
      store.setState({ progressMessage });
      try {
        return await operation();
      } finally {
        runningOperationCount -= 1;
        if (runningOperationCount === 0) store.setState({ progressMessage: null });
      }
    },
  };
}
