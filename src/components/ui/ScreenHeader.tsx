import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '../../navigation/useAppNavigation';
import { MAX_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title: string;
  /** Shows a close icon instead of the back chevron. */
  isCancelable?: boolean;
  /** One icon button. */
  trailing?: ReactNode;
}

export function ScreenHeader({ title, isCancelable = false, trailing }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const { goBack } = useAppNavigation();
  return (
    <View style={headerStyles.bar}>
      <IconButton
        icon={isCancelable ? 'close' : 'chevron-back'}
        label={t(isCancelable ? 'common.close' : 'common.back')}
        onPress={goBack}
      />
      <AppText
        role="heading"
        variant="heading"
        maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
        isCentered
        style={headerStyles.title}
      >
        {title}
      </AppText>
      <View style={{ width: MIN_TOUCH_SIZE }}>{trailing}</View>
    </View>
  );
}

export const headerStyles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  title: { flex: 1 },
});
