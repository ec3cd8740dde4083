import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { clamp, getFitScale, type Point, type Size } from '../../domain/geometry';
import { FLOATING_SHADOW, RADIUS, SPACING } from '../../theme/metrics';

const MAX_ZOOM = 6;
const DOUBLE_TAP_ZOOM = 2.5;

interface ZoomState extends Point {
  zoom: number;
}

const FITTED: ZoomState = { x: 0, y: 0, zoom: 1 };

interface ZoomableImageProps {
  uri: string;
  imageSize: Size;
  label: string;
}

/** Fits the image in its parent; a pinch or double tap zooms, and a drag pans. */
export function ZoomableImage({ uri, imageSize, label }: ZoomableImageProps) {
  const [area, setArea] = useState<Size>({ width: 0, height: 0 });
  const state = useSharedValue(FITTED);
  const margin = 2 * SPACING.md;
  const fitScale = Math.max(
    0,
    getFitScale(imageSize, { width: area.width - margin, height: area.height - margin }),
  );
  const size = { width: imageSize.width * fitScale, height: imageSize.height * fitScale };

  function clampTranslation({ x, y, zoom }: ZoomState): ZoomState {
    'worklet';
    const maxX = Math.max(0, (size.width * zoom + margin - area.width) / 2);
    const maxY = Math.max(0, (size.height * zoom + margin - area.height) / 2);
    return { x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY), zoom };
  }

  /** Returns the state in which the image point under `focus` has not moved. */
  function zoomAround(focus: Point, requestedZoom: number): ZoomState {
    'worklet';
    const { x, y, zoom } = state.get();
    const nextZoom = clamp(requestedZoom, 1, MAX_ZOOM);
    const focusX = focus.x - area.width / 2;
    const focusY = focus.y - area.height / 2;
    return clampTranslation({
      x: focusX - ((focusX - x) * nextZoom) / zoom,
      y: focusY - ((focusY - y) * nextZoom) / zoom,
      zoom: nextZoom,
    });
  }

  const pinch = Gesture.Pinch().onChange(({ focalX, focalY, scaleChange }) => {
    state.set(zoomAround({ x: focalX, y: focalY }, state.get().zoom * scaleChange));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    // The left edge belongs to the iOS back swipe.
    .hitSlop({ left: -SPACING.xxl })
    .onChange(({ changeX, changeY }) => {
      const { x, y, zoom } = state.get();
      state.set(clampTranslation({ x: x + changeX, y: y + changeY, zoom }));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      const target = zoomAround({ x, y }, state.get().zoom > 1 ? 1 : DOUBLE_TAP_ZOOM);
      state.set(withTiming({ ...target }));
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { x, y, zoom } = state.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View style={styles.area} onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}>
        <Animated.View style={[styles.frame, size, zoomStyle]}>
          {/* Android would otherwise decode the image at its fitted size, too coarse to zoom. */}
          <Image
            accessible
            role="img"
            aria-label={label}
            source={{ uri }}
            resizeMethod="none"
            style={styles.image}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  frame: { position: 'absolute', borderRadius: RADIUS.field, boxShadow: FLOATING_SHADOW },
  image: { flex: 1, borderRadius: RADIUS.field },
});
