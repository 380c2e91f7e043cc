import { getFirstName } from "./names";

export type NameShortener = (name: string) => string;

/** Returns "Sam P." for "Sam Park". A second word that is short or does not start with letters stays whole. */
function abbreviateName(name: string): string {
  return name.replace(/^(\S+ \p{L})[\p{L}'’]{2}.*/u, "$1.");
}

function findRepeatedValues(values: readonly string[]): Set<string> {
  const seenValues = new Set<string>();
  const repeatedValues = new Set<string>();
  for (const value of values) {
    if (seenValues.has(value)) repeatedValues.add(value);
    seenValues.add(value);
  }
  return repeatedValues;
}

/** Returns a function that gives one of `names` as "Sam", "Sam P." or "Sam Park": the shortest that no other shares. */
export function createNameShortener(names: readonly string[]): NameShortener {
  const repeatedFirstNames = findRepeatedValues(names.map(getFirstName));
  const namesakes = names.filter((name) => repeatedFirstNames.has(getFirstName(name)));
  const repeatedAbbreviations = findRepeatedValues(namesakes.map(abbreviateName));
  return (name) => {
    const firstName = getFirstName(name);
    if (!repeatedFirstNames.has(firstName)) return firstName;
    const abbreviation = abbreviateName(name);
    return repeatedAbbreviations.has(abbreviation) ? name : abbreviation;
  };
}

export function shortenPlayerNames<Player extends { name: string }>(players: readonly Player[]): Player[] {
  const shortenName = createNameShortener(players.map((player) => player.name));
  return players.map((player) => ({ ...player, name: shortenName(player.name) }));
}
