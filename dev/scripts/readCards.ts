import { readdir, readFile } from "node:fs/promises";
import path from "node:path";
import { parseArgs } from "node:util";
import { CardReadError, type CardReader, createCardReader, type ReadCardInput } from "@turncard/reader";
import { median } from "es-toolkit";
import { z } from "zod";
import { addCounts, cardLabelSchema, compareCard, type ReadRow, type ScoreCounts } from "../reader/metrics";
import { MODEL_PATH } from "../reader/paths";

const photoContextSchema = z.object({
  pars: z.array(z.number()),
  strokeIndexes: z.array(z.number()),
  playerCount: z.number(),
});

async function readSidecar(directory: string, photoFile: string): Promise<unknown> {
  return JSON.parse(await readFile(path.join(directory, `${path.parse(photoFile).name}.json`), "utf8"));
}

async function readRows(reader: CardReader, input: ReadCardInput): Promise<{ rows: ReadRow[]; error?: string }> {
  try {
    const reading = await reader.readCard(input);
    const rows = reading.rows.map(({ interpretations, notation }) => ({
      strokes: interpretations[notation].cells.map(({ strokes }) => strokes),
      confidences: interpretations[notation].cells.map(({ confidence }) => confidence),
    }));
    return { rows };
  } catch (error) {
    if (error instanceof CardReadError) {
      return { rows: [], error: error.code };
    }
    throw error;
  }
}

/** Writes to stderr, so that stdout stays one JSON line per photo. */
function printMetrics(counts: ScoreCounts, durationsMs: number[], cpuTimesMs: number[]): void {
  const formatRate = (count: number) => `${((100 * count) / counts.scoreCount).toFixed(2)}% (${count})`;
  console.error(
    [
      `photos: ${durationsMs.length}`,
      `labelled scores: ${counts.scoreCount}`,
      `accuracy: ${formatRate(counts.correctCount)}`,
      `silent errors: ${formatRate(counts.silentErrorCount)}`,
      `questions: ${formatRate(counts.questionCount)}`,
      `missed scores: ${formatRate(counts.missedCount)}`,
      `median wall time: ${Math.round(median(durationsMs))} ms`,
      `median CPU time: ${Math.round(median(cpuTimesMs))} ms`,
      `peak memory: ${Math.round(process.resourceUsage().maxRSS / 1024)} MiB`,
    ].join("\n"),
  );
}

const { positionals, values } = parseArgs({ allowPositionals: true, options: { labels: { type: "string" } } });
const [photoDirectory] = positionals;
if (!photoDirectory) {
  console.error("usage: npm run -s read-cards -- DIRECTORY [--labels DIRECTORY]");
  process.exit(2);
}

const reader = await createCardReader({ modelPath: MODEL_PATH });
const files = (await readdir(photoDirectory)).filter((file) => /\.(jpe?g|png)$/i.test(file)).sort();
const cardCounts: ScoreCounts[] = [];
const durationsMs: number[] = [];
const cpuTimesMs: number[] = [];
for (const file of files) {
  const context = photoContextSchema.parse(await readSidecar(photoDirectory, file));
  const photo = await readFile(path.join(photoDirectory, file));
  const startTime = performance.now();
  const startCpuUsage = process.cpuUsage();
  const result = await readRows(reader, { ...context, photo });
  const durationMs = Math.round(performance.now() - startTime);
  const { user, system } = process.cpuUsage(startCpuUsage);
  console.log(JSON.stringify({ file, durationMs, ...result }));
  durationsMs.push(durationMs);
  cpuTimesMs.push((user + system) / 1000);
  if (values.labels) {
    const label = cardLabelSchema.parse(await readSidecar(values.labels, file));
    cardCounts.push(compareCard(label.rows, result.rows.slice(0, context.playerCount)));
  }
}
if (values.labels) {
  printMetrics(addCounts(cardCounts), durationsMs, cpuTimesMs);
}
