import { crownChampionCallable } from "@turncard/lib/callables/ladders";
import { listAvailablePairings } from "@turncard/lib/competitions/ladderRules";
import { type ReactNode, useState } from "react";
import { ListSection } from "@/components/common/ListSection";
import { useAction } from "@/hooks/useAction";
import { useIssueChallenge } from "@/hooks/useIssueChallenge";
import type { LadderState } from "@/hooks/useLadderState";
import { useSession } from "@/hooks/useSession";
import { confirmAction } from "@/ui/Dialog";
import { playSuccessHaptic } from "@/ui/haptics";
import { ListRow } from "@/ui/ListRow";
import { Spinner } from "@/ui/Spinner";
import { showToast } from "@/ui/Toast";
import { GuestChallengeSheet } from "./GuestChallengeSheet";

interface LadderCaptainActionsProps {
  state: LadderState;
}

export function LadderCaptainActions({ state }: LadderCaptainActionsProps): ReactNode {
  const { key, ladder, openChallenges, getMemberName } = state;
  const { callFunction } = useSession();
  const [isGuestSheetOpen, setIsGuestSheetOpen] = useState(false);
  const issueChallenge = useIssueChallenge(state);
  const guestPairings = listAvailablePairings(ladder, openChallenges).filter(({ challengerId }) =>
    ladder.rungs.some((rung) => rung.memberId === challengerId && rung.userId === null),
  );

  const crownChampion = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: `Crown ${ladder.rungs[0]?.name}?`,
      message: "This ends the ladder and calls off any match still to be played. You can relaunch it afterwards.",
      confirmLabel: "Crown champion",
    });
    if (!isConfirmed) return;
    await callFunction(crownChampionCallable, key);
    playSuccessHaptic();
  }, showToast);

  return (
    <>
      <ListSection title="Captain">
        {guestPairings.length > 0 && (
          <ListRow
            icon="sword-cross"
            title="Set up a guest's match"
            subtitle="For a player who doesn't have the app"
            trailing={issueChallenge.isPending && <Spinner />}
            onPress={() => setIsGuestSheetOpen(true)}
          />
        )}
        <ListRow
          icon="crown-outline"
          title="Crown champion"
          subtitle="The top rung takes the title"
          trailing={crownChampion.isPending && <Spinner />}
          onPress={crownChampion.run}
        />
      </ListSection>
      {isGuestSheetOpen && (
        <GuestChallengeSheet
          pairings={guestPairings}
          getMemberName={getMemberName}
          onSelect={issueChallenge.run}
          onClose={() => setIsGuestSheetOpen(false)}
        />
      )}
    </>
  );
}
