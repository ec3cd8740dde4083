import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { ExportButtons } from '../components/preview/ExportButtons';
import { ExportView } from '../components/preview/ExportView';
import { PreviewNotices } from '../components/preview/PreviewNotices';
import { FavoriteButton } from '../components/ui/FavoriteButton';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { SegmentedControl } from '../components/ui/SegmentedControl';
import { CARD_LAYOUTS } from '../domain/card';
import { useCardExport } from '../hooks/useCardExport';
import { useFaceHiding } from '../hooks/useFaceHiding';
import { useOpenCard } from '../hooks/useOpenCard';
import { usePreviewActions } from '../hooks/usePreviewActions';
import { SPACING } from '../theme/metrics';

export function PreviewScreen() {
  const { t } = useTranslation();
  const card = useOpenCard();
  const cardExport = useCardExport(card);
  const actions = usePreviewActions(card);
  const faceHiding = useFaceHiding();
  // After a tap on Hide, the user expects the faces to be covered in whatever is sent.
  const canExport = cardExport.error === null && !faceHiding.isRunning;

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('preview.title')}
          trailing={
            <FavoriteButton
              isFavorite={card.isFavorite}
              variant="filled"
              onToggle={actions.toggleFavorite}
            />
          }
        />
      }
      footer={<ExportButtons actions={actions} canExport={canExport} />}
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
          onSelect={actions.setLayout}
        />
        <PreviewNotices card={card} faceHiding={faceHiding} />
      </ScrollView>
      <ExportView {...cardExport} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  options: { flexGrow: 0, maxHeight: '60%' },
  optionsContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
