import { listClaimOffersCallable } from "@turncard/lib/callables/claims";
import type { ReactNode } from "react";
import { ClaimOfferCard } from "@/components/claims/ClaimOfferCard";
import { LiveScreen } from "@/components/common/LiveScreen";
import { useClaimResult } from "@/hooks/useClaimResult";
import type { RootScreenProps } from "@/navigators/rootStack";
import { EmptyState } from "@/ui/EmptyState";
import { ScreenBody } from "@/ui/ScreenBody";
import { Text } from "@/ui/Text";

export function ClaimRoundsScreen({ navigation }: RootScreenProps<"ClaimRounds">): ReactNode {
  const claimOffers = useClaimResult(listClaimOffersCallable, null);

  return (
    <LiveScreen title="Claim rounds" data={claimOffers}>
      {(offers) => (
        <ScreenBody>
          {offers.length === 0 ? (
            <EmptyState
              icon="account-check-outline"
              title="No rounds to claim"
              message="Played under a nickname? Join one of that group's outings, and its captain can link those rounds to you."
              action={{ label: "Join with code", onPress: () => navigation.replace("Join") }}
            />
          ) : (
            <Text variant="detail" color="muted">
              Played as a guest? Claim those rounds, and your handicap, ladder rung and balances come with them.
            </Text>
          )}
          {offers.map((offer) => (
            <ClaimOfferCard key={offer.guestId} offer={offer} />
          ))}
        </ScreenBody>
      )}
    </LiveScreen>
  );
}
