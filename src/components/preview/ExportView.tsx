import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRuntime } from '../../contexts/RuntimeContext';
import type { useCardExport } from '../../hooks/useCardExport';
import { StorageFullError } from '../../services/fileStore';
import { RADIUS, SPACING } from '../../theme/metrics';
import { CenteredMessage } from '../ui/CenteredMessage';
import { ProgressLabel } from '../ui/ProgressOverlay';
import { Skeleton } from '../ui/Skeleton';
import { ZoomableImage } from './ZoomableImage';

export function ExportView({ image, error, retryExport }: ReturnType<typeof useCardExport>) {
  const { t } = useTranslation();
  const { files } = useRuntime().services;

  if (image) {
    return (
      <ZoomableImage
        key={image.path}
        uri={files.getUri(image.path)}
        imageSize={image}
        label={t('preview.image')}
      />
    );
  }
  if (error) {
    return (
      <CenteredMessage
        icon="alert-circle-outline"
        title={t('preview.failedTitle')}
        message={t(
          error instanceof StorageFullError ? 'errors.storageFull' : 'preview.failedMessage',
        )}
        action={{ label: t('common.retry'), onPress: retryExport }}
      />
    );
  }
  return (
    <View style={styles.loadingArea}>
      <Skeleton style={styles.skeleton} />
      <ProgressLabel message={t('preview.rendering')} />
    </View>
  );
}

const styles = StyleSheet.create({
  loadingArea: { flex: 1, alignItems: 'center', justifyContent: 'center', margin: SPACING.md },
  skeleton: { position: 'absolute', width: '80%', height: '100%', borderRadius: RADIUS.field },
});
