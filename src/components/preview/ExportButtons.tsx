import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useHasLargeText } from '../../hooks/useHasLargeText';
import type { usePreviewActions } from '../../hooks/usePreviewActions';
import { SPACING } from '../../theme/metrics';
import { AdaptiveRow } from '../ui/AdaptiveRow';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';

interface ExportButtonsProps {
  actions: ReturnType<typeof usePreviewActions>;
  canExport: boolean;
}

export function ExportButtons({ actions, canExport }: ExportButtonsProps) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const { share, save, copyDetails } = actions;

  const shareButton = (
    <Button
      label={t('preview.share')}
      icon="share-outline"
      isDisabled={!canExport}
      isLoading={share.isRunning}
      onPress={share.run}
    />
  );
  const saveProps = {
    label: t('preview.save'),
    icon: 'download-outline',
    isDisabled: !canExport,
    isLoading: save.isRunning,
    onPress: save.run,
  } as const;
  const copyProps = {
    label: t('preview.copyDetails'),
    icon: 'link-outline',
    onPress: copyDetails.run,
  } as const;

  // Three stacked buttons would leave no room for the card.
  if (hasLargeText) {
    return (
      <View style={styles.row}>
        {shareButton}
        <IconButton {...saveProps} />
        <IconButton {...copyProps} />
      </View>
    );
  }
  return (
    <>
      {shareButton}
      <AdaptiveRow>
        <Button {...saveProps} variant="secondary" />
        <Button {...copyProps} variant="secondary" />
      </AdaptiveRow>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
