import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { isTripFinished } from "@turncard/lib/competitions/tripDays";
import type { EventScope } from "@turncard/lib/schema/eventScope";
import type { ReactNode } from "react";
import { MessageThread } from "@/components/messages/MessageThread";
import { SettlementView } from "@/components/settlement/SettlementView";
import { TripBoard } from "@/components/trips/TripBoard";
import { TripDays } from "@/components/trips/TripDays";
import { TripTabScreen } from "@/components/trips/TripTabScreen";
import { useUnreadBadge } from "@/hooks/useUnreadBadge";
import type { RootScreenProps } from "./rootStack";
import { createTabOptions, TAB_NAVIGATOR_PROPS } from "./TabBar";

export type TripTabName = "Days" | "Leaderboard" | "Messages" | "SettleUp";

const Tabs = createBottomTabNavigator<Record<TripTabName, undefined>>();

export function TripTabs({ route }: RootScreenProps<"Trip">): ReactNode {
  const { tripId } = route.params;
  const scope: EventScope = { kind: "trip", id: tripId };
  const unreadBadge = useUnreadBadge(scope);
  return (
    <Tabs.Navigator {...TAB_NAVIGATOR_PROPS}>
      <Tabs.Screen name="Days" options={createTabOptions("Days", "calendar-blank-outline")}>
        {() => (
          <TripTabScreen tripId={tripId} hasNotice>
            {(state) => <TripDays state={state} />}
          </TripTabScreen>
        )}
      </Tabs.Screen>
      <Tabs.Screen name="Leaderboard" options={createTabOptions("Leaderboard", "format-list-numbered")}>
        {() => (
          <TripTabScreen tripId={tripId} hasNotice>
            {({ trip }) => <TripBoard trip={trip} />}
          </TripTabScreen>
        )}
      </Tabs.Screen>
      <Tabs.Screen name="Messages" options={createTabOptions("Messages", "message-outline", unreadBadge)}>
        {() => (
          <TripTabScreen tripId={tripId}>
            {({ isCaptain }) => <MessageThread scope={scope} isCaptain={isCaptain} />}
          </TripTabScreen>
        )}
      </Tabs.Screen>
      <Tabs.Screen name="SettleUp" options={createTabOptions("Settle Up", "cash-multiple")}>
        {() => (
          <TripTabScreen tripId={tripId}>
            {({ trip, isCaptain }) => (
              <SettlementView
                scope={scope}
                eventName={trip.name}
                hasDaysLeft={!isTripFinished(trip.days)}
                isCaptain={isCaptain}
              />
            )}
          </TripTabScreen>
        )}
      </Tabs.Screen>
    </Tabs.Navigator>
  );
}
