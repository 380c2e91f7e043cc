import type { AlertTarget } from "@turncard/lib/schema/alerts";
import { type ReactNode, useEffect, useEffectEvent } from "react";
import { useOpenOuting } from "@/hooks/useOpenOuting";
import { usePushRegistration, useTrackPushPermission } from "@/hooks/usePushRegistration";
import { useServices } from "@/hooks/useServices";
import { useRootNavigation } from "@/navigators/rootStack";

/** Registers this phone for alerts and opens the screen of a tapped one. Rendered once, inside the root navigator. */
export function AlertListener(): ReactNode {
  const { pushGateway } = useServices();
  const navigation = useRootNavigation();
  const openOuting = useOpenOuting();
  useTrackPushPermission();
  usePushRegistration();

  const openTarget = useEffectEvent((target: AlertTarget) => {
    switch (target.kind) {
      case "outing":
        return openOuting(target.outingId);
      case "ladder":
        return navigation.navigate("Ladder", { groupId: target.groupId, ladderId: target.ladderId });
      case "thread":
        return target.eventKind === "outing"
          ? openOuting(target.eventId, { screen: "Messages" })
          : navigation.navigate("Trip", { tripId: target.eventId, screen: "Messages" }, { pop: true });
    }
  });
  useEffect(() => pushGateway.onReceive((target) => openTarget(target)), [pushGateway]);

  return null;
}
