import { launchImageLibraryAsync } from 'expo-image-picker';
import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { AppText } from '../../src/components/ui/AppText';
import { Button } from '../../src/components/ui/Button';
import { Touchable } from '../../src/components/ui/Touchable';
import { fetchBytes, SAMPLE_URIS } from '../assets';
import { SAMPLE_SCENES } from '../samples/sampleScenes';
import { DevPanel } from './DevPanel';

interface PickerPanelProps {
  limit: number;
  finish(files: Uint8Array[]): void;
}

export function PickerPanel({ limit, finish }: PickerPanelProps) {
  const [selectedUris, setSelectedUris] = useState<string[]>([]);
  const pickUris = (uris: string[]) => void Promise.all(uris.map(fetchBytes)).then(finish);

  function toggleSample(uri: string) {
    if (limit === 1) pickUris([uri]);
    else if (selectedUris.includes(uri))
      setSelectedUris(selectedUris.filter((other) => other !== uri));
    else setSelectedUris([...selectedUris, uri].slice(0, limit));
  }

  async function chooseFiles() {
    const { assets } = await launchImageLibraryAsync({ allowsMultipleSelection: limit > 1 });
    if (assets) pickUris(assets.map(({ uri }) => uri));
  }

  return (
    <DevPanel
      title="Photo library"
      description="Faces and Read text return recorded results for these samples, and nothing for other photos."
      onClose={() => finish([])}
    >
      <View style={styles.grid}>
        {SAMPLE_SCENES.map(({ name, title }) => {
          const uri = SAMPLE_URIS[name];
          const position = selectedUris.indexOf(uri) + 1;
          return (
            <Touchable
              key={name}
              aria-label={title}
              isRepeatable
              onPress={() => toggleSample(uri)}
              style={styles.sample}
            >
              <Image source={{ uri }} style={styles.image} />
              <AppText
                variant={position ? 'captionStrong' : 'caption'}
                color={position ? 'accent' : 'textSecondary'}
              >
                {position ? `${position}. ${title}` : title}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      {limit > 1 && (
        <Button
          label="Add"
          isDisabled={selectedUris.length === 0}
          onPress={() => pickUris(selectedUris)}
        />
      )}
      <Button
        label="Choose a file…"
        icon="folder-open-outline"
        variant="secondary"
        onPress={() => void chooseFiles()}
      />
    </DevPanel>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  sample: { width: '31%', gap: 4 },
  image: { width: '100%', aspectRatio: 1, borderRadius: 12 },
});
