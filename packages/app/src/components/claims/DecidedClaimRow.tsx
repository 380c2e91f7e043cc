import { linkGuestCallable, undoClaimCallable } from "@turncard/lib/callables/claims";
import { type Claim, claimKeySchema } from "@turncard/lib/schema/claim";
import { formatCalendarDate, toCalendarDate } from "@turncard/lib/text/dates";
import { formatCount, joinDetails } from "@turncard/lib/text/phrases";
import type { ReactNode } from "react";
import { useAction } from "@/hooks/useAction";
import { useSession } from "@/hooks/useSession";
import { Button } from "@/ui/Button";
import { confirmAction } from "@/ui/Dialog";
import { ListRow } from "@/ui/ListRow";
import { showToast } from "@/ui/Toast";

interface DecidedClaimRowProps {
  claim: Claim;
}

/** A linked, declined or undone claim, with the button that reverses that decision. */
export function DecidedClaimRow({ claim }: DecidedClaimRowProps): ReactNode {
  const { userName, guestName } = claim;
  const { callFunction } = useSession();
  const roundsLabel = formatCount(claim.entryIds.length, "round");

  const undoClaim = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: "Undo this claim?",
      message: `The guest ${guestName} gets ${roundsLabel} back. Anything ${userName} has played since stays theirs.`,
      confirmLabel: "Undo claim",
      isDestructive: true,
    });
    if (isConfirmed) await callFunction(undoClaimCallable, claimKeySchema.parse(claim));
  }, showToast);

  const linkGuest = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: `Link ${userName}?`,
      message: `${claim.maskedEmail} gets the rounds, handicap and balances of the guest ${guestName}.`,
      confirmLabel: "Link them",
    });
    if (isConfirmed) await callFunction(linkGuestCallable, claimKeySchema.parse(claim));
  }, showToast);

  const { label, action } =
    claim.status === "linked" ? { label: "Undo", action: undoClaim } : { label: "Link", action: linkGuest };
  return (
    <ListRow
      title={userName}
      subtitle={joinDetails(
        `Guest ${guestName}`,
        roundsLabel,
        formatCalendarDate(toCalendarDate(new Date(claim.updatedAt))),
      )}
      trailing={
        <Button
          variant="secondary"
          isCompact
          label={label}
          accessibilityLabel={`${label} ${userName}`}
          isPending={action.isPending}
          onPress={action.run}
        />
      }
    />
  );
}
