import { describeCountedRounds } from "@turncard/lib/handicap/handicapDescriptions";
import { computeHandicapHistory } from "@turncard/lib/handicap/handicapHistory";
import type { PersonalHandicapRecord } from "@turncard/lib/schema/personalHandicap";
import { type ReactNode, useState } from "react";
import { HandicapExplanation } from "./HandicapExplanation";
import { HandicapHero } from "./HandicapHero";
import { HandicapRoundList } from "./HandicapRoundList";
import { SimTabs } from "./SimTabs";

interface PersonalHandicapProps {
  records: readonly PersonalHandicapRecord[];
}

export function PersonalHandicap({ records }: PersonalHandicapProps): ReactNode {
  const playedRecords = records.filter(({ cards }) => cards.length > 0);
  const [isSim, setIsSim] = useState(playedRecords.length > 0 && playedRecords.every((record) => record.isSim));
  const history = computeHandicapHistory(
    records.filter((record) => record.isSim === isSim).flatMap(({ cards }) => cards),
  );
  const { index, rounds } = history;
  const emptyCaption = `Finish ${isSim ? "a simulator" : "an outdoor"} round to get your number.`;
  return (
    <>
      <SimTabs isSim={isSim} onChange={setIsSim} />
      <HandicapHero
        title={isSim ? "Sim Handicap" : "Personal handicap"}
        index={index}
        caption={index === null ? emptyCaption : describeCountedRounds(rounds)}
        isSim={isSim}
        rounds={rounds}
      />
      <HandicapRoundList history={history} isSim={isSim} />
      <HandicapExplanation rounds={rounds} />
    </>
  );
}
