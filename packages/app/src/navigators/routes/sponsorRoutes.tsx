import type { ReactNode } from "react";
import { RootStack } from "@/navigators/rootStack";
import { SponsorsScreen } from "@/screens/sponsors/SponsorsScreen";

export type SponsorRoutes = {
  Sponsors: { outingId: string };
};

export function renderSponsorRoutes(): ReactNode {
  return <RootStack.Screen name="Sponsors" component={SponsorsScreen} />;
}
