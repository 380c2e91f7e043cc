import { computePlayerTotals } from "@turncard/lib/scoring/playerTotals";
import type { RoundPlayer } from "@turncard/lib/scoring/round";
import { findStanding } from "@turncard/lib/scoring/standings";
import { EMPTY_VALUE, formatThru, formatToPar } from "@turncard/lib/text/scores";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import type { OutingState } from "@/stores/outingState";
import { Card } from "@/ui/Card";
import { Stat } from "@/ui/Stat";
import { getToParColor } from "@/ui/ToParText";

interface PlayerStatsProps {
  state: OutingState;
  player: RoundPlayer;
}

export function PlayerStats({ state: { round, leaderboard }, player }: PlayerStatsProps): ReactNode {
  const { grossToPar = null, netToPar = null, thru = 0 } = computePlayerTotals(player, round) ?? {};
  return (
    <Card style={styles.stats}>
      <Stat
        label={round.format === "bestBall" ? "Team" : "Position"}
        value={findStanding(leaderboard.net, player.entryId)?.position ?? EMPTY_VALUE}
      />
      <Stat label="Gross" value={formatToPar(grossToPar)} color={getToParColor(grossToPar)} />
      <Stat label="Net" value={formatToPar(netToPar)} color={getToParColor(netToPar)} />
      <Stat label="Thru" value={formatThru({ thru, isComplete: thru === round.holes.length })} />
    </Card>
  );
}

const styles = StyleSheet.create({ stats: { flexDirection: "row", justifyContent: "space-around" } });
