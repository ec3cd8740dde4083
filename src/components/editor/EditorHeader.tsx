import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useUndoControls } from '../../hooks/useUndoControls';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Button, type ButtonAction } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { headerStyles } from '../ui/ScreenHeader';

/** Below this width, in points at the default text size, the controls leave no room for a title. */
const MIN_WIDTH_WITH_TITLE = 370;

export function EditorHeader({ title, action }: { title?: string; action: ButtonAction }) {
  const { t } = useTranslation();
  const { goBack } = useAppNavigation();
  const { width, fontScale } = useWindowDimensions();
  const { canUndo, canRedo, undoEdit, redoEdit } = useUndoControls();
  const hasSpareWidth = width / fontScale >= MIN_WIDTH_WITH_TITLE;
  return (
    <View style={[headerStyles.bar, !hasSpareWidth && styles.narrowBar]}>
      <IconButton icon="chevron-back" label={t('common.back')} onPress={goBack} />
      <View style={headerStyles.title}>
        {title && hasSpareWidth && (
          <AppText role="heading" variant="heading" numberOfLines={1} adjustsFontSizeToFit>
            {title}
          </AppText>
        )}
      </View>
      <IconButton
        icon="arrow-undo-outline"
        label={t('common.undo')}
        isDisabled={!canUndo}
        isRepeatable
        onPress={undoEdit}
      />
      <IconButton
        icon="arrow-redo-outline"
        label={t('common.redo')}
        isDisabled={!canRedo}
        isRepeatable
        onPress={redoEdit}
      />
      <Button {...action} isCompact />
    </View>
  );
}

const styles = StyleSheet.create({ narrowBar: { gap: SPACING.xs, paddingHorizontal: SPACING.md } });
