import { groupBy } from "es-toolkit";
import type { Game, GameConfig, GameType } from "../schema/gameConfig";
import type { WolfPick } from "../schema/wolfPick";
import type { Round } from "../scoring/round";
import { shortenPlayerNames } from "../text/shortNames";
import { computeBestBall } from "./bestBall";
import { type Contest, createFieldContest, createFoursomeContests } from "./contest";
import type { GameRecords } from "./gameRecords";
import type { BalanceItem, GameResult } from "./gameResult";
import { computeJunk } from "./junk";
import { computeMatchPlay } from "./matchPlay";
import { computeNassau } from "./nassau";
import { computeRabbit } from "./rabbit";
import { computeScramble, createScrambleContest } from "./scramble";
import { computeSkins } from "./skins";
import { computeStableford } from "./stableford";
import { canPlayGame, isFieldGame } from "./teams";
import { computeVegas } from "./vegas";
import { computeWolf } from "./wolf";

type GameEngine = (contest: Contest, game: Game, wolfPicks: readonly WolfPick[]) => GameResult;

const ENGINE_BY_GAME_TYPE: Record<GameType, GameEngine> = {
  skins: computeSkins,
  nassau: computeNassau,
  matchPlay: computeMatchPlay,
  bestBall: computeBestBall,
  scramble: computeScramble,
  stableford: computeStableford,
  wolf: computeWolf,
  vegas: computeVegas,
  rabbit: computeRabbit,
};

/** Keyed by `Contest.foursome`. A contest that cannot be played has no result. */
export type ResultsByFoursome = ReadonlyMap<number | null, GameResult>;

export interface Money {
  gameResults: ResultsByFoursome;
  junkResults: ResultsByFoursome;
  /** The game's items, then the junk's. Provisional until the round is finished. */
  balanceItems: BalanceItem[];
}

export function hasMoney({ game, junk }: Pick<GameConfig, "game" | "junk">): boolean {
  return game !== null || junk.length > 0;
}

/** Returns a function that gives the records of a contest's foursome. The field has none. */
function indexByFoursome<Item extends { foursome: number }>(items: readonly Item[]): (contest: Contest) => Item[] {
  const itemsByFoursome = groupBy(items, (item) => item.foursome);
  return ({ foursome }) => (foursome === null ? [] : (itemsByFoursome[foursome] ?? []));
}

function createGameContests(round: Round, gameType: GameType): Contest[] {
  if (gameType === "scramble") return [createScrambleContest(round)];
  return isFieldGame(gameType) ? [createFieldContest(round)] : createFoursomeContests(round);
}

/** Derives an outing's money from its scores. The phone calls it for live state and the server for the ledger. */
export function computeMoney(
  fullNameRound: Round,
  { game, junk }: Pick<GameConfig, "game" | "junk">,
  records: GameRecords,
): Money {
  const round = { ...fullNameRound, players: shortenPlayerNames(fullNameRound.players) };
  const gameResults = new Map<number | null, GameResult>();
  const junkResults = new Map<number | null, GameResult>();

  if (game) {
    const getWolfPicks = indexByFoursome(records.wolfPicks);
    for (const contest of createGameContests(round, game.type)) {
      if (!canPlayGame(game.type, contest.players)) continue;
      gameResults.set(contest.foursome, ENGINE_BY_GAME_TYPE[game.type](contest, game, getWolfPicks(contest)));
    }
  }
  if (junk.length > 0) {
    const getJunkEvents = indexByFoursome(records.junkEvents);
    for (const contest of createFoursomeContests(round)) {
      if (contest.players.length > 1)
        junkResults.set(contest.foursome, computeJunk(contest, junk, getJunkEvents(contest)));
    }
  }

  const balanceItems: BalanceItem[] = [];
  for (const result of [...gameResults.values(), ...junkResults.values()]) balanceItems.push(...result.balanceItems);
  return { gameResults, junkResults, balanceItems };
}

/** Returns the result of the contest that `foursome` plays in: the field's or its own. */
export function findResult(results: ResultsByFoursome, foursome: number | undefined): GameResult | undefined {
  return results.get(null) ?? results.get(foursome ?? null);
}
