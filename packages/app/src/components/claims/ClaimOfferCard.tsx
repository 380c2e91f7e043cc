import { type ClaimOffer, claimGuestCallable, dismissClaimOfferCallable } from "@turncard/lib/callables/claims";
import { formatMonth } from "@turncard/lib/claims/claimText";
import { formatCalendarDate } from "@turncard/lib/text/dates";
import { formatCount } from "@turncard/lib/text/phrases";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { useAction } from "@/hooks/useAction";
import { useSession } from "@/hooks/useSession";
import { useRootNavigation } from "@/navigators/rootStack";
import { Banner } from "@/ui/Banner";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { confirmAction } from "@/ui/Dialog";
import { ErrorBanner } from "@/ui/ErrorBanner";
import { playSuccessHaptic } from "@/ui/haptics";
import { Row } from "@/ui/Row";
import { SimMark } from "@/ui/SimMark";
import { Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { showToast } from "@/ui/Toast";

interface ClaimOfferCardProps {
  offer: ClaimOffer;
}

export function ClaimOfferCard({ offer }: ClaimOfferCardProps): ReactNode {
  const { groupId, guestId, state, details } = offer;
  const navigation = useRootNavigation();
  const { callFunction } = useSession();
  const roundsLabel = formatCount(offer.roundCount, "round");
  const isHero = state === "immediate";
  const [textColor, mutedColor] = isHero ? (["onHeader", "onHeaderMuted"] as const) : (["text", "muted"] as const);

  const claimRounds = useAction(async () => {
    const { status } = await callFunction(claimGuestCallable, { groupId, guestId });
    playSuccessHaptic();
    if (status !== "linked") return;
    showToast(`${roundsLabel} claimed`);
    navigation.navigate("Group", { groupId });
  });

  const dismissOffer = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: "Not your rounds?",
      message: "We won't offer them again. The group's captain can still link them to you.",
      confirmLabel: "Hide them",
    });
    if (!isConfirmed) return;
    await callFunction(dismissClaimOfferCallable, { groupId, guestId });
  });

  return (
    <Card background={isHero ? "header" : "surface"} gap={1.5}>
      <Stack gap={0.25}>
        <Text variant="heading" color={textColor}>
          {details ? details.groupName : `${roundsLabel} under your name`}
        </Text>
        <Text variant="detail" color={mutedColor}>
          {details ? `${roundsLabel} as ${details.guestName}` : `Last played in ${formatMonth(offer.latestMonth)}`}
        </Text>
      </Stack>
      {details?.latestOutings.map((outing) => (
        <Row key={outing.id}>
          <Text variant="detailStrong" color={textColor} numberOfLines={1} style={styles.outingName}>
            {outing.name}
          </Text>
          {outing.isSim && <SimMark />}
          <Text variant="detail" color={mutedColor} align="right" style={styles.outingDate}>
            {formatCalendarDate(outing.date)}
          </Text>
        </Row>
      ))}
      {state === "needsApproval" && (
        <Text variant="caption" color="muted">
          A captain checks that it's you first. They'll see your name and part of your email.
        </Text>
      )}
      {state === "pending" && <Banner icon="clock-outline" message="Waiting for a captain to approve" />}
      {state === "refused" && (
        <Banner tone="neutral" icon="account-cancel-outline" message="A captain said these aren't yours" />
      )}
      <ErrorBanner message={claimRounds.errorMessage ?? dismissOffer.errorMessage} />
      <Stack gap={0.5}>
        {(state === "immediate" || state === "needsApproval") && (
          <Button
            variant={isHero ? "accent" : "secondary"}
            label={isHero ? `Claim ${roundsLabel}` : "Ask the captain"}
            isPending={claimRounds.isPending}
            onPress={claimRounds.run}
          />
        )}
        <Button
          variant={isHero ? "plainOnHeader" : "plain"}
          isCompact
          label="That's not me"
          isPending={dismissOffer.isPending}
          onPress={dismissOffer.run}
        />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ outingName: { flexShrink: 1 }, outingDate: { flexGrow: 1, flexShrink: 0 } });
