import { type GameLine, sumBalanceItems } from "../games/gameResult";
import { computeMoney, hasMoney } from "../games/money";
import { type Format, type GameType, gameSchema, type JunkType } from "../schema/gameConfig";
import type { WolfChoice } from "../schema/wolfPick";
import { getHoles, HOLES_PER_COURSE } from "../scoring/holes";
import type { Round, RoundPlayer } from "../scoring/round";
import { computeLeaderboard } from "../scoring/standings";
import type { Balance } from "../settlement/transfers";
import { formatStrokesReceived, formatToPar } from "../text/scores";
import type { GuideTopic } from "./guidePages";

const PARS = [4, 3, 5, 4, 3, 4, 4, 5, 4];
const STROKE_INDEXES = [3, 9, 1, 5, 8, 2, 7, 4, 6];
const JUNK_VALUE_CENTS = 200;

interface ExampleInput {
  /** Describes the input only. The result is left to the engine. */
  setup: string;
  players: RoundPlayer[];
  format?: Format;
  game?: { type: GameType; stakeCents: number };
  junk?: { type: JunkType; events: { entryId: string; hole: number }[] };
  /** One a hole, from hole 1. */
  wolfChoices?: WolfChoice[];
}

export interface GuideExample {
  setup: string;
  round: Round;
  lines: GameLine[];
  /** Each id is a player's name. Empty when nothing is played for. */
  balances: Balance[];
}

function createPlayer(name: string, strokes: number[], overrides: Partial<RoundPlayer> = {}): RoundPlayer {
  const scores = Array.from({ length: HOLES_PER_COURSE }, (_, index) => strokes[index] ?? null);
  const defaults = { foursome: 1, team: null, startHole: 1, playingHandicap: 0, isWithdrawn: false, isInMoney: true };
  return { entryId: name, name, scores, ...defaults, ...overrides };
}

const THREESOME = [
  createPlayer("Abe", [4, 3, 6, 4, 4]),
  createPlayer("Bo", [5, 3, 5, 3, 3]),
  createPlayer("Cy", [6, 4, 5, 5, 3]),
];

const TWO_TEAMS = [
  createPlayer("Abe", [4, 4, 4], { team: 1 }),
  createPlayer("Bo", [5, 3, 6], { team: 1 }),
  createPlayer("Cy", [5, 3, 5], { team: 2 }),
  createPlayer("Di", [5, 3, 6], { team: 2 }),
];

const EXAMPLE_INPUTS: Record<GuideTopic, ExampleInput> = {
  strokePlay: {
    setup: "Five holes. Bo gets three strokes and Cy gets one, marked with dots.",
    players: [
      createPlayer("Abe", [4, 3, 5, 5, 3]),
      createPlayer("Bo", [5, 3, 6, 4, 3], { playingHandicap: 3 }),
      createPlayer("Cy", [4, 4, 6, 5, 3], { playingHandicap: 1 }),
    ],
  },
  stableford: {
    setup: "Five holes with no strokes, and $5 each in the pot.",
    players: THREESOME,
    game: { type: "stableford", stakeCents: 500 },
  },
  bestBall: {
    setup: "Abe and Bo play Cy and Di over three holes, with $10 each in the pot.",
    players: TWO_TEAMS,
    game: { type: "bestBall", stakeCents: 1000 },
  },
  scramble: {
    setup: "Two teams play four holes with no strokes, and $10 each in the pot.",
    format: "scramble",
    players: [
      ...["Abe", "Bo"].map((name) => createPlayer(name, [4, 2, 4, 4])),
      ...["Cy", "Di"].map((name) => createPlayer(name, [3, 3, 5, 4], { foursome: 2 })),
    ],
    game: { type: "scramble", stakeCents: 1000 },
  },
  skins: {
    setup: "Five holes with no strokes, at $5 a skin.",
    players: THREESOME,
    game: { type: "skins", stakeCents: 500 },
  },
  nassau: {
    setup: "The front nine of a $5 nassau. Bo goes 2 down after three holes, and then fights back.",
    players: [createPlayer("Abe", [4, 3, 5, 4, 4, 4, 5, 5, 4]), createPlayer("Bo", [5, 3, 6, 4, 3, 5, 4, 5, 4])],
    game: { type: "nassau", stakeCents: 500 },
  },
  matchPlay: {
    setup: "A six-hole match for $10, with no strokes.",
    players: [createPlayer("Abe", [4, 4, 5, 4, 3, 5]), createPlayer("Bo", [5, 3, 7, 4, 4, 4])],
    game: { type: "matchPlay", stakeCents: 1000 },
  },
  wolf: {
    setup: "Three holes at $1. Abe takes Di, Bo goes it alone, and then Cy goes blind.",
    players: TWO_TEAMS,
    game: { type: "wolf", stakeCents: 100 },
    wolfChoices: [
      { wolfEntryId: "Abe", partnerEntryId: "Di", isBlind: false },
      { wolfEntryId: "Bo", partnerEntryId: null, isBlind: false },
      { wolfEntryId: "Cy", partnerEntryId: null, isBlind: true },
    ],
  },
  vegas: {
    setup: "Abe and Bo play Cy and Di at 10 cents a point. Abe birdies the third.",
    players: TWO_TEAMS,
    game: { type: "vegas", stakeCents: 10 },
  },
  rabbit: {
    setup: "Nine holes for $5, with no strokes.",
    players: [
      createPlayer("Abe", [4, 3, 6, 5, 3, 5, 4, 6, 4]),
      createPlayer("Bo", [5, 3, 5, 5, 4, 5, 5, 5, 4]),
      createPlayer("Cy", [5, 4, 6, 5, 3, 4, 4, 5, 5]),
    ],
    game: { type: "rabbit", stakeCents: 500 },
  },
  greenie: {
    setup: "Greenies are $2. Abe is closest on both par 3s, but three-putts the second one.",
    players: THREESOME,
    junk: {
      type: "greenie",
      events: [
        { entryId: "Abe", hole: 2 },
        { entryId: "Abe", hole: 5 },
      ],
    },
  },
  sandie: {
    setup: "Sandies are $2. Abe and Bo both find the bunker on 3, and only Bo saves par.",
    players: THREESOME,
    junk: {
      type: "sandie",
      events: [
        { entryId: "Abe", hole: 3 },
        { entryId: "Bo", hole: 3 },
      ],
    },
  },
  barkie: {
    setup: "Barkies are $2. Cy hits a tree on 1 and makes six, then another on 3 and makes par.",
    players: THREESOME,
    junk: {
      type: "barkie",
      events: [
        { entryId: "Cy", hole: 1 },
        { entryId: "Cy", hole: 3 },
      ],
    },
  },
  snake: {
    setup: "The snake is $2. Cy three-putts on 1, and Abe three-putts on 5.",
    players: THREESOME,
    junk: {
      type: "snake",
      events: [
        { entryId: "Cy", hole: 1 },
        { entryId: "Abe", hole: 5 },
      ],
    },
  },
};

function createExampleRound({ players, format = "strokePlay" }: ExampleInput): Round {
  const holeCount = players[0]?.scores.indexOf(null);
  const holes = getHoles({ pars: PARS.slice(0, holeCount), strokeIndexes: STROKE_INDEXES }, "all");
  return { format, holes, players, isFinished: true };
}

function createStandingLines(round: Round): GameLine[] {
  return computeLeaderboard(round).net.map(({ position, name, playingHandicap, toPar }) => ({
    marker: position ?? "",
    title: name,
    detail: formatStrokesReceived(playingHandicap ?? 0),
    value: `Net ${formatToPar(toPar)}`,
    isUnderPar: toPar !== null && toPar < 0,
    isProvisional: false,
  }));
}

/** Scores a topic's example with the engine that scores real outings, so the guide cannot disagree with it. */
export function computeGuideExample(topic: GuideTopic): GuideExample {
  const input = EXAMPLE_INPUTS[topic];
  const { setup, game, junk, wolfChoices = [] } = input;
  const round = createExampleRound(input);
  const config = {
    game: game ? gameSchema.parse(game) : null,
    junk: junk ? [{ type: junk.type, valueCents: JUNK_VALUE_CENTS }] : [],
  };
  if (!hasMoney(config)) return { setup, round, lines: createStandingLines(round), balances: [] };

  const { gameResults, junkResults, balanceItems } = computeMoney(round, config, {
    junkEvents: junk?.events.map((event) => ({ ...event, type: junk.type, foursome: 1, isRetracted: false })) ?? [],
    wolfPicks: wolfChoices.map((pick, index) => ({ foursome: 1, hole: index + 1, pick })),
  });
  const centsByName = sumBalanceItems(balanceItems);
  return {
    setup,
    round,
    lines: [...gameResults.values(), ...junkResults.values()].flatMap((result) => result.lines),
    balances: round.players.map(({ name }) => ({ id: name, balanceCents: centsByName.get(name) ?? 0 })),
  };
}
