import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { PhotoLayer } from '../../domain/card';
import { useLayerThumbnail } from '../../hooks/useLayerThumbnail';
import { createThemedStyles } from '../../theme/themedStyles';
import { Icon } from '../ui/Icon';
import { Skeleton } from '../ui/Skeleton';

export function LayerThumbnail({
  layer,
  style,
}: {
  layer: PhotoLayer;
  style: StyleProp<ViewStyle>;
}) {
  const styles = useStyles();
  const { status, data: uri } = useLayerThumbnail(layer);
  return (
    <View style={[styles.frame, style]}>
      {status === 'pending' && <Skeleton style={StyleSheet.absoluteFill} />}
      {status === 'error' && <Icon name="alert-circle-outline" size={28} color="danger" />}
      {status === 'success' && <Image source={{ uri }} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: palette.surfaceMuted,
  },
}));
