import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CountBadge, type CountBadgeProps } from './count-badge';
import { Icon } from './icon';
import { HasBottomTabBarContext } from './screen';
import { Text } from './text';
import { Touchable } from './touchable';
import { useIsTablet } from './use-is-tablet';
import { useTheme } from './use-theme';

export interface TabBadge extends CountBadgeProps {
  /** What a screen reader announces after the tab's label. */
  description: string;
}

interface Tab {
  /** The route's file name. */
  name: string;
  label: string;
  icon: LucideIcon;
  badge?: TabBadge;
}

function TabBar({
  tabs,
  state,
  navigation,
  insets,
}: BottomTabBarProps & { tabs: Tab[] }): ReactNode {
  const { colors } = useTheme();
  const isTablet = useIsTablet();
  return (
    <View
      role="tablist"
      style={[
        isTablet ? [styles.rail, { paddingTop: insets.top + 12 }] : styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      {tabs.map(({ name, label, icon, badge }) => {
        const isSelected = state.routes[state.index]?.name === name;
        const color = isSelected ? 'text' : 'textSecondary';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            aria-label={badge?.count ? `${label}, ${badge.description}` : label}
            onPress={() => navigation.navigate(name)}
            style={[styles.tab, !isTablet && styles.barTab]}
          >
            <View
              style={[
                styles.indicator,
                { backgroundColor: isSelected ? colors.border : colors.surface },
              ]}
            >
              <Icon icon={icon} color={color} />
              {badge && <CountBadge count={badge.count} tone={badge.tone} />}
            </View>
            <Text variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

/** A bottom bar on a phone, and a side rail on a tablet. */
export function TabNavigator({ tabs }: { tabs: Tab[] }): ReactNode {
  const isTablet = useIsTablet();
  return (
    <HasBottomTabBarContext value={!isTablet}>
      <Tabs
        screenOptions={{ headerShown: false, tabBarPosition: isTablet ? 'left' : 'bottom' }}
        tabBar={(props) => <TabBar {...props} tabs={tabs} />}
      >
        {tabs.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </HasBottomTabBarContext>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  rail: { width: 80, gap: 12, borderRightWidth: 1 },
  tab: { alignItems: 'center', gap: 2, paddingTop: 8, paddingBottom: 4 },
  // A tab with a long label takes more than an equal share of the bar.
  barTab: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 4 },
  indicator: { paddingHorizontal: 16, paddingVertical: 3, borderRadius: 14 },
});
