import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { ExportView } from '../components/preview/ExportView';
import { PreviewNotices } from '../components/preview/PreviewNotices';
import { AdaptiveRow } from '../components/ui/AdaptiveRow';
import { Button } from '../components/ui/Button';
import { FavoriteButton } from '../components/ui/FavoriteButton';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { SegmentedControl } from '../components/ui/SegmentedControl';
import { CARD_LAYOUTS } from '../domain/card';
import { useCardExport } from '../hooks/useCardExport';
import { useOpenCard } from '../hooks/useDraft';
import { usePreviewActions } from '../hooks/usePreviewActions';
import { SPACING } from '../theme/metrics';

export function PreviewScreen() {
  const { t } = useTranslation();
  const card = useOpenCard();
  const cardExport = useCardExport(card);
  const { share, save, copyDetails, setLayout, toggleFavorite } = usePreviewActions(card);
  const hasFailed = cardExport.error !== null;

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('preview.title')}
          trailing={
            <FavoriteButton
              isFavorite={card.isFavorite}
              variant="filled"
              onToggle={toggleFavorite}
            />
          }
        />
      }
      footer={
        <>
          <Button
            label={t('preview.share')}
            icon="share-outline"
            isDisabled={hasFailed}
            isLoading={share.isRunning}
            onPress={share.run}
          />
          <AdaptiveRow>
            <Button
              label={t('preview.save')}
              icon="download-outline"
              variant="secondary"
              isDisabled={hasFailed}
              isLoading={save.isRunning}
              onPress={save.run}
            />
            <Button
              label={t('preview.copyDetails')}
              icon="link-outline"
              variant="secondary"
              onPress={copyDetails.run}
            />
          </AdaptiveRow>
        </>
      }
    >
      <ScrollView
        style={styles.options}
        contentContainerStyle={styles.optionsContent}
        alwaysBounceVertical={false}
      >
        <SegmentedControl
          values={CARD_LAYOUTS}
          selectedValue={card.layout}
          getLabel={(layout) => t(`layout.${layout}`)}
          onSelect={setLayout}
        />
        <PreviewNotices card={card} />
      </ScrollView>
      <ExportView {...cardExport} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  options: { flexGrow: 0, maxHeight: '55%' },
  optionsContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
