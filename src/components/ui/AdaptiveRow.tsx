import { Children, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { useHasLargeText } from '../../hooks/useHasLargeText';
import { SPACING } from '../../theme/metrics';

/** Divides its width among its children by `weights`, or stacks them when the text is large. */
export function AdaptiveRow({ weights, children }: PropsWithChildren<{ weights?: number[] }>) {
  if (useHasLargeText()) return <View style={{ gap: SPACING.sm }}>{children}</View>;
  return (
    <View style={{ flexDirection: 'row', gap: SPACING.sm }}>
      {Children.map(children, (child, index) => (
        <View style={{ flex: weights?.[index] ?? 1 }}>{child}</View>
      ))}
    </View>
  );
}
