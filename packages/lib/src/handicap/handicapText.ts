import { EMPTY_VALUE } from "../text/scores";

const HANDICAP_PATTERN = /^([+\-−]?)\s*(\d{1,2})(?:[.,](\d?)0*)?$/;

/**
 * Parses "12.4", "12,4", "+2" or "scratch". A plus handicap is returned as a negative number; a spreadsheet writes it
 * as "-2". Returns null for blank text and NaN, which `handicapIndexSchema` rejects, for anything else.
 */
export function parseHandicap(text: string): number | null {
  const trimmedText = text.trim();
  if (trimmedText === "") return null;
  if (/^scr(atch)?$/i.test(trimmedText)) return 0;
  const match = trimmedText.match(HANDICAP_PATTERN);
  if (!match) return Number.NaN;
  const [, sign, wholePart, tenths] = match;
  const magnitude = Number(`${wholePart}.${tenths || 0}`);
  return sign && magnitude > 0 ? -magnitude : magnitude;
}

/** Returns "12.4" or, for a plus handicap, "+2.0". */
export function formatHandicapIndex(handicapIndex: number): string {
  return `${handicapIndex < 0 ? "+" : ""}${Math.abs(handicapIndex).toFixed(1)}`;
}

export function formatOptionalIndex(handicapIndex: number | null): string {
  return handicapIndex === null ? EMPTY_VALUE : formatHandicapIndex(handicapIndex);
}

/** Returns "12" or, for a plus handicap, "+2". */
export function formatPlayingHandicap(playingHandicap: number): string {
  return `${playingHandicap < 0 ? "+" : ""}${Math.abs(playingHandicap)}`;
}
