import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { useFocusedFieldScroll } from '../useFocusedFieldScroll';

const showKeyboard = () => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: {} });

function renderSheet() {
  const { scrollViewProps, contentProps } = renderHook(useFocusedFieldScroll).result.current;
  const scrollTo = jest.fn();
  scrollViewProps.ref.current = { scrollTo };
  contentProps.ref.current = {};
  return {
    scrollTo,
    resizeViewport: (height) => scrollViewProps.onLayout({ nativeEvent: { layout: { height } } }),
    focusField: (top, height) =>
      contentProps.onFocus({
        target: { measureLayout: (_content, onSuccess) => onSuccess(0, top, 300, height) },
      }),
  };
}

afterEach(() => DeviceEventEmitter.emit('keyboardDidHide', {}));

test('scrolls to the focused field when the keyboard appears after the sheet has shrunk', () => {
  const { scrollTo, resizeViewport, focusField } = renderSheet();
  focusField(300, 100);
  resizeViewport(350);
  expect(scrollTo).not.toHaveBeenCalled();
  showKeyboard();
  expect(scrollTo.mock.calls).toEqual([[{ y: 62 }]]);
});

test('scrolls to the focused field when the sheet shrinks after the keyboard has appeared', () => {
  const { scrollTo, resizeViewport, focusField } = renderSheet();
  resizeViewport(500);
  focusField(300, 100);
  showKeyboard();
  resizeViewport(350);
  expect(scrollTo.mock.calls).toEqual([[{ y: 62 }]]);
});

test('shows the start of a field that is taller than the viewport', () => {
  const { scrollTo, resizeViewport, focusField } = renderSheet();
  resizeViewport(150);
  showKeyboard();
  focusField(300, 168);
  expect(scrollTo.mock.calls).toEqual([[{ y: 300 }]]);
});
