import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import type { StepAction } from '../../domain/annotations/stepActions';
import type { Rect } from '../../domain/geometry';

export type CanvasAction = StepAction | 'editText' | 'delete';

interface AccessibleRegionProps<Action extends CanvasAction> {
  label: string;
  /** In canvas points. */
  rect: Rect;
  isSelected?: boolean;
  actions?: readonly Action[];
  onAction?(action: Action): void;
  onActivate?(): void;
}

/** An invisible element that represents a drawn part of a canvas to screen readers. */
export function AccessibleRegion<Action extends CanvasAction>({
  label,
  rect: { x, y, width, height },
  isSelected,
  actions = [],
  onAction,
  onActivate,
}: AccessibleRegionProps<Action>) {
  const { t } = useTranslation();
  const namedActions = actions.map((name) => ({ name, label: t(`canvas.actions.${name}`) }));
  // VoiceOver would list `activate` under its untranslated name; it uses `onAccessibilityTap`.
  const standardActions = onActivate && Platform.OS === 'android' ? [{ name: 'activate' }] : [];

  return (
    <View
      accessible
      accessibilityRole={onActivate ? 'imagebutton' : 'image'}
      aria-label={label}
      aria-selected={isSelected}
      accessibilityActions={[...standardActions, ...namedActions]}
      onAccessibilityTap={onActivate}
      onAccessibilityAction={({ nativeEvent: { actionName } }) => {
        const action = actions.find((name) => name === actionName);
        if (action) onAction?.(action);
        else if (actionName === 'activate') onActivate?.();
      }}
      style={[styles.region, { left: x, top: y, width, height }]}
    />
  );
}

const styles = StyleSheet.create({
  region: { position: 'absolute' },
});
