import { computeCardProgress } from "@turncard/lib/outings/cardProgress";
import { areTeamsRequired } from "@turncard/lib/roster/rosterTeams";
import type { ReactNode } from "react";
import { UnconfirmedScans } from "@/components/cards/UnconfirmedScans";
import { GameStatusCard } from "@/components/games/GameStatusCard";
import { ActionTile } from "@/components/home/ActionTile";
import { TeamProposal } from "@/components/roster/TeamProposal";
import { OutingSeasonRow } from "@/components/seasons/OutingSeasonRow";
import { useOutingRoster } from "@/hooks/useOutingRoster";
import { useRootNavigation } from "@/navigators/rootStack";
import type { OutingState } from "@/stores/outingState";
import { Row } from "@/ui/Row";
import { ScreenBody } from "@/ui/ScreenBody";
import { DaySummaryCard } from "./DaySummaryCard";
import { DeleteOutingButton } from "./DeleteOutingButton";
import { FoursomeProgressList } from "./FoursomeProgressList";
import { ManageFooter } from "./ManageFooter";
import { OutingLinks } from "./OutingLinks";
import { UnsentWrites } from "./UnsentWrites";

interface ManageBodyProps {
  state: OutingState;
}

export function ManageBody({ state }: ManageBodyProps): ReactNode {
  const { outing, entries, round, phase, isCaptain, ownEntry } = state;
  const outingId = outing.id;
  const navigation = useRootNavigation();
  const roster = useOutingRoster(state);
  const countedHoles = round.holes.filter((hole) => !outing.ignoredHoles.includes(hole.number));
  const cards = computeCardProgress({ ...round, holes: countedHoles });
  const canEdit = isCaptain && phase !== "final";
  const hasFooter = isCaptain || (phase === "final" && ownEntry !== undefined);
  // A match that started with no teams at all is being played as singles.
  const expectsTeams = areTeamsRequired(outing) || phase === "beforePlay" || entries.some(({ team }) => team !== null);

  return (
    <ScreenBody footer={hasFooter && <ManageFooter state={state} />}>
      <UnsentWrites outing={outing} />
      <DaySummaryCard outing={outing} cards={cards} />
      {canEdit && (
        <Row>
          <ActionTile
            icon="account-edit-outline"
            label="Players"
            onPress={() => navigation.navigate("EditRoster", { outingId })}
          />
          <ActionTile
            icon="calendar-edit"
            label="Details"
            onPress={() => navigation.navigate("EditOuting", { outingId, section: "details" })}
          />
          <ActionTile
            icon="poker-chip"
            label="Game"
            onPress={() => navigation.navigate("EditOuting", { outingId, section: "game" })}
          />
        </Row>
      )}
      {canEdit && expectsTeams && <TeamProposal roster={roster} />}
      <UnconfirmedScans state={state} />
      <FoursomeProgressList state={state} cards={cards} />
      <GameStatusCard state={state} />
      <OutingLinks state={state} />
      <OutingSeasonRow state={state} />
      {isCaptain && <DeleteOutingButton outing={outing} />}
    </ScreenBody>
  );
}
