import type { GuideTopic } from "@turncard/lib/guide/guidePages";
import type { ReactNode } from "react";
import { RootStack } from "@/navigators/rootStack";
import { AddJunkScreen } from "@/screens/games/AddJunkScreen";
import { GuidePageScreen } from "@/screens/guide/GuidePageScreen";
import { SettleUpScreen } from "@/screens/settlement/SettleUpScreen";

export type GameRoutes = {
  SettleUp: { outingId: string };
  GuidePage: { topic: GuideTopic };
  AddJunk: { outingId: string; foursome: number; holes: number[] };
};

export function renderGameRoutes(): ReactNode {
  return (
    <RootStack.Group>
      <RootStack.Screen name="SettleUp" component={SettleUpScreen} />
      <RootStack.Screen name="GuidePage" component={GuidePageScreen} />
      <RootStack.Screen name="AddJunk" component={AddJunkScreen} />
    </RootStack.Group>
  );
}
