import type { CardKey } from "@turncard/lib/callables/cards";
import type { ReactNode } from "react";
import { RootStack } from "@/navigators/rootStack";
import { CardPhotoScreen } from "@/screens/cards/CardPhotoScreen";
import { ReviewScreen } from "@/screens/cards/ReviewScreen";
import { ScanCardScreen } from "@/screens/cards/ScanCardScreen";
import { TypeFromPhotoScreen } from "@/screens/cards/TypeFromPhotoScreen";

export type CardRoutes = {
  ScanCard: { outingId: string; foursome?: number };
  Review: CardKey;
  TypeFromPhoto: CardKey;
  CardPhoto: CardKey;
};

/** Gives each card its own screen instance. */
function getCardId({ params }: { params: CardKey }): string {
  return params.cardId;
}

export function renderCardRoutes(): ReactNode {
  return (
    // On iOS a swipe anywhere can go back, which would take over panning a zoomed photo.
    <RootStack.Group screenOptions={{ fullScreenGestureEnabled: false }}>
      <RootStack.Screen name="ScanCard" component={ScanCardScreen} />
      <RootStack.Screen name="Review" component={ReviewScreen} getId={getCardId} />
      <RootStack.Screen name="TypeFromPhoto" component={TypeFromPhotoScreen} getId={getCardId} />
      <RootStack.Screen name="CardPhoto" component={CardPhotoScreen} getId={getCardId} />
    </RootStack.Group>
  );
}
