import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { useRuntime } from '../../contexts/RuntimeContext';
import { useLocale } from '../../hooks/useLocale';
import { useStoredCardActions } from '../../hooks/useStoredCardActions';
import { formatEditDate } from '../../i18n/formats';
import type { CardSummary } from '../../storage/cardQueries';
import { SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/themedStyles';
import { AppText } from '../ui/AppText';
import { FavoriteButton } from '../ui/FavoriteButton';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { CardActionsSheet } from './CardActionsSheet';
import { DeleteCardSheet } from './DeleteCardSheet';
import { SwipeToDelete } from './SwipeToDelete';

export const ROW_THUMBNAIL_SIZE = 70;

export const CardRow = memo(function CardRow({ summary }: { summary: CardSummary }) {
  const { t } = useTranslation();
  const { overlays, services } = useRuntime();
  const locale = useLocale();
  const styles = useStyles();
  const actions = useStoredCardActions(summary);

  const title = summary.title.trim() || summary.placeName || t('cardList.untitled');
  const subtitle = [
    summary.updatedAt && formatEditDate(summary.updatedAt, locale),
    summary.kind === 'route' && t('cardList.routeSteps', { count: summary.stepCount }),
    summary.status === 'draft' && t('cardList.draft'),
  ]
    .filter(Boolean)
    .join(' · ');

  const confirmDeletion = () =>
    overlays.openSheet(<DeleteCardSheet title={title} onConfirm={actions.deleteCard} />);
  const showActions = () =>
    overlays.openSheet(
      <CardActionsSheet
        title={title}
        onShare={actions.shareCard}
        onDuplicate={actions.duplicateCard}
        onDelete={confirmDeletion}
      />,
    );

  return (
    <SwipeToDelete onDelete={confirmDeletion}>
      {(isSwiped) => (
        <>
          <Touchable
            aria-label={`${title}, ${subtitle}`}
            accessibilityActions={[
              { name: 'showActions', label: t('cardList.moreActions') },
              { name: 'delete', label: t('common.delete') },
            ]}
            onAccessibilityAction={({ nativeEvent }) =>
              nativeEvent.actionName === 'delete' ? confirmDeletion() : showActions()
            }
            onPress={() => !isSwiped && actions.openCard()}
            onLongPress={showActions}
            style={styles.summary}
          >
            <View style={styles.thumbnailFrame}>
              <Icon name="image-outline" color="textSecondary" />
              {summary.thumbnailUri !== '' && (
                <Image
                  source={{ uri: services.files.getUri(summary.thumbnailUri) }}
                  style={StyleSheet.absoluteFill}
                />
              )}
            </View>
            <View style={styles.text}>
              <AppText variant="bodyStrong" numberOfLines={2}>
                {title}
              </AppText>
              <AppText variant="caption" color="textSecondary">
                {subtitle}
              </AppText>
            </View>
          </Touchable>
          <FavoriteButton
            isFavorite={summary.isFavorite}
            variant="plain"
            onToggle={actions.toggleFavorite}
          />
        </>
      )}
    </SwipeToDelete>
  );
});

const useStyles = createThemedStyles((palette) => ({
  summary: { flex: 1, flexDirection: 'row', gap: SPACING.md },
  thumbnailFrame: {
    width: ROW_THUMBNAIL_SIZE,
    minHeight: ROW_THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.surfaceMuted,
  },
  text: { flex: 1, justifyContent: 'center', gap: 2, paddingVertical: SPACING.xs },
}));
