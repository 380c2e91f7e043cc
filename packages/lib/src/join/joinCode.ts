export const JOIN_CODE_LENGTH = 6;

/** Omits 0, O, 1 and I, which are misread on paper. */
export const JOIN_CODE_ALPHABET = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789";

export const APP_URL_SCHEME = "turncard";

const JOIN_LINK_PATTERN = /\/join\/([a-z0-9]{6})(?![a-z0-9])/i;
const LABELLED_CODE_PATTERN = /\bcode(?:\s+is\b|\s*:)\W*([a-z0-9]{3}[ -]?[a-z0-9]{3})\b/i;
/** Letters and digits together, which no word has. */
const MIXED_CODE_PATTERN = new RegExp(`\\b(?=\\w*\\d)(?=\\w*[a-z])([${JOIN_CODE_ALPHABET}]{6})\\b`, "i");
const STANDALONE_CODE_PATTERN = new RegExp(`\\b([${JOIN_CODE_ALPHABET}]{6})\\b`);

/** Returns the code in a web or app join link, or null when `url` is not a join link. */
export function parseJoinLink(url: string): string | null {
  return url.match(JOIN_LINK_PATTERN)?.[1]?.toUpperCase() ?? null;
}

/** Returns up to six code characters from typed text, a pasted link or a pasted invitation. */
export function extractJoinCode(text: string): string {
  const codeText =
    parseJoinLink(text) ??
    text.match(LABELLED_CODE_PATTERN)?.[1] ??
    text.match(MIXED_CODE_PATTERN)?.[1] ??
    text.match(STANDALONE_CODE_PATTERN)?.[1] ??
    text;
  return codeText
    .normalize("NFKC")
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, "")
    .slice(0, JOIN_CODE_LENGTH);
}

export function hasOmittedCharacter(code: string): boolean {
  return [...code].some((character) => !JOIN_CODE_ALPHABET.includes(character));
}

export function buildJoinLink(webUrl: string, code: string): string {
  return `${webUrl}/join/${code}`;
}
