import type { SkImage } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useEditedPhoto } from '../../contexts/EditedPhotoContext';
import { useOpenCard, useEditedLayer } from '../../hooks/useOpenCard';
import { usePhotoSourceSheet } from '../../hooks/usePhotoSourceSheet';
import { createThemedStyles } from '../../theme/themedStyles';
import { CenteredMessage } from '../ui/CenteredMessage';
import { Spinner } from '../ui/Spinner';

function MissingPhotoMessage() {
  const { t } = useTranslation();
  const requestPhotos = usePhotoSourceSheet();
  const target = {
    type: 'replacement',
    cardId: useOpenCard().id,
    layerId: useEditedLayer().id,
  } as const;
  return (
    <CenteredMessage
      icon="image-outline"
      title={t('editor.missingPhotoTitle')}
      message={t('editor.missingPhotoMessage')}
      action={{ label: t('photoSource.title'), onPress: () => requestPhotos(target) }}
    />
  );
}

/** The dark area around a canvas, with the loading and missing states of its photo. */
export function CanvasArea({ children }: { children(image: SkImage): ReactNode }) {
  const photo = useEditedPhoto();
  const styles = useStyles();
  if (photo.status === 'missing') return <MissingPhotoMessage />;
  return (
    <View style={styles.area}>
      {photo.status === 'ready' ? children(photo.image) : <Spinner color="brand" />}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  area: {
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: palette.canvasBackground,
  },
}));
