import { useTranslation } from 'react-i18next';

import { CameraCapture } from '../components/photo/CameraCapture';
import { Button } from '../components/ui/Button';
import { CenteredMessage } from '../components/ui/CenteredMessage';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { useRuntime } from '../contexts/RuntimeContext';
import { useAction } from '../hooks/useAction';
import { useCameraCapture } from '../hooks/useCameraCapture';
import { useCameraPermission } from '../hooks/useCameraPermission';
import { usePhotoImport } from '../hooks/usePhotoImport';
import type { ScreenProps } from '../navigation/routes';

export function CameraScreen({ route }: ScreenProps<'Camera'>) {
  const { target } = route.params;
  const { t } = useTranslation();
  const permission = useCameraPermission();
  const capture = useCameraCapture(target);
  const openSettings = useAction(useRuntime().services.openSystemSettings);
  const importFromLibrary = useAction(usePhotoImport().importFromLibrary);
  const openLibrary = () => importFromLibrary.run(target);
  const hasFailed = capture.status === 'failed';

  if (permission === 'undetermined') return <Screen header={null} background="canvasBackground" />;
  if (permission === 'granted' && !hasFailed) {
    return <CameraCapture capture={capture} onOpenLibrary={openLibrary} />;
  }
  return (
    <Screen
      header={<ScreenHeader title={t('photoSource.camera')} isCancelable />}
      footer={
        <>
          {permission === 'denied' && (
            <Button label={t('common.openSettings')} onPress={openSettings.run} />
          )}
          <Button label={t('camera.chooseFromLibrary')} variant="secondary" onPress={openLibrary} />
        </>
      }
    >
      <CenteredMessage
        icon={permission === 'denied' ? 'lock-closed-outline' : 'camera-outline'}
        title={t(hasFailed ? 'camera.unavailableTitle' : 'camera.deniedTitle')}
        message={t(hasFailed ? 'camera.unavailableMessage' : 'camera.deniedMessage')}
      />
    </Screen>
  );
}
