import type { RosterPlayer } from "@turncard/lib/roster/rosterPlayer";
import { areTeamsRequired, proposeMissingTeams } from "@turncard/lib/roster/rosterTeams";
import type { ReactNode } from "react";
import { useAction } from "@/hooks/useAction";
import type { Roster } from "@/hooks/useOutingRoster";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { ErrorBanner } from "@/ui/ErrorBanner";
import { Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";

interface TeamProposalProps {
  roster: Roster;
  /** Needed for draft players, who have no stored strokes. */
  getPlayingHandicap?(player: RosterPlayer): number;
}

/** Says who has no team, and sets the missing teams in one tap. Renders nothing when nobody needs one. */
export function TeamProposal({
  roster: { players, details, onChange },
  getPlayingHandicap,
}: TeamProposalProps): ReactNode {
  const proposal = proposeMissingTeams(players, details, getPlayingHandicap);
  const acceptProposal = useAction(async (proposedPlayers: RosterPlayer[]) => onChange(proposedPlayers));
  if (!proposal) return null;

  const teamlessPlayers = players.filter((player, index) => player.team === null && proposal[index]?.team !== null);
  const isRequired = areTeamsRequired(details);
  return (
    <Card background={isRequired ? "warningTint" : "surface"} gap={1.5}>
      <Stack gap={0.25}>
        <Text variant="bodyStrong">
          {teamlessPlayers.length === 1 ? `${teamlessPlayers[0]?.name} has` : `${teamlessPlayers.length} players have`}{" "}
          no team
        </Text>
        <Text variant="detail" color={isRequired ? "warning" : "muted"}>
          {isRequired
            ? "A fair start: the lowest and highest handicap in a foursome against the middle two."
            : "Without teams, each player has a match with every other in the foursome."}
        </Text>
      </Stack>
      <ErrorBanner message={acceptProposal.errorMessage} />
      <Button
        label="Propose teams"
        variant={isRequired ? "accent" : "secondary"}
        isCompact
        isPending={acceptProposal.isPending}
        onPress={() => acceptProposal.run(proposal)}
      />
    </Card>
  );
}
