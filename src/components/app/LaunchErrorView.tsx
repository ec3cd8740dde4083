import { useTranslation } from 'react-i18next';

import { NewerDatabaseError } from '../../storage/database';
import { CenteredMessage } from '../ui/CenteredMessage';

export function LaunchErrorView({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const { t } = useTranslation();
  return error instanceof NewerDatabaseError ? (
    <CenteredMessage
      icon="arrow-up-circle-outline"
      title={t('errors.newerDataTitle')}
      message={t('errors.newerDataMessage')}
    />
  ) : (
    <CenteredMessage
      icon="alert-circle-outline"
      title={t('errors.launchTitle')}
      message={t('errors.launchMessage')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
