import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';

import { useRuntime } from '../../contexts/RuntimeContext';
import { ANNOTATION_COLORS } from '../../domain/annotationColors';
import { useLocale } from '../../hooks/useLocale';
import type { PinAdjustment } from '../../hooks/usePinAdjustment';
import { PIN_PANEL_OVERLAP } from './PinPanel';

const ZOOM_LEVELS = { exact: 17, approximate: 15, unknown: 1 };
const PIN_SIZE = 56;
const OUTLINE_WIDTH = 3;

/** The map with a fixed pin whose tip marks the map's centre. */
export function PinMap({ pin }: { pin: PinAdjustment }) {
  const { MapView } = useRuntime().services.maps;
  const { language } = useLocale();
  const { mapRef, center, start, moveCenter, reportMapFailure } = pin;
  return (
    <>
      <MapView
        ref={mapRef}
        initialCenter={center}
        initialZoom={ZOOM_LEVELS[start.precision]}
        language={language}
        attributionInset={PIN_PANEL_OVERLAP}
        onCenterChange={moveCenter}
        onUnavailable={reportMapFailure}
      />
      <View aria-hidden style={styles.overlay}>
        <View style={styles.spot} />
        <View style={styles.pin}>
          <Ionicons name="location-sharp" size={PIN_SIZE} color="#FFFFFF" style={styles.outline} />
          <Ionicons
            name="location-sharp"
            size={PIN_SIZE - 2 * OUTLINE_WIDTH}
            color={ANNOTATION_COLORS.red}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  spot: { width: 12, height: 5, borderRadius: 6, backgroundColor: 'rgba(20, 17, 15, 0.4)' },
  pin: {
    position: 'absolute',
    bottom: '50%',
    width: PIN_SIZE,
    height: PIN_SIZE,
    // The glyph's tip is 1/16 of its size above its bottom edge.
    marginBottom: -PIN_SIZE / 16,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outline: { position: 'absolute' },
});
