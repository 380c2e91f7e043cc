import { createTripCallable } from "@turncard/lib/callables/trips";
import { randomUUID } from "expo-crypto";
import { type ReactNode, useState } from "react";
import { ActionTile } from "@/components/home/ActionTile";
import { useAction } from "@/hooks/useAction";
import { useSession } from "@/hooks/useSession";
import { useRootNavigation } from "@/navigators/rootStack";
import { showToast } from "@/ui/Toast";

interface NewTripTileProps {
  /** Defaults to the first group that the user captains, or a new one. */
  groupId?: string | null;
}

export function NewTripTile({ groupId = null }: NewTripTileProps): ReactNode {
  const navigation = useRootNavigation();
  const { callFunction } = useSession();
  // The id changes only after a success, so that tapping again after a timeout creates one trip.
  const [tripId, setTripId] = useState(randomUUID);
  const createTrip = useAction(async () => {
    await callFunction(createTripCallable, { tripId, groupId });
    setTripId(randomUUID());
    navigation.navigate("Trip", { tripId });
  }, showToast);

  return (
    <ActionTile
      icon="bag-suitcase-outline"
      label="New trip"
      isPending={createTrip.isPending}
      onPress={createTrip.run}
    />
  );
}
