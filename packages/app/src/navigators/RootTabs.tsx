import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { AlertListener } from "@/components/alerts/AlertListener";
import { WatchBridge } from "@/components/watch/WatchBridge";
import { useResumeCardCapture } from "@/hooks/useCardCapture";
import { useOpenPendingJoinCode } from "@/hooks/useJoinLinks";
import { GroupsScreen } from "@/screens/groups/GroupsScreen";
import { GuideScreen } from "@/screens/guide/GuideScreen";
import { MyHandicapScreen } from "@/screens/handicap/MyHandicapScreen";
import { HomeScreen } from "@/screens/home/HomeScreen";
import { createTabOptions, TAB_NAVIGATOR_PROPS } from "./TabBar";

const Tabs = createBottomTabNavigator<Record<"Home" | "Groups" | "MyHandicap" | "Guide", undefined>>();

/** The stack's first screen. It stays mounted for the whole session, so it also hosts the app-wide listeners. */
export function RootTabs(): ReactNode {
  useOpenPendingJoinCode();
  useResumeCardCapture();
  return (
    <>
      <AlertListener />
      <WatchBridge />
      <Tabs.Navigator {...TAB_NAVIGATOR_PROPS} backBehavior="firstRoute">
        <Tabs.Screen name="Home" component={HomeScreen} options={createTabOptions("Home", "golf")} />
        <Tabs.Screen
          name="Groups"
          component={GroupsScreen}
          options={createTabOptions("Groups", "account-group-outline")}
        />
        <Tabs.Screen
          name="MyHandicap"
          component={MyHandicapScreen}
          options={createTabOptions("My Handicap", "chart-line")}
        />
        <Tabs.Screen name="Guide" component={GuideScreen} options={createTabOptions("Guide", "book-open-outline")} />
      </Tabs.Navigator>
    </>
  );
}
