import { uniq } from "es-toolkit";
import { foursomeNumberSchema } from "../schema/primitives";
import { cleanName, getNameKey } from "../text/names";
import { findListTitle } from "./findListTitle";
import { DUPLICATE_NAME_MESSAGE, guestFormSchema } from "./playerForm";
import { readPlayerLines } from "./readPlayerLines";
import { readPlayerTable } from "./readPlayerTable";
import type { PlayerCandidate } from "./rosterPlayer";

/** What lists write in place of a missing value. */
const BLANK_VALUE_PATTERN = /^(nh|n\/?a|none|null|tbd|[-–—?]+)$/i;

export type ListedPlayer = Pick<PlayerCandidate, "name" | "handicapIndex" | "email" | "foursome">;

export interface PlayerList {
  /** A first line that was skipped because it names the event. */
  title: string | null;
  players: ListedPlayer[];
  /** A message for each record that is not in `players`, naming its text and the fix. */
  errorMessages: string[];
}

/** "Group 3" and "3" are foursome 3. Other labels, such as tee times, are numbered in order of appearance. */
function getFoursomeNumber(label: string, labels: readonly string[]): number | null {
  if (label === "") return null;
  const digits = label.match(/^(?:group|foursome)?\s*#?(\d+)\b(?!:\d)/i)?.[1];
  return foursomeNumberSchema.safeParse(Number(digits)).data ?? labels.indexOf(label) + 1;
}

/** Unifies line ends, and writes "plus 2" as "+2" and ".8" as "0.8". */
function normalizeText(text: string): string {
  return text
    .replace(/\r\n?/g, "\n")
    .replace(/\bplus +(?=\.?\d)/gi, "+")
    .replace(/(?<=[\s+(,;|-])\.(?=\d)/g, "0.");
}

/** Parses players copied from a message or a spreadsheet. `isLastNameFirst` reads "Whitlock, Sam" as one player. */
export function parsePlayerList(pastedText: string, { isLastNameFirst = false } = {}): PlayerList {
  const normalizedText = normalizeText(pastedText);
  const title = findListTitle(normalizedText);
  const text = normalizedText.replace(title ?? "", "");
  const records = readPlayerTable(text) ?? readPlayerLines(text, isLastNameFirst);
  const foursomeLabels = uniq(records.map((record) => record.foursome).filter(Boolean));
  const nameKeys = new Set<string>();
  const list: PlayerList = { title, players: [], errorMessages: [] };

  for (const { name, handicapIndex, email, foursome } of records) {
    const { data: player, error } = guestFormSchema.safeParse({
      name,
      handicapIndex: handicapIndex.replace(BLANK_VALUE_PATTERN, ""),
      email: email.replace(BLANK_VALUE_PATTERN, ""),
    });
    const nameKey = getNameKey(name);
    if (player && !nameKeys.has(nameKey)) {
      nameKeys.add(nameKey);
      list.players.push({ ...player, foursome: getFoursomeNumber(foursome, foursomeLabels) });
    } else {
      const recordText = cleanName(`${name} ${handicapIndex} ${email}`);
      list.errorMessages.push(`“${recordText}”: ${error?.issues[0]?.message ?? DUPLICATE_NAME_MESSAGE}`);
    }
  }
  return list;
}
