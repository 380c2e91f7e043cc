import { cleanName } from "../text/names";
import type { PlayerRecord } from "./playerRecord";

const LIST_MARKER_PATTERN = /^(?:[-–—*•·]|#?\d{1,3}[.):]?(?![\d:]))\s*/;
/** "Group 2", "Team 2", "Hole 2" or a tee time, alone or before the names. */
const FOURSOME_LABEL_PATTERN =
  /^(?:(?:(?:group|foursome|team|hole)\s*#?\d+|\d{1,2}:\d{2}(?:\s*[ap]\.?m\b\.?)?)[\s:.,()\-–—]*)+/i;
/** A decimal comma and the comma before "Jr." separate nothing. */
const SEPARATOR_PATTERN = /(?:(?<!\d),|,(?!\d))(?!\s*[js]r\b)|[;|&]|(?<!\bn)\/|\s(?:and|vs\.?)\s/i;
const EMAIL_PATTERN = /[^\s<(]+@[^\s>)]+/;
const PHONE_PATTERN = /(?:\(?\d{3}\)?[\s.-]?)?\d{3}[.-]?\d{4}/;
const MONEY_PATTERN = /\$\d+(?:\.\d+)?/g;
const HANDICAP_PATTERN = /(?:\+ ?|^[-−])?\d+(?:[.,]\d+)?|\bscr(?:atch)?\b/gi;
/** Words that label a number, and remarks in brackets. */
const REMARK_PATTERN = /\b(?:handicap|hcp|hdcp|index|paid|n\/a|nh)\b|\(.*?\)|\[.*?\]/gi;
const NAME_PATTERN = /\p{L}(?:.*[\p{L}\p{M}])?(?:(?<=\s\p{L}|\s[JS]r)\.)?/u;
const LAST_NAME_FIRST_PATTERN = /^([^,\d]+),\s*(\p{L}[^,\s]*)/u;

/** Reads "Sam Whitlock (12.4) sam@example.com", in which any part can be absent. */
function readFragment(fragment: string): Omit<PlayerRecord, "foursome"> {
  const email = fragment.match(EMAIL_PATTERN)?.[0] ?? "";
  const remainder = fragment.replace(email, "").replace(PHONE_PATTERN, "").replace(MONEY_PATTERN, "").trim();
  // Several numbers stay together, so that validation refuses them instead of guessing.
  const handicapIndex = remainder.match(HANDICAP_PATTERN)?.join(" ") ?? "";
  const name = remainder.replace(HANDICAP_PATTERN, "").replace(REMARK_PATTERN, "").match(NAME_PATTERN)?.[0] ?? "";
  return { name, handicapIndex, email };
}

function readLine(line: string, foursome: string): PlayerRecord[] {
  const records: PlayerRecord[] = [];
  for (const fragment of line.split(SEPARATOR_PATTERN).map(readFragment)) {
    const previousRecord = records[records.length - 1];
    if (fragment.name !== "") {
      records.push({ ...fragment, foursome });
    } else if (previousRecord) {
      previousRecord.handicapIndex ||= fragment.handicapIndex;
      previousRecord.email ||= fragment.email;
    }
  }
  return records;
}

/** Removes "In for Saturday:" before several names, and a line that is only such a heading or a question. */
function removeHeading(line: string): string {
  if (/[:?]$/.test(line) || /^(names?|players?|golfers?)$/i.test(line)) return "";
  const afterColon = line.slice(line.indexOf(":") + 1);
  return readLine(afterColon, "").length > 1 ? afterColon : line;
}

/** Returns the group or tee time that `line` starts with, without the punctuation that follows it. */
export function findFoursomeLabel(line: string): string | undefined {
  return line.match(FOURSOME_LABEL_PATTERN)?.[0].replace(/\W+$/, "");
}

/** True when a line such as "Whitlock, Sam" can be one player or two. */
export function canBeLastNameFirst(text: string): boolean {
  const lines = text.split("\n").map((line) => cleanName(line).replace(LIST_MARKER_PATTERN, ""));
  return !text.includes("\t") && lines.some((line) => /^[^,\s]+,/.test(line) && readLine(line, "").length === 2);
}

/** Reads names as people type them in a message: one or several a line, each with an optional handicap and email. */
export function readPlayerLines(text: string, isLastNameFirst: boolean): PlayerRecord[] {
  let foursome = "";
  return text.split("\n").flatMap((rawLine) => {
    const line = cleanName(rawLine).replace(LIST_MARKER_PATTERN, "");
    foursome = findFoursomeLabel(line) ?? foursome;
    const names = removeHeading(line.replace(FOURSOME_LABEL_PATTERN, ""));
    return readLine(isLastNameFirst ? names.replace(LAST_NAME_FIRST_PATTERN, "$2 $1") : names, foursome);
  });
}
