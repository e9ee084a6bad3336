import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Platform, Pressable, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { useActiveDiary } from '@/context/storesContext';

interface TabDefinition {
  routeName: string;
  label: string;
  icon: IconName;
  selectedIcon: IconName;
  isAdultOnly?: boolean;
}

/** iOS has no accessibility trait for a tab, and would announce no role. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const TABS: TabDefinition[] = [
  { routeName: 'index', label: 'Home', icon: 'home-outline', selectedIcon: 'home' },
  { routeName: 'history', label: 'History', icon: 'time-outline', selectedIcon: 'time' },
  {
    routeName: 'trends',
    label: 'Trends',
    icon: 'stats-chart-outline',
    selectedIcon: 'stats-chart',
  },
  {
    routeName: 'goals',
    label: 'Goals',
    icon: 'flag-outline',
    selectedIcon: 'flag',
    isAdultOnly: true,
  },
  { routeName: 'more', label: 'More', icon: 'grid-outline', selectedIcon: 'grid' },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { kind } = useActiveDiary().profile;
  const selectedRouteName = state.routes[state.index]?.name;
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-surface"
      style={{ paddingBottom: insets.bottom }}
    >
      {TABS.filter((tab) => kind === 'adult' || !tab.isAdultOnly).map(
        ({ routeName, label, icon, selectedIcon }) => {
          const isSelected = routeName === selectedRouteName;
          const color = isSelected ? 'accentText' : 'muted';
          return (
            <Pressable
              key={routeName}
              role={TAB_ROLE}
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              onPress={() => navigation.navigate(routeName)}
              className="min-h-[52px] flex-1 items-center justify-center pt-1 active:opacity-60"
            >
              <Icon name={isSelected ? selectedIcon : icon} size={23} color={color} />
              <AppText variant="axis" color={color} maxFontSizeMultiplier={1.3}>
                {label}
              </AppText>
            </Pressable>
          );
        },
      )}
    </View>
  );
}
