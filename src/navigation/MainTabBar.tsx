import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { AppText } from '../components/ui/AppText';
import { Icon } from '../components/ui/Icon';
import { Touchable } from '../components/ui/Touchable';
import { FLOATING_SHADOW, RADIUS, SPACING, TRANSITION_DURATION_MS } from '../theme/metrics';
import { createThemedStyles, getSurfaceStyle } from '../theme/themedStyles';
import { isTabName, TAB_NAMES, type TabName } from './routes';
import { TAB_BAR_HEIGHT, useTabBarOffset } from './tabBarMetrics';

const TABS = {
  History: { icon: 'time', labelKey: 'tabs.history' },
  Favorites: { icon: 'star', labelKey: 'tabs.favorites' },
  Settings: { icon: 'settings', labelKey: 'tabs.settings' },
} as const;

/** VoiceOver has no trait for a tab. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function MainTabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const bottom = useTabBarOffset();
  const currentName = state.routes[state.index]?.name;
  if (!isTabName(currentName)) return null;

  function selectTab(name: TabName) {
    // A list scrolls to its top when its own tab is pressed.
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View role="tablist" style={[styles.bar, { bottom }]}>
      {TAB_NAMES.map((name) => {
        const { icon, labelKey } = TABS[name];
        const isSelected = name === currentName;
        const color = isSelected ? 'accent' : 'textSecondary';
        return (
          <Touchable
            key={name}
            role={TAB_ROLE}
            aria-label={t(labelKey)}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={t(labelKey)}
            isRepeatable
            onPress={() => selectTab(name)}
            style={styles.tab}
          >
            {isSelected && (
              <Animated.View
                entering={ZoomIn.duration(TRANSITION_DURATION_MS)}
                style={styles.indicator}
              />
            )}
            <Icon name={isSelected ? icon : `${icon}-outline`} size={26} color={color} />
            <AppText
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              allowFontScaling={false}
            >
              {t(labelKey)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  bar: {
    ...getSurfaceStyle(palette, RADIUS.sheet),
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
    boxShadow: FLOATING_SHADOW,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, paddingTop: SPACING.sm },
  indicator: {
    position: 'absolute',
    top: 6,
    width: 16,
    height: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.accent,
  },
}));
