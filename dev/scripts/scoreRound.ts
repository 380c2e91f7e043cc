// Usage: npm run -s score-round -- FILE...
import { sumBalanceItems } from "@turncard/lib/games/gameResult";
import { computeMoney } from "@turncard/lib/games/money";
import { computeLeaderboard, type Standing } from "@turncard/lib/scoring/standings";
import { computeTransfers } from "@turncard/lib/settlement/transfers";
import { convertToGameRecords } from "../rounds/convertToGameRecords";
import { convertToRound, type RoundFile, readRoundFile } from "../rounds/roundFile";

function indexByPlayerName(
  standings: readonly Standing[],
): Record<string, Pick<Standing, "position" | "toPar" | "thru">> {
  return Object.fromEntries(
    standings.flatMap(({ entryIds, position, toPar, thru }) =>
      entryIds.map((name) => [name, { position, toPar, thru }]),
    ),
  );
}

function scoreRound(roundFile: RoundFile): object {
  const round = convertToRound(roundFile);
  const { gross, net } = computeLeaderboard(round);
  const centsByName = sumBalanceItems(computeMoney(round, roundFile, convertToGameRecords(roundFile)).balanceItems);
  const balances = round.players.map(({ name }) => ({ id: name, balanceCents: centsByName.get(name) ?? 0 }));
  return {
    gross: indexByPlayerName(gross),
    net: indexByPlayerName(net),
    balanceCents: Object.fromEntries(balances.map(({ id, balanceCents }) => [id, balanceCents])),
    transfers: computeTransfers(balances).map(({ fromId, toId, amountCents }) => ({
      from: fromId,
      to: toId,
      amountCents,
    })),
  };
}

const filePaths = process.argv.slice(2);
if (filePaths.length === 0) {
  console.error("Usage: npm run -s score-round -- FILE...");
  process.exitCode = 2;
}
for (const filePath of filePaths) {
  try {
    console.log(JSON.stringify(scoreRound(await readRoundFile(filePath))));
  } catch (error) {
    console.error(`${filePath}: ${error instanceof Error ? error.message : error}`);
    process.exitCode = 1;
  }
}
