import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../contexts/RuntimeContext';
import { useAction } from '../../hooks/useAction';
import { useSheetAction } from '../../hooks/useSheetAction';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { SheetCancelButton } from './SheetParts';

/** Explains a denied permission and leads to the system settings. */
export function PermissionSheet({ title, message }: { title: string; message: string }) {
  const { t } = useTranslation();
  const createSheetAction = useSheetAction();
  const openSettings = useAction(useRuntime().services.openSystemSettings);
  return (
    <>
      <EmptyState icon="lock-closed-outline" title={title} message={message} />
      <Button label={t('common.openSettings')} onPress={createSheetAction(openSettings.run)} />
      <SheetCancelButton label={t('common.notNow')} />
    </>
  );
}
