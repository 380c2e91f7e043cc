import type { ReactNode } from "react";
import { OutingTabs, type OutingTabTarget } from "@/navigators/OutingTabs";
import { RootTabs } from "@/navigators/RootTabs";
import { RootStack } from "@/navigators/rootStack";
import { InviteScreen } from "@/screens/invite/InviteScreen";
import { JoinScreen } from "@/screens/join/JoinScreen";
import { KeypadCardScreen } from "@/screens/scoring/KeypadCardScreen";
import { PlayerCardScreen } from "@/screens/scoring/PlayerCardScreen";
import { StrokesPreviewScreen } from "@/screens/scoring/StrokesPreviewScreen";

export type CoreRoutes = {
  Root: undefined;
  Join: { code?: string } | undefined;
  Outing: { outingId: string } & Partial<OutingTabTarget>;
  /** `isNew` follows creation, and leads on to the leaderboard. */
  Invite: { outingId: string; isNew?: boolean };
  KeypadCard: { outingId: string; foursome: number };
  PlayerCard: { outingId: string; entryId: string };
  StrokesPreview: { outingId: string };
};

export function renderCoreRoutes(): ReactNode {
  return (
    <RootStack.Group>
      <RootStack.Screen name="Root" component={RootTabs} />
      <RootStack.Screen name="Join" component={JoinScreen} getId={({ params }) => params?.code} />
      <RootStack.Screen name="Outing" component={OutingTabs} getId={({ params }) => params.outingId} />
      <RootStack.Screen name="Invite" component={InviteScreen} />
      <RootStack.Screen name="KeypadCard" component={KeypadCardScreen} />
      <RootStack.Screen name="PlayerCard" component={PlayerCardScreen} />
      <RootStack.Screen name="StrokesPreview" component={StrokesPreviewScreen} />
    </RootStack.Group>
  );
}
