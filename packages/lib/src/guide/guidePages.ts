import { FORMAT_SUMMARIES, GAME_SUMMARIES, JUNK_SUMMARIES } from "../games/descriptions";
import type { Format, GameType, JunkType } from "../schema/gameConfig";
import { FORMAT_LABELS, GAME_LABELS, JUNK_LABELS } from "../text/labels";

/** Stableford, best ball and scramble are each a format and a money game, and share one page. */
export type GuideTopic = Format | GameType | JunkType;

export const GUIDE_TITLES: Record<GuideTopic, string> = { ...GAME_LABELS, ...JUNK_LABELS, ...FORMAT_LABELS };
export const GUIDE_SUMMARIES: Record<GuideTopic, string> = {
  ...GAME_SUMMARIES,
  ...JUNK_SUMMARIES,
  ...FORMAT_SUMMARIES,
};

interface GuidePage {
  rules: string[];
  money: string;
}

const TEAM_POT =
  "As a money game, everyone puts in the stake and the players on the best team split the pot. Tied teams share it.";
const JUNK_PAYOUT = "Everyone else in the foursome pays you the value, every time.";

export const GUIDE_PAGES: Record<GuideTopic, GuidePage> = {
  strokePlay: {
    rules: [
      "Play your own ball and count every stroke. That's your gross score.",
      "Your handicap gives you strokes, hardest holes first. Take them off for your net score.",
      "The leaderboard ranks both against par, over the holes you've played.",
      "If you pick up, the hole counts as a net double bogey.",
    ],
    money: "Stroke play only decides the leaderboard. Add a money game or junk to play for something.",
  },
  stableford: {
    rules: [
      "Each hole earns points for your net score: 1 for a bogey, 2 for a par, 3 for a birdie and 4 for an eagle.",
      "A double bogey or worse earns nothing, so pick up and move on.",
      "The most points wins.",
    ],
    money: "As a money game, everyone puts in the stake and the most points takes the pot. Tied players share it.",
  },
  bestBall: {
    rules: [
      "You have a partner, and you each play your own ball.",
      "On every hole, the team counts its lowest net score.",
      "The lowest total wins. A player with no partner plays as a team of one.",
    ],
    money: TEAM_POT,
  },
  scramble: {
    rules: [
      "Your foursome is your team. Everyone tees off and you choose the best shot.",
      "Everyone plays from that spot, and so on until the ball is holed. Write down one score.",
      "The team's strokes are a share of each player's, weighted toward the best player.",
      "The lowest net total wins.",
    ],
    money: `${TEAM_POT} A scramble has no other game and no junk.`,
  },
  skins: {
    rules: [
      "Every hole is worth one skin, and the whole field plays for it.",
      "The lowest net score wins it, but only if nobody matches it.",
      "A tie carries the skin to the next hole, so they pile up.",
      "Skins still carrying after the last hole go to nobody.",
    ],
    money:
      "Per skin, every other player pays the winner the stake for each skin. With one pot, everyone puts in the stake once and it's split by skins won.",
  },
  nassau: {
    rules: [
      "It's match play with three bets: the front nine, the back nine and all 18. A nine-hole outing has one.",
      "Two equal teams play their best ball. Otherwise everyone in the foursome plays everyone else.",
      "When a side first goes 2 down on a nine, a press opens: a new bet from the next hole to the end of that nine.",
      "A press can be pressed the same way. The 18-hole bet is never pressed, and a captain can turn presses off.",
    ],
    money:
      "Every bet and every press is worth the stake: each loser pays it and each winner gets it. A tie pays nothing.",
  },
  matchPlay: {
    rules: [
      "The lower net score wins the hole. How much lower doesn't matter.",
      "Two equal teams play their best ball. Otherwise everyone in the foursome plays everyone else.",
      "The lowest handicap in a match gets no strokes, and the others get the difference.",
      'It ends when one side is up by more holes than are left. "3 & 2" means 3 up with 2 to play.',
    ],
    money: "Each loser pays the stake and each winner gets it. A halved match pays nothing.",
  },
  wolf: {
    rules: [
      "Three to five players take turns as the wolf, in tee order. On the holes left over, last place is the wolf.",
      "After watching the tee shots, the wolf takes a partner or plays alone against the rest.",
      "A blind wolf says so before anyone hits.",
      "The side with the best net ball wins the hole. A tie, or a hole with no pick, pays nothing.",
    ],
    money:
      "Each loser pays each winner the stake. It's doubled for a lone wolf and tripled for a blind one, win or lose.",
  },
  vegas: {
    rules: [
      "Two teams of two. Put your team's net scores side by side, low one first: 4 and 5 make 45.",
      "The lower number wins the difference in points.",
      "A birdie before strokes flips the other team's number, so 45 becomes 54. Birdies on both teams cancel out.",
      "A 10 or worse always goes first: 4 and 10 make 104.",
    ],
    money:
      "Each loser pays the stake for every point, and each winner gets it. Points add up fast, so keep the stake small.",
  },
  rabbit: {
    rules: [
      "The rabbit starts loose. Win a hole outright in your foursome, on net, to catch it.",
      "When someone else wins a hole outright, it's loose again. They need another win to catch it.",
      "Ties change nothing, and the rabbit starts loose again on your second nine.",
    ],
    money:
      "Whoever holds it after each nine collects the stake from everyone else. If it's loose after the first nine, the second is worth double.",
  },
  greenie: {
    rules: [
      "On a par 3, land your tee shot on the green, closer than the rest of your foursome.",
      "Then make par or better, before strokes.",
      "Tap Greenie under your score. There's only one on each hole.",
    ],
    money: JUNK_PAYOUT,
  },
  sandie: {
    rules: ["Find a bunker, on any hole.", "Still make par or better, before strokes.", "Tap Sandie under your score."],
    money: JUNK_PAYOUT,
  },
  barkie: {
    rules: ["Hit a tree, on any hole.", "Still make par or better, before strokes.", "Tap Barkie under your score."],
    money: JUNK_PAYOUT,
  },
  snake: {
    rules: [
      "Three-putt and the snake is yours. Tap Snake under your score.",
      "You keep it until someone else in your foursome three-putts.",
      "If two of you three-putt on one hole, it goes to whoever putted last.",
    ],
    money: "Whoever has the snake at the end pays the value to everyone else in the foursome.",
  },
};
