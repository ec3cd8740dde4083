import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { DateTimePickerProps } from '..';
import { usePalette } from '../../theme/themedStyles';

/** Uses the imperative API: the library's component reopens its dialog when a handler changes. */
function DialogPicker({ mode, value, uses24HourClock, onChange, onClose }: DateTimePickerProps) {
  const closeDialog = useEffectEvent((selectedValue?: Date) => {
    if (selectedValue) onChange(selectedValue);
    onClose();
  });
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      is24Hour: uses24HourClock,
      onValueChange: (_event, selectedValue) => closeDialog(selectedValue),
      onDismiss: () => closeDialog(),
      onError: () => closeDialog(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

function InlinePicker({ mode, value, locale, uses24HourClock, onChange }: DateTimePickerProps) {
  const palette = usePalette();

  return (
    <NativePicker
      style={styles.inlinePicker}
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={value}
      // UIDatePicker has no clock setting; it reads the hour cycle from its locale.
      locale={`${locale}-u-hc-${uses24HourClock ? 'h23' : 'h12'}`}
      accentColor={palette.accent}
      onValueChange={(_event, selectedValue) => onChange(selectedValue)}
    />
  );
}

export function DateTimePicker(props: DateTimePickerProps) {
  return Platform.OS === 'android' ? <DialogPicker {...props} /> : <InlinePicker {...props} />;
}

const styles = StyleSheet.create({
  inlinePicker: { alignSelf: 'center' },
});
