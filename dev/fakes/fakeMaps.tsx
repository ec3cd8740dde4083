import { ImageFormat, Skia } from '@shopify/react-native-skia';
import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { Image, StyleSheet, Text, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { ANNOTATION_COLORS } from '../../src/domain/annotationColors';
import { createSurface, decodeImage } from '../../src/rendering/images';
import { MAP_IMAGE_SIZE, type Maps, type MapViewProps } from '../../src/services/places';
import type { FakeDevice } from './fakeDevice';

const DEGREES_PER_POINT = 0.00001;

const TILE_SIZE = 768;
const TILE_OFFSETS = [-1, 0, 1].flatMap((column) => [-1, 0, 1, 2].map((row) => ({ column, row })));
const PIN_PATH =
  'M0 0C-10 -20 -28 -34 -28 -56a28 28 0 0 1 56 0C28 -34 10 -20 0 0ZM-10 -56a10 10 0 0 0 20 0a10 10 0 0 0 -20 0Z';

function drawStaticMap(tileBytes: Uint8Array): Uint8Array {
  const tile = decodeImage(tileBytes);
  const surface = createSurface(MAP_IMAGE_SIZE);
  const canvas = surface.getCanvas();
  canvas.drawImage(tile, 0, (MAP_IMAGE_SIZE.height - TILE_SIZE) / 2);
  canvas.translate(MAP_IMAGE_SIZE.width / 2, MAP_IMAGE_SIZE.height / 2);
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(ANNOTATION_COLORS.red));
  const pin = Skia.Path.MakeFromSVGString(PIN_PATH);
  if (pin) canvas.drawPath(pin, paint);
  const snapshot = surface.makeImageSnapshot();
  const bytes = snapshot.encodeToBytes(ImageFormat.PNG);
  [snapshot, pin, paint, surface, tile].forEach((object) => object?.dispose());
  return bytes;
}

/** One bundled tile stands for the whole world. */
export function createFakeMaps(
  device: FakeDevice,
  tileUri: string,
  readAsset: (uri: string) => Promise<Uint8Array>,
): Maps {
  function MapView({
    ref,
    initialCenter,
    attributionInset,
    onCenterChange,
    onUnavailable,
  }: MapViewProps) {
    const [center, setCenter] = useState(initialCenter);
    const [dragStart, setDragStart] = useState(initialCenter);
    useImperativeHandle(ref, () => ({
      getCenter: async () => center,
      moveTo(nextCenter) {
        setCenter(nextCenter);
        setDragStart(nextCenter);
      },
    }));
    const reportFailure = useEffectEvent(onUnavailable);
    useEffect(() => {
      if (device.hasCondition('mapFails')) reportFailure();
    }, []);

    const getDraggedCenter = (drag: { translationX: number; translationY: number }) => ({
      lat: dragStart.lat + drag.translationY * DEGREES_PER_POINT,
      lon: dragStart.lon - drag.translationX * DEGREES_PER_POINT,
    });
    const pan = Gesture.Pan()
      .withTestId('map-pan')
      .runOnJS(true)
      .onUpdate((drag) => setCenter(getDraggedCenter(drag)))
      .onEnd((drag) => {
        const nextCenter = getDraggedCenter(drag);
        setCenter(nextCenter);
        setDragStart(nextCenter);
        onCenterChange(nextCenter);
      });

    const offsetX = (-center.lon / DEGREES_PER_POINT) % TILE_SIZE;
    const offsetY = (center.lat / DEGREES_PER_POINT) % TILE_SIZE;
    return (
      <GestureDetector gesture={pan}>
        <View testID="map" style={styles.map}>
          {TILE_OFFSETS.map(({ column, row }) => (
            <View
              key={`${column},${row}`}
              style={[
                styles.tile,
                {
                  left: Math.round(offsetX) + column * TILE_SIZE,
                  top: Math.round(offsetY) + row * TILE_SIZE,
                },
              ]}
            >
              <Image source={{ uri: tileUri }} style={StyleSheet.absoluteFill} />
            </View>
          ))}
          <Text style={[styles.attribution, { bottom: attributionInset + 4 }]}>Sample map</Text>
        </View>
      </GestureDetector>
    );
  }

  return {
    MapView,
    async downloadImage() {
      await device.simulateOperation('mapFails');
      return drawStaticMap(await readAsset(tileUri));
    },
  };
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  tile: { position: 'absolute', width: TILE_SIZE, height: TILE_SIZE, pointerEvents: 'none' },
  attribution: { position: 'absolute', left: 12, fontSize: 11, color: '#6B5C4B' },
});
