import { issueChallengeCallable } from "@turncard/lib/callables/ladders";
import { getRungIndex, type Pairing } from "@turncard/lib/competitions/ladderRules";
import { randomUUID } from "expo-crypto";
import { confirmAction } from "@/ui/Dialog";
import { playSuccessHaptic } from "@/ui/haptics";
import { showToast } from "@/ui/Toast";
import { type Action, useAction } from "./useAction";
import type { LadderState } from "./useLadderState";
import { useSession } from "./useSession";

/** Asks first, because only a captain can call a challenge off. */
export function useIssueChallenge({ key, ladder, getMemberName }: LadderState): Action<[pairing: Pairing]> {
  const { callFunction } = useSession();
  return useAction(async (pairing: Pairing) => {
    const rungNumber = getRungIndex(ladder.rungs, pairing.defenderId) + 1;
    const isConfirmed = await confirmAction({
      title: `Call out ${getMemberName(pairing.defenderId)}?`,
      message: `It's one match for rung ${rungNumber}. Play it when it suits, then report the result here.`,
      confirmLabel: "Send challenge",
    });
    if (!isConfirmed) return;
    await callFunction(issueChallengeCallable, { ...key, ...pairing, challengeId: randomUUID() });
    playSuccessHaptic();
  }, showToast);
}
