import { collectHandicapCards } from "@turncard/lib/handicap/handicapCards";
import { describeCountedRounds, describeGroupHandicap } from "@turncard/lib/handicap/handicapDescriptions";
import { computeHandicapHistory } from "@turncard/lib/handicap/handicapHistory";
import { isSeedApplicable } from "@turncard/lib/handicap/handicapIndex";
import type { Member } from "@turncard/lib/schema/group";
import type { GroupHandicap } from "@turncard/lib/schema/groupHandicap";
import type { OutingResult } from "@turncard/lib/schema/outingResult";
import { type ReactNode, useState } from "react";
import { Button } from "@/ui/Button";
import { HandicapExplanation } from "./HandicapExplanation";
import { HandicapHero } from "./HandicapHero";
import { HandicapRoundList } from "./HandicapRoundList";
import { SeedSheet } from "./SeedSheet";

interface MemberHandicapProps {
  member: Member;
  handicap: GroupHandicap;
  /** The member's outdoor and Sim results. */
  results: readonly OutingResult[];
  isCaptain: boolean;
  /** Rendered between the index and the rounds. */
  children: ReactNode;
}

export function MemberHandicap({ member, handicap, results, isCaptain, children }: MemberHandicapProps): ReactNode {
  const { isSim, isSeeded } = handicap;
  const [isSeeding, setIsSeeding] = useState(false);
  const cards = collectHandicapCards(results.filter((result) => result.isSim === isSim)).get(member.id) ?? [];
  const history = computeHandicapHistory(cards);
  const indexRounds = isSeeded ? [] : history.rounds;
  return (
    <>
      <HandicapHero
        title={isSim ? "Group Sim Handicap" : "Group handicap"}
        index={handicap.index}
        caption={isSeeded ? describeGroupHandicap(handicap) : describeCountedRounds(history.rounds)}
        isSim={isSim}
        rounds={indexRounds}
      >
        {isCaptain && isSeedApplicable(handicap.roundCount) && (
          <Button
            variant="accent"
            label={isSeeded ? "Change seed" : "Seed a handicap"}
            onPress={() => setIsSeeding(true)}
          />
        )}
      </HandicapHero>
      {children}
      <HandicapRoundList history={history} isSim={isSim} />
      <HandicapExplanation rounds={indexRounds} />
      {isSeeding && <SeedSheet member={member} handicap={handicap} onClose={() => setIsSeeding(false)} />}
    </>
  );
}
