import { type GrayImage, renderView, transposeImage, type View } from "../image/grayImage";
import { alignStrips, straightenProjection, sumAlongLines } from "./alignStrips";
import { createCandidateIntervals, findEdges } from "./fitLines";
import type { Grid } from "./grid";
import { measureStrips, STRIP_STEP } from "./measureStrips";
import { type Profile, sumProfile } from "./profile";

const MAX_RISE = 10;
const MIN_LINE_DISTANCE = 15;
const CROSSING_RADIUS = 3;
const FULL_CROSSING_EVIDENCE = 15;

/** Attenuates lines that no perpendicular lines cross nearby: wood grain, table edges and underlined text. */
function keepCrossedLines(strips: Profile[], crossStrips: Profile[]): Profile[] {
  return strips.map((strip, stripIndex) => {
    const start = Math.max(0, stripIndex + 1 - CROSSING_RADIUS) * STRIP_STEP;
    const end = (stripIndex + 1 + CROSSING_RADIUS) * STRIP_STEP;
    const crossings = Float32Array.from(crossStrips, (crossStrip) => sumProfile(crossStrip.subarray(start, end)));
    const weights = crossings.map((_, index) =>
      Math.min(1, sumProfile(crossings.subarray(Math.max(0, index - 2), index + 2)) / FULL_CROSSING_EVIDENCE),
    );
    return strip.map((value, y) => value * (weights[Math.min(weights.length - 1, Math.floor(y / STRIP_STEP))] ?? 0));
  });
}

/** Finds the ruled lines in `view`. Some may be missing or spurious, so `tracePanel` traces each nine again. */
export function traceGrid(photo: GrayImage, view: View): Grid {
  const image = renderView(photo, view);
  const rowStrips = measureStrips(image, MAX_RISE);
  const columnStrips = measureStrips(transposeImage(image), MAX_RISE);
  const crossedRowStrips = keepCrossedLines(rowStrips, columnStrips);
  const crossedColumnStrips = keepCrossedLines(columnStrips, rowStrips);
  const rowLines = alignStrips(crossedRowStrips);
  const columnLines = alignStrips(crossedColumnStrips);
  return {
    project: straightenProjection(view.project, rowLines, columnLines),
    isTransposed: false,
    rows: createCandidateIntervals(findEdges(sumAlongLines(crossedRowStrips, rowLines), MIN_LINE_DISTANCE)),
    columns: createCandidateIntervals(findEdges(sumAlongLines(crossedColumnStrips, columnLines), MIN_LINE_DISTANCE)),
  };
}
