import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { useRuntime } from '../../contexts/RuntimeContext';
import type { useCameraCapture } from '../../hooks/useCameraCapture';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { MAX_FONT_SCALE } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/themedStyles';
import { AdaptiveRow } from '../ui/AdaptiveRow';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { headerStyles } from '../ui/ScreenHeader';
import { CameraControls } from './CameraControls';

const FLASH_ICONS = { off: 'flash-off-outline', auto: 'flash-outline', on: 'flash' } as const;

interface CameraCaptureProps {
  capture: ReturnType<typeof useCameraCapture>;
  onOpenLibrary(): void;
}

/** The viewfinder, and the captured photo with Retake and Use photo. */
export function CameraCapture({ capture, onOpenLibrary }: CameraCaptureProps) {
  const { t } = useTranslation();
  const { Viewfinder } = useRuntime().services.camera;
  const { goBack } = useAppNavigation();
  const styles = useStyles();
  const { capturedUri, viewfinderProps, takePhoto } = capture;
  const { flashMode } = viewfinderProps;

  const header = (
    <View style={headerStyles.bar}>
      <IconButton icon="close" label={t('common.close')} variant="inverse" onPress={goBack} />
      <AppText
        variant="secondaryStrong"
        maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
        color="textInverse"
        isCentered
        style={headerStyles.title}
      >
        {capturedUri ? '' : t('camera.hint')}
      </AppText>
      {!capturedUri && (
        <IconButton
          icon={FLASH_ICONS[flashMode]}
          label={t(`camera.flash.${flashMode}`)}
          variant="inverse"
          isRepeatable
          onPress={capture.cycleFlashMode}
        />
      )}
    </View>
  );

  const footer = capturedUri ? (
    <AdaptiveRow weights={[2, 3]}>
      <Button label={t('camera.retake')} variant="secondary" onPress={capture.retakePhoto} />
      <Button label={t('camera.usePhoto')} onPress={capture.acceptPhoto} />
    </AdaptiveRow>
  ) : (
    <CameraControls
      canTakePhoto={capture.status === 'ready' && !takePhoto.isRunning}
      onTakePhoto={takePhoto.run}
      onOpenLibrary={onOpenLibrary}
    />
  );

  return (
    <Screen header={header} footer={footer} background="canvasBackground">
      <StatusBar style="light" />
      {/* The viewfinder stays mounted under the captured photo, so that Retake is instant. */}
      <View style={styles.viewfinder}>
        <Viewfinder {...viewfinderProps} />
      </View>
      {capturedUri && (
        <Image
          accessible
          aria-label={t('camera.capturedPhoto')}
          source={{ uri: capturedUri }}
          resizeMode="contain"
          style={styles.capturedPhoto}
        />
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles((palette) => ({
  viewfinder: {
    alignSelf: 'center',
    width: '100%',
    maxHeight: '100%',
    aspectRatio: 3 / 4,
    marginVertical: 'auto',
    overflow: 'hidden',
  },
  capturedPhoto: { ...StyleSheet.absoluteFill, backgroundColor: palette.canvasBackground },
}));
