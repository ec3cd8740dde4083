import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { ColorName } from '../../theme/palette';
import { usePalette } from '../../theme/themedStyles';

export function Spinner({ color = 'accent' }: { color?: ColorName }) {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      accessible
      role="progressbar"
      accessibilityLabel={t('common.loading')}
      color={usePalette()[color]}
    />
  );
}
