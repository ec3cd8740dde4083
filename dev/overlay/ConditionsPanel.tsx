import { useStore } from 'zustand';

import { Button } from '../../src/components/ui/Button';
import { Group } from '../../src/components/ui/Group';
import { Row } from '../../src/components/ui/Row';
import { fetchBytes, SAMPLE_URIS } from '../assets';
import { CONDITIONS, type Condition, type FakeDevice } from '../fakes/fakeDevice';
import { DevPanel } from './DevPanel';

export function ConditionsPanel({ device, onClose }: { device: FakeDevice; onClose(): void }) {
  const conditions = useStore(device.store, (state) => state.conditions);

  async function sharePhotoIn() {
    onClose();
    device.sharePhotoIn(await fetchBytes(SAMPLE_URIS['street-corner']));
  }

  return (
    <DevPanel
      title="Phone conditions"
      description="They last until the next reload."
      onClose={onClose}
    >
      <Group>
        {(Object.keys(CONDITIONS) as Condition[]).map((condition) => {
          const isOn = conditions.includes(condition);
          return (
            <Row
              key={condition}
              title={CONDITIONS[condition]}
              isSelected={isOn}
              onPress={() => device.setCondition(condition, !isOn)}
            />
          );
        })}
      </Group>
      <Button label="Share a photo to Meetmark" onPress={() => void sharePhotoIn()} />
    </DevPanel>
  );
}
