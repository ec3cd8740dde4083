import { View } from 'react-native';

import { Chip } from '../../src/components/ui/Chip';
import type { DateTimePickerProps } from '../../src/services';

const STEPS = {
  date: [
    { label: '−1 day', minutes: -24 * 60 },
    { label: '+1 day', minutes: 24 * 60 },
    { label: '+1 week', minutes: 7 * 24 * 60 },
  ],
  time: [
    { label: '−1 h', minutes: -60 },
    { label: '+15 min', minutes: 15 },
    { label: '+1 h', minutes: 60 },
  ],
};

/** Stands in for the system picker, which renders nothing in a browser. */
export function FakeDateTimePicker({ mode, value, onChange }: DateTimePickerProps) {
  function addMinutes(minutes: number) {
    const date = new Date(value);
    date.setMinutes(date.getMinutes() + minutes);
    onChange(date);
  }
  return (
    <View style={{ flexDirection: 'row', justifyContent: 'center', gap: 8, paddingBottom: 8 }}>
      {STEPS[mode].map(({ label, minutes }) => (
        <Chip key={label} label={label} isSelected={false} onPress={() => addMinutes(minutes)} />
      ))}
    </View>
  );
}
