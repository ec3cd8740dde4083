import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { CenteredMessage } from '../ui/CenteredMessage';

export function RecoveryView({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <CenteredMessage
      icon="bandage-outline"
      title={t('errors.crashTitle')}
      message={t('errors.crashMessage')}
      action={{ label: t('errors.backToHome'), onPress: resetErrorBoundary }}
    />
  );
}
