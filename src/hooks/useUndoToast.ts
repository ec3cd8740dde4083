import { useTranslation } from 'react-i18next';

import { useRuntime } from '../contexts/RuntimeContext';
import type { IconName } from '../theme/icons';

/** Returns a function that confirms the latest edit in a toast with Undo. */
export function useUndoToast() {
  const { t } = useTranslation();
  const { drafts, overlays } = useRuntime();

  return (message: string, icon: IconName) => {
    const toast = { message, icon, action: { label: t('common.undo'), onPress: drafts.undoEdit } };
    overlays.showToast(toast);
    // After a further step, Undo would revert that step instead.
    const previousCard = drafts.store.getState().history?.past.at(-1);
    const unsubscribe = drafts.store.subscribe(({ history }) => {
      if (history?.past.at(-1)?.updatedAt === previousCard?.updatedAt) return;
      unsubscribe();
      if (overlays.store.getState().toast === toast) overlays.hideToast();
    });
  };
}
