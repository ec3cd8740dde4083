import type { BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef } from 'react';
import { Keyboard, type FocusEvent, type LayoutChangeEvent, type View } from 'react-native';

import { SPACING } from '../theme/metrics';

/**
 * Scrolls a sheet's focused field above the keyboard. A sheet that does not fit there shrinks, and
 * iOS does not scroll its content. Returns the props of the scroll view and of its only child.
 */
export function useFocusedFieldScroll() {
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const fieldRef = useRef<FocusEvent['target']>(null);
  const viewportHeightRef = useRef(0);

  function scrollToField() {
    if (!Keyboard.isVisible() || !contentRef.current) return;
    fieldRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const offset = top + height + SPACING.md - viewportHeightRef.current;
      // A field that is taller than the viewport shows its start.
      if (offset > 0) scrollViewRef.current?.scrollTo({ y: Math.min(offset, top) });
    });
  }

  const handleKeyboardShow = useEffectEvent(scrollToField);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => handleKeyboardShow());
    return () => subscription.remove();
  }, []);

  return {
    scrollViewProps: {
      ref: scrollViewRef,
      onLayout({ nativeEvent }: LayoutChangeEvent) {
        viewportHeightRef.current = nativeEvent.layout.height;
        scrollToField();
      },
    },
    contentProps: {
      ref: contentRef,
      // A multiline field grows with its text.
      onLayout: scrollToField,
      onFocus({ target }: FocusEvent) {
        fieldRef.current = target;
        scrollToField();
      },
    },
  };
}
