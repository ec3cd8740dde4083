import { useState } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';
import { useStore } from 'zustand';

import type { FileStore } from '../../src/services/fileStore';
import type { FakeDevice } from '../fakes/fakeDevice';
import { ConditionsPanel } from './ConditionsPanel';
import { PickerPanel } from './PickerPanel';
import { SharePanel } from './SharePanel';

/** The simulated system screens, and the tab that opens the conditions. */
export function DevOverlay({ device, files }: { device: FakeDevice; files: FileStore }) {
  const { picker, sharedPaths, settingsOpenCount } = useStore(device.store);
  const sharedPath = sharedPaths.at(-1);
  const [isTabOpen, setIsTabOpen] = useState(false);

  function closeConditions() {
    setIsTabOpen(false);
    device.store.setState({ settingsOpenCount: 0 });
  }

  if (picker) return <PickerPanel {...picker} />;
  if (sharedPath) {
    return (
      <SharePanel
        fileName={sharedPath.slice(sharedPath.lastIndexOf('/') + 1)}
        uri={files.getUri(sharedPath)}
        onClose={() => device.store.setState({ sharedPaths: [] })}
      />
    );
  }
  // The conditions also stand in for the system settings.
  if (isTabOpen || settingsOpenCount > 0)
    return <ConditionsPanel device={device} onClose={closeConditions} />;
  return (
    <Pressable
      testID="dev-tab"
      role="button"
      aria-label="Phone conditions"
      onPress={() => setIsTabOpen(true)}
      style={styles.tab}
    >
      <Text style={styles.tabLabel}>{'D\nE\nV'}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: 'absolute',
    top: '16%',
    right: 0,
    paddingHorizontal: 3,
    paddingVertical: 6,
    borderTopLeftRadius: 6,
    borderBottomLeftRadius: 6,
    backgroundColor: '#5A8FAA',
  },
  tabLabel: { fontSize: 9, fontWeight: '700', color: '#FFFFFF' },
});
