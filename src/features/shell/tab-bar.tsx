import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Heart from 'lucide-react-native/icons/heart';
import Orbit from 'lucide-react-native/icons/orbit';
import Settings from 'lucide-react-native/icons/settings';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { ActiveWorkoutBar } from '@/components/workout/active-workout-bar';
import { MAX_CONTENT_WIDTH, RADII, SPACING } from '@/theme/metrics';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

import { StorageFailureBanner } from './storage-failure-banner';

/** By route name, in display order. */
export const TABS: Record<string, { label: string; icon: LucideIcon }> = {
  index: { label: 'Patterns', icon: Orbit },
  generator: { label: 'Generator', icon: Sparkles },
  favorites: { label: 'Favourites', icon: Heart },
  workouts: { label: 'Workouts', icon: Timer },
  settings: { label: 'Settings', icon: Settings },
};

/** Each platform has a native trait for only one of these roles. */
const TAB_BAR_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();

  function selectTab(route: { key: string; name: string }): void {
    // `useScrollToTop` listens to this event.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View>
      <StorageFailureBanner />
      <ActiveWorkoutBar />
      <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
        <View accessibilityRole={TAB_BAR_ROLE} collapsable={false} style={styles.tabs}>
          {state.routes.map((route, index) => {
            const { label, icon } = TABS[route.name];
            const isSelected = index === state.index;
            const color = isSelected ? 'accentText' : 'textSecondary';
            return (
              <Touchable
                key={route.key}
                role="tab"
                label={label}
                aria-selected={isSelected}
                onPress={() => selectTab(route)}
                style={styles.tab}
              >
                <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
                  <Icon icon={icon} color={color} />
                </View>
                <Text
                  variant="micro"
                  color={color}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  maxFontSizeMultiplier={1.3}
                >
                  {label}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tabs: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, flexDirection: 'row' },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: SPACING.xs + 2,
    paddingBottom: SPACING.xs,
  },
  indicator: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  selectedIndicator: { borderRadius: RADII.pill, backgroundColor: colors.accentSurface },
}));
