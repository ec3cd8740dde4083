import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../contexts/RuntimeContext';
import type { Card } from '../../domain/card';
import { isDatePast } from '../../domain/localDateTime';
import { useFaceCheck } from '../../hooks/useFaceCheck';
import type { useFaceHiding } from '../../hooks/useFaceHiding';
import { useMapImage } from '../../hooks/useMapImage';
import { DateTimeSheet } from '../details/DateTimeSheet';
import { Banner } from '../ui/Banner';

interface PreviewNoticesProps {
  card: Card;
  faceHiding: ReturnType<typeof useFaceHiding>;
}

/** What the user may want to fix before sharing. None of it blocks sharing. */
export function PreviewNotices({ card, faceHiding }: PreviewNoticesProps) {
  const { t } = useTranslation();
  const { openSheet } = useRuntime().overlays;
  const { visibleFaceCount, hasCheckFailed } = useFaceCheck(card.layers);
  const { requestMapImage, isDownloading } = useMapImage();
  const { place } = card;
  const showsDetails = card.layout === 'card';

  return (
    <>
      {visibleFaceCount > 0 && (
        <Banner
          icon="eye-outline"
          message={t('faces.stillVisible', { count: visibleFaceCount })}
          action={{
            label: t('faces.hide'),
            isLoading: faceHiding.isRunning,
            onPress: () => faceHiding.run(card.layers),
          }}
        />
      )}
      {hasCheckFailed && <Banner icon="eye-outline" message={t('faces.failed')} />}
      {showsDetails && isDatePast(card, new Date()) && (
        <Banner
          icon="calendar-outline"
          message={t('preview.pastDate')}
          action={{ label: t('preview.changeDate'), onPress: () => openSheet(<DateTimeSheet />) }}
        />
      )}
      {showsDetails && place && !place.mapImageUri && (
        <Banner
          icon="map-outline"
          message={t(isDownloading ? 'preview.mapLoading' : 'preview.mapMissing')}
          action={
            isDownloading
              ? undefined
              : { label: t('common.retry'), onPress: () => requestMapImage(place) }
          }
        />
      )}
    </>
  );
}
