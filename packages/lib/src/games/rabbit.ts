import { chunk } from "es-toolkit";
import type { Game } from "../schema/gameConfig";
import { HOLES_PER_NINE, type Hole } from "../scoring/holes";
import type { RoundPlayer } from "../scoring/round";
import { formatMoney } from "../text/money";
import { joinDetails } from "../text/phrases";
import { type Contest, findLowNet, findSoleWinner, isHoleDecided } from "./contest";
import {
  collectFromOthers,
  createHoleLine,
  formatHoleSpan,
  type GameLine,
  type GameResult,
  itemizePayout,
} from "./gameResult";

interface RabbitNine {
  holder: RoundPlayer | undefined;
  /** A line for each hole on which the rabbit was caught or freed. */
  lines: GameLine[];
}

function playNine(holes: readonly Hole[], contest: Contest, section: string): RabbitNine {
  const nine: RabbitNine = { holder: undefined, lines: [] };
  for (const hole of holes) {
    const lowNet = findLowNet(contest.players, hole, contest);
    const winner = findSoleWinner(lowNet);
    if (!winner || winner === nine.holder) continue;
    const title = `${winner.name} ${nine.holder ? "set it free" : "caught it"}`;
    nine.lines.push(createHoleLine(hole, { section, title, detail: `Won the hole with net ${lowNet.net}` }));
    nine.holder = nine.holder ? undefined : winner;
  }
  return nine;
}

function describeHolder({ holder }: RabbitNine, isProvisional: boolean): string {
  if (!holder) return isProvisional ? "The rabbit is loose" : "The rabbit got away";
  return `${holder.name} ${isProvisional ? "has" : "kept"} the rabbit`;
}

/** The holder after each nine played collects the stake. A stake that nobody collects moves to the next nine. */
export function computeRabbit(contest: Contest, { stakeCents }: Game): GameResult {
  const result: GameResult = { status: "The rabbit is loose", lines: [], balanceItems: [] };
  let carriedCents = 0;
  // An undecided first nine can change what the second is worth.
  let isProvisional = false;
  chunk(contest.scheduledHoles, HOLES_PER_NINE).forEach((nineHoles, nineIndex) => {
    const holes = nineHoles.filter((hole) => contest.holes.includes(hole));
    const decidedHoles = holes.filter((hole) => isHoleDecided(contest.players, hole));
    isProvisional ||= decidedHoles.length < holes.length;
    if (decidedHoles.length === 0) return;

    const section = nineIndex === 0 ? "First nine" : "Second nine";
    const nine = playNine(decidedHoles, contest, section);
    const nineCents = stakeCents + carriedCents;
    const payout = nine.holder && collectFromOthers([nine.holder], contest, nineCents);
    const title = describeHolder(nine, isProvisional);
    const detail = joinDetails(
      `Worth ${formatMoney(nineCents)} a player`,
      carriedCents > 0 && "First nine carried over",
    );
    const summary = { marker: formatHoleSpan(holes), section, title, detail, isProvisional, payout };

    result.status = title;
    result.statusDetail = section;
    result.lines.push(...nine.lines, summary);
    if (payout) result.balanceItems.push(...itemizePayout(payout, joinDetails(section, title)));
    carriedCents = payout ? 0 : nineCents;
  });
  return result;
}
