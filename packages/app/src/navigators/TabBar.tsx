import type { BottomTabBarProps, BottomTabNavigationOptions } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon, type IconName } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";

/** Props shared by every tab navigator. Back leaves the navigator from any tab. */
export const TAB_NAVIGATOR_PROPS = {
  backBehavior: "none",
  screenOptions: { headerShown: false },
  tabBar: (props: BottomTabBarProps) => <TabBar {...props} />,
} as const;

export function createTabOptions(title: string, icon: IconName, badge?: string): BottomTabNavigationOptions {
  return {
    title,
    tabBarBadge: badge,
    tabBarIcon: ({ focused }) => <Icon name={icon} size={26} color={focused ? "brand" : "muted"} />,
  };
}

/** Sizes each tab by its label, so that five labels fit at 320 points. */
function TabBar({ state, descriptors, navigation }: BottomTabBarProps): ReactNode {
  return (
    <View role="tablist" style={styles.bar}>
      {state.routes.map((route, index) => {
        const { title, tabBarIcon, tabBarBadge } = descriptors[route.key]?.options ?? {};
        const isFocused = index === state.index;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isFocused}
            aria-label={tabBarBadge ? `${title}, ${tabBarBadge} new` : title}
            onPress={() => navigation.navigate(route.name, route.params)}
            style={styles.tab}
          >
            <View>
              {tabBarIcon?.({ focused: isFocused, color: "", size: 0 })}
              {tabBarBadge ? (
                <View style={styles.badge}>
                  <Text variant="tabLabel" color="onAccent" numberOfLines={1} allowFontScaling={false}>
                    {tabBarBadge}
                  </Text>
                </View>
              ) : null}
            </View>
            <Text
              variant="tabLabel"
              color={isFocused ? "brand" : "muted"}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  bar: {
    flexDirection: "row",
    paddingHorizontal: theme.getSpacing(0.5),
    paddingBottom: runtime.insets.bottom,
    borderTopWidth: 1,
    borderTopColor: theme.colors.divider,
    backgroundColor: theme.colors.surface,
  },
  tab: {
    flexGrow: 1,
    minWidth: theme.getSpacing(7),
    alignItems: "center",
    gap: 2,
    paddingVertical: theme.getSpacing(1),
  },
  badge: {
    position: "absolute",
    top: -4,
    left: theme.getSpacing(2),
    width: theme.getSpacing(2.5),
    alignItems: "center",
    paddingVertical: 2,
    borderRadius: theme.radius.full,
    backgroundColor: theme.colors.accent,
  },
}));
