import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { useUnreadBadge } from "@/hooks/useUnreadBadge";
import { GamesScreen } from "@/screens/games/GamesScreen";
import { LeaderboardScreen } from "@/screens/leaderboard/LeaderboardScreen";
import { ManageScreen } from "@/screens/manage/ManageScreen";
import { MessagesScreen } from "@/screens/messages/MessagesScreen";
import { ManualCardScreen, type ScoringTarget } from "@/screens/scoring/ManualCardScreen";
import type { RootScreenProps } from "./rootStack";
import { createTabOptions, TAB_NAVIGATOR_PROPS } from "./TabBar";

type OutingTabRoutes = {
  Leaderboard: undefined;
  Score: ScoringTarget | undefined;
  Games: undefined;
  Messages: undefined;
  Manage: undefined;
};

export interface OutingTabTarget {
  screen: keyof OutingTabRoutes;
  /** For the Score tab. */
  params?: ScoringTarget;
}

const Tabs = createBottomTabNavigator<OutingTabRoutes>();

export function OutingTabs({ route }: RootScreenProps<"Outing">): ReactNode {
  const { outingId } = route.params;
  const unreadBadge = useUnreadBadge({ kind: "outing", id: outingId });
  return (
    <Tabs.Navigator {...TAB_NAVIGATOR_PROPS}>
      <Tabs.Screen name="Leaderboard" options={createTabOptions("Leaderboard", "format-list-numbered")}>
        {() => <LeaderboardScreen outingId={outingId} />}
      </Tabs.Screen>
      <Tabs.Screen name="Score" options={createTabOptions("Score", "pencil-outline")}>
        {({ route: { params = {} }, navigation }) => (
          <ManualCardScreen outingId={outingId} target={params} onChangeTarget={navigation.replaceParams} />
        )}
      </Tabs.Screen>
      <Tabs.Screen name="Games" options={createTabOptions("Games", "poker-chip")}>
        {() => <GamesScreen outingId={outingId} />}
      </Tabs.Screen>
      <Tabs.Screen name="Messages" options={createTabOptions("Messages", "message-outline", unreadBadge)}>
        {() => <MessagesScreen outingId={outingId} />}
      </Tabs.Screen>
      <Tabs.Screen name="Manage" options={createTabOptions("Manage", "tune-variant")}>
        {() => <ManageScreen outingId={outingId} />}
      </Tabs.Screen>
    </Tabs.Navigator>
  );
}
