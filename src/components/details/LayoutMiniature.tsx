import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';

import type { CardLayout, PhotoLayer } from '../../domain/card';
import { LIGHT_PALETTE } from '../../theme/palette';
import { LayerThumbnail } from '../photo/LayerThumbnail';

/** A sketch of the export around the real photo. Like the export, it is light in both themes. */
export function LayoutMiniature({ layout, layer }: { layout: CardLayout; layer: PhotoLayer }) {
  if (layout === 'photoOnly') return <LayerThumbnail layer={layer} style={styles.barePhoto} />;
  return (
    <View style={styles.card}>
      <View style={[styles.line, styles.titleLine]} />
      <View style={[styles.line, styles.dateLine]} />
      <LayerThumbnail layer={layer} style={styles.framedPhoto} />
      <View style={styles.placeRow}>
        <View style={styles.map}>
          <Ionicons name="location" size={14} color={LIGHT_PALETTE.danger} aria-hidden />
        </View>
        <Ionicons name="qr-code" size={22} color={LIGHT_PALETTE.textPrimary} aria-hidden />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  barePhoto: { width: 104, height: 104, borderRadius: 8 },
  card: {
    width: 92,
    paddingTop: 8,
    gap: 4,
    overflow: 'hidden',
    borderRadius: 8,
    borderWidth: 1,
    borderColor: LIGHT_PALETTE.border,
    backgroundColor: LIGHT_PALETTE.surfaceSheet,
  },
  line: { height: 5, marginLeft: 7, borderRadius: 3 },
  titleLine: { width: 58, backgroundColor: LIGHT_PALETTE.textPrimary },
  dateLine: { width: 30, backgroundColor: LIGHT_PALETTE.brand },
  framedPhoto: { height: 68, marginTop: 2 },
  placeRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 5,
    paddingBottom: 5,
  },
  map: {
    flex: 1,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 3,
    backgroundColor: LIGHT_PALETTE.surfaceMuted,
  },
});
