import type { Game } from "../schema/gameConfig";
import type { Hole } from "../scoring/holes";
import { getScore, type RoundPlayer } from "../scoring/round";
import { formatCount, joinDetails } from "../text/phrases";
import { type Contest, findLowNet, findSoleWinner, isHoleDecided, joinNames, type LowNet } from "./contest";
import {
  collectFromOthers,
  createHoleLine,
  createTally,
  formatTally,
  type GameResult,
  type HoleLine,
  itemizeHoleLines,
  type TallyEntry,
} from "./gameResult";
import { splitPot } from "./pot";

const MAX_NAMED_PLAYER_COUNT = 2;

interface SkinsHole {
  hole: Hole;
  lowNet: LowNet;
  winner: RoundPlayer | undefined;
  /** This hole's skin and those carried to it. */
  skinCount: number;
  isProvisional: boolean;
}

function playSkins(contest: Contest): SkinsHole[] {
  const { players, holes, hasPendingPlayers } = contest;
  const skinsHoles: SkinsHole[] = [];
  let carriedSkinCount = 0;
  // An undecided hole can change the carry, and with it every hole up to the next decided win.
  let isProvisional = false;
  for (const hole of holes) {
    const isDecided = !hasPendingPlayers && isHoleDecided(players, hole);
    isProvisional ||= !isDecided;
    if (players.every((player) => getScore(player, hole) === null)) continue;

    const lowNet = findLowNet(players, hole, contest);
    const winner = findSoleWinner(lowNet);
    skinsHoles.push({ hole, lowNet, winner, skinCount: carriedSkinCount + 1, isProvisional });
    carriedSkinCount = winner ? 0 : carriedSkinCount + 1;
    if (winner && isDecided) isProvisional = false;
  }
  return skinsHoles;
}

function describeTie({ players, net }: LowNet): string {
  if (players.length === 0) return "Nobody holed out";
  return `${players.length > MAX_NAMED_PLAYER_COUNT ? players.length : joinNames(players)} tied at net ${net}`;
}

function createSkinsLine(skinsHole: SkinsHole, contest: Contest, game: Game): HoleLine {
  const { hole, lowNet, winner, skinCount, isProvisional } = skinsHole;
  const skins = formatCount(skinCount, "skin");
  if (!winner) {
    const title = `${skins} ${isProvisional ? "carrying" : "carried"}`;
    return createHoleLine(hole, { title, detail: describeTie(lowNet), isProvisional });
  }
  const outcome = `${isProvisional ? "Leading" : "Won"} with net ${lowNet.net}`;
  if (game.payout === "pot") {
    return createHoleLine(hole, { title: winner.name, detail: outcome, value: skins, isProvisional });
  }
  const payout = collectFromOthers([winner], contest, skinCount * game.stakeCents);
  return createHoleLine(hole, { title: winner.name, detail: joinDetails(skins, outcome), payout, isProvisional });
}

function describeLeaders(tally: readonly TallyEntry[]): string {
  const leaders = formatTally(tally.slice(0, MAX_NAMED_PLAYER_COUNT));
  const unnamedCount = tally.length - MAX_NAMED_PLAYER_COUNT;
  return unnamedCount > 0 ? `${leaders}, +${unnamedCount} more` : leaders;
}

function describeCarry(lastHole: SkinsHole | undefined, { holes }: Contest): string | undefined {
  if (!lastHole || lastHole.winner) return undefined;
  const nextHole = holes[holes.indexOf(lastHole.hole) + 1];
  return `${lastHole.skinCount} ${nextHole ? `carrying to ${nextHole.number}` : "unclaimed"}`;
}

/** The lowest unique net wins a hole's skin. Ties carry, and carries left at the end expire. */
export function computeSkins(contest: Contest, game: Game): GameResult {
  const skinsHoles = playSkins(contest);
  const lines = skinsHoles.map((skinsHole) => createSkinsLine(skinsHole, contest, game));
  const skinCountByPlayer = new Map<RoundPlayer, number>();
  for (const { winner, skinCount } of skinsHoles) {
    if (winner) skinCountByPlayer.set(winner, (skinCountByPlayer.get(winner) ?? 0) + skinCount);
  }
  const potShares = contest.players.flatMap((player) => {
    const weight = skinCountByPlayer.get(player);
    return weight ? { entryId: player.entryId, weight, label: `Share for ${formatCount(weight, "skin")}` } : [];
  });
  const tally = createTally(skinCountByPlayer);
  const leaders = describeLeaders(tally);
  const isTallyProvisional = skinsHoles.some(({ winner, isProvisional }) => winner && isProvisional);

  return {
    status: isTallyProvisional ? `Leading: ${leaders}` : leaders || "No skins won",
    statusDetail: describeCarry(skinsHoles[skinsHoles.length - 1], contest),
    skinTally: tally,
    lines,
    balanceItems:
      game.payout === "pot" ? splitPot(contest, game.stakeCents, potShares) : itemizeHoleLines(lines, "Skins"),
  };
}
