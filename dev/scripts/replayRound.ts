// Usage: npm run replay -- FILE [--hole-seconds SECONDS]
import { readFile } from "node:fs/promises";
import { parseArgs } from "node:util";
import { formatThru, formatToPar } from "@turncard/lib/text/scores";
import { isEqual } from "es-toolkit";
import { APP_PORT } from "../backend/environment";
import { connectClient } from "../fixtures/clients";
import { readLeaderboard } from "../fixtures/readSource";
import { prepareReplay } from "../rounds/prepareReplay";
import { readRoundFile } from "../rounds/roundFile";

const { values: options, positionals } = parseArgs({
  options: { "hole-seconds": { type: "string", default: "2" } },
  allowPositionals: true,
});
const [filePath] = positionals;
const holeDelayMs = Number(options["hole-seconds"]) * 1000;
if (!filePath || Number.isNaN(holeDelayMs)) {
  console.error("Usage: npm run replay -- FILE [--hole-seconds SECONDS]");
  process.exit(2);
}

const { outing, captain, playHoles } = await prepareReplay(await readRoundFile(filePath));
console.log(`Replaying ${outing.name} (code ${outing.code}).`);
console.log(`With \`npm run dev\` running, watch it at http://localhost:${APP_PORT}/?userId=${captain.id}`);
await playHoles(holeDelayMs);

const { net: standings } = await readLeaderboard(await connectClient(captain), outing.id);
for (const standing of standings) {
  console.log([standing.position, formatToPar(standing.toPar), formatThru(standing), standing.name].join("\t"));
}

const expectedByName = JSON.parse(await readFile(filePath, "utf8")).expected?.net;
if (!expectedByName) process.exit(0);
const mismatches = standings.filter(
  ({ name, position, toPar, thru }) => !isEqual({ position, toPar, thru }, expectedByName[name]),
);
console.log(`${standings.length - mismatches.length} of ${standings.length} net rows equal the file's expected board.`);
process.exit(mismatches.length === 0 ? 0 : 1);
