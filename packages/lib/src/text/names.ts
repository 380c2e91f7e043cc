interface PersonName {
  firstName: string;
  lastName: string;
}

/** Removes the control, zero-width and direction characters that pasted text carries, and collapses whitespace. */
export function cleanName(text: string): string {
  return text
    .normalize("NFC")
    .replace(/[\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069]/g, "")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim();
}

/** Returns `name` in lower case without accents, so that comparing two keys gives alphabetical order. */
export function getSortKey(name: string): string {
  return name
    .normalize("NFD")
    .replace(/[\u0300-\u036F]/g, "")
    .toLowerCase();
}

/**
 * Returns a key that is equal for names that differ only in case, accents, spacing or apostrophe style.
 * Users and members store it, so a change to its result needs a migration.
 */
export function getNameKey(name: string): string {
  return getSortKey(cleanName(name).replace(/\s/g, "")).replace(/[‘’]/g, "'");
}

export function getFullName({ firstName, lastName }: PersonName): string {
  return `${firstName} ${lastName}`;
}

export function getFirstName(name: string): string {
  const spaceIndex = name.indexOf(" ");
  return spaceIndex === -1 ? name : name.slice(0, spaceIndex);
}

export function getInitials(name: string): string {
  const initials = name.split(" ").map((word) => [...word][0] ?? "");
  const lastInitial = initials.length > 1 ? initials[initials.length - 1] : "";
  return `${initials[0]}${lastInitial}`.toUpperCase();
}

/** Joins items as "Maya, Cal and Jo". */
export function formatList(items: readonly string[]): string {
  if (items.length < 2) return items.join("");
  return `${items.slice(0, -1).join(", ")} and ${items[items.length - 1]}`;
}

/** Returns "Maya", "Maya & Jo" or "Maya, Jo, Cal". */
export function formatTeamName(names: readonly string[]): string {
  return names.join(names.length === 2 ? " & " : ", ");
}
