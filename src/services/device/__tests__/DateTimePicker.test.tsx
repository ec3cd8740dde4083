import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimePicker } from '../DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const VALUE = new Date(2027, 7, 27, 0, 15);
const SELECTED_VALUE = new Date(2027, 7, 27, 18, 30);

let events;

function createPicker() {
  return (
    <DateTimePicker
      mode="time"
      value={VALUE}
      locale="en-US"
      uses24HourClock
      onChange={(value) => events.push(value)}
      onClose={() => events.push('close')}
    />
  );
}

beforeEach(() => {
  events = [];
  jest.clearAllMocks();
});

describe('on iOS', () => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'ios'));

  test('passes the clock preference in the locale', () => {
    render(createPicker());
    expect(screen.root.props.locale).toBe('en-US-u-hc-h23');
  });

  test('reports a change and stays open', () => {
    render(createPicker());
    fireEvent(screen.root, 'valueChange', { nativeEvent: {} }, SELECTED_VALUE);
    expect(events).toEqual([SELECTED_VALUE]);
  });
});

describe('on Android', () => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'android'));

  test('opens one dialog across renders', () => {
    render(createPicker());
    screen.rerender(createPicker());
    expect(DateTimePickerAndroid.open.mock.calls).toEqual([
      [expect.objectContaining({ mode: 'time', value: VALUE, is24Hour: true })],
    ]);
  });

  test('dismisses the dialog on unmount', () => {
    render(createPicker());
    screen.unmount();
    expect(DateTimePickerAndroid.dismiss.mock.calls).toEqual([['time']]);
  });

  test.each([
    ['onValueChange', [{ nativeEvent: {} }, SELECTED_VALUE], [SELECTED_VALUE, 'close']],
    ['onDismiss', [], ['close']],
    ['onError', [new Error('No activity')], ['close']],
  ])("closes after the dialog's %s", (handlerName, handlerArguments, expectedEvents) => {
    render(createPicker());
    DateTimePickerAndroid.open.mock.lastCall[0][handlerName](...handlerArguments);
    expect(events).toEqual(expectedEvents);
  });
});
