import { Image, Platform } from 'react-native';

import { Button } from '../../src/components/ui/Button';
import { DevPanel } from './DevPanel';

interface SharePanelProps {
  fileName: string;
  uri: string;
  onClose(): void;
}

export function SharePanel({ fileName, uri, onClose }: SharePanelProps) {
  const downloadFile = () =>
    Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
  return (
    <DevPanel title="Share sheet" description={fileName} onClose={onClose}>
      <Image source={{ uri }} resizeMode="contain" style={{ height: 380 }} />
      {Platform.OS === 'web' && (
        <Button label="Download" icon="download-outline" onPress={downloadFile} />
      )}
    </DevPanel>
  );
}
