import { joinLadderCallable, relaunchLadderCallable } from "@turncard/lib/callables/ladders";
import type { Challenge } from "@turncard/lib/schema/ladder";
import { type ReactNode, useState } from "react";
import { useAction } from "@/hooks/useAction";
import type { LadderState } from "@/hooks/useLadderState";
import { useSession } from "@/hooks/useSession";
import { Button } from "@/ui/Button";
import { ScreenBody } from "@/ui/ScreenBody";
import { SegmentedControl } from "@/ui/SegmentedControl";
import { showToast } from "@/ui/Toast";
import { CalloutCard } from "./CalloutCard";
import { ChampionCard } from "./ChampionCard";
import { LadderCaptainActions } from "./LadderCaptainActions";
import { MatchList } from "./MatchList";
import { MatchResultSheet } from "./MatchResultSheet";
import { RungList } from "./RungList";

const VIEW_OPTIONS = [
  { value: "rungs", label: "Rungs" },
  { value: "matches", label: "Matches" },
] as const;

interface LadderBodyProps {
  state: LadderState;
}

export function LadderBody({ state }: LadderBodyProps): ReactNode {
  const { key, ladder, ownRung, ownChallenge, isCaptain } = state;
  const { callFunction } = useSession();
  const [view, setView] = useState<"rungs" | "matches">("rungs");
  const [editedChallenge, setEditedChallenge] = useState<Challenge | null>(null);
  const joinLadder = useAction(() => callFunction(joinLadderCallable, key), showToast);
  const relaunchLadder = useAction(() => callFunction(relaunchLadderCallable, key), showToast);
  const champion = ladder.status === "crowned" ? ladder.champions[0] : undefined;

  function renderFooter(): ReactNode {
    if (champion) {
      return (
        isCaptain && (
          <Button icon="restart" label="Relaunch" isPending={relaunchLadder.isPending} onPress={relaunchLadder.run} />
        )
      );
    }
    if (!ownRung)
      return <Button label="Join on the bottom rung" isPending={joinLadder.isPending} onPress={joinLadder.run} />;
    return ownChallenge && <Button label="Report result" onPress={() => setEditedChallenge(ownChallenge)} />;
  }

  return (
    <ScreenBody footer={renderFooter()}>
      {champion && <ChampionCard state={state} champion={champion} />}
      {ownChallenge && <CalloutCard state={state} challenge={ownChallenge} />}
      <SegmentedControl options={VIEW_OPTIONS} value={view} onChange={setView} />
      {view === "rungs" ? <RungList state={state} /> : <MatchList state={state} onEditResult={setEditedChallenge} />}
      {isCaptain && !champion && <LadderCaptainActions state={state} />}
      {editedChallenge && (
        <MatchResultSheet state={state} challenge={editedChallenge} onClose={() => setEditedChallenge(null)} />
      )}
    </ScreenBody>
  );
}
