/** One player's unvalidated text from a pasted list. A field that the list lacks is empty. */
export interface PlayerRecord {
  name: string;
  handicapIndex: string;
  email: string;
  /** Any label that the list groups by: a number, a letter or a tee time. */
  foursome: string;
}

/** Turns "Whitlock, Sam" into "Sam Whitlock", and leaves "Sam Whitlock, Jr." as it is. */
export function reorderLastNameFirst(name: string): string {
  return name.replace(/^([^,]+),(?!\s*(?:jr|sr|ii|iii|iv)\b)\s*([^,]+)$/i, "$2 $1");
}
