import { formatMatchRecord } from "@turncard/lib/competitions/competitionText";
import { computeMatchRecord, includesMember, listAvailablePairings } from "@turncard/lib/competitions/ladderRules";
import type { LinkedMember } from "@turncard/lib/schema/linkedMember";
import { joinDetails } from "@turncard/lib/text/phrases";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useIssueChallenge } from "@/hooks/useIssueChallenge";
import type { LadderState } from "@/hooks/useLadderState";
import { Badge } from "@/ui/Badge";
import { Button } from "@/ui/Button";
import { frameStyles } from "./ladderFrame";
import { Rung } from "./Rung";

interface RungListProps {
  state: LadderState;
}

/** The ladder itself. Only the rung directly above the user's offers Challenge. */
export function RungList({ state }: RungListProps): ReactNode {
  const { ladder, openChallenges, matches, ownRung } = state;
  const issueChallenge = useIssueChallenge(state);
  const ownPairing = listAvailablePairings(ladder, openChallenges).find(
    ({ challengerId }) => challengerId === ownRung?.memberId,
  );

  function renderTrailing({ memberId, name }: LinkedMember): ReactNode {
    if (ownPairing?.defenderId === memberId) {
      return (
        <Button
          isCompact
          label="Challenge"
          accessibilityLabel={`Challenge ${name}`}
          isPending={issueChallenge.isPending}
          onPress={() => issueChallenge.run(ownPairing)}
        />
      );
    }
    const challenge = openChallenges.find((candidate) => includesMember(candidate, memberId));
    if (!challenge) return null;
    return <Badge tone="warning" label={challenge.defenderId === memberId ? "Defending" : "Challenging"} />;
  }

  return (
    <View style={styles.ladder}>
      <View style={[frameStyles.frame, frameStyles.rail, styles.leftRail]} />
      <View style={[frameStyles.frame, frameStyles.rail, styles.rightRail]} />
      {ladder.rungs.map((rung, index) => (
        <Rung
          key={rung.memberId}
          rungNumber={index + 1}
          name={rung.name}
          subtitle={joinDetails(
            rung === ownRung && "You",
            formatMatchRecord(computeMatchRecord(matches, rung.memberId)) || "No matches",
          )}
          isOwn={rung === ownRung}
          trailing={renderTrailing(rung)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  ladder: { gap: theme.getSpacing(2), paddingVertical: theme.getSpacing(2.5) },
  leftRail: { left: 0 },
  rightRail: { right: 0 },
}));
