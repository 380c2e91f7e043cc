const TITLE_WORDS =
  "(mon|tues|wednes|thurs|fri|satur|sun)day|golf|outing|open|classic|cup|championship|invitational|league|scramble|skins|tournament|trip|roster|pairings|tee (sheet|times)|sign-?ups?";
/** The word must be in the line's first name: after a number, a bracket or a separator it is a remark about a player. */
const TITLE_PATTERN = new RegExp(`^(\\d{4} |\\d+\\w\\w )?[\\p{L}'’. ]*\\b(${TITLE_WORDS})\\b`, "iu");
/** Text after a colon, an email or a decimal handicap. */
const PLAYER_DATA_PATTERN = /:\s*\p{L}|@|\d\.\d/u;

/** Returns the first line of `text` when it names an event, as in "Saturday Skins, June 5", and other lines follow. */
export function findListTitle(text: string): string | null {
  const [firstLine = "", ...otherLines] = text.trim().split("\n");
  const isTitle = otherLines.length > 0 && TITLE_PATTERN.test(firstLine) && !PLAYER_DATA_PATTERN.test(firstLine);
  return isTitle ? firstLine.replace(/[\s,;|]+$/, "") : null;
}
