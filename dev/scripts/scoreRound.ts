// Usage: npm run -s score-round -- FILE...
import { computeLeaderboard, type Standing } from "@turncard/lib/scoring/standings";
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

// SLOT(games): add balanceCents and transfers.
function scoreRound(roundFile: RoundFile): object {
  const { gross, net } = computeLeaderboard(convertToRound(roundFile));
  return { gross: indexByPlayerName(gross), net: indexByPlayerName(net) };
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
