import { range } from "es-toolkit";

const MAX_HOLES_LEFT = 8;

/** A match ends once the lead exceeds the holes left, so the final lead exceeds them by 1 or 2. */
function getMarginsWithHolesLeft(holesLeft: number): string[] {
  return [holesLeft + 1, holesLeft + 2].map((lead) => (holesLeft === 0 ? `${lead} up` : `${lead} & ${holesLeft}`));
}

/** Every way to win an 18-hole match, from "1 up" to "10 & 8". */
export const MATCH_MARGINS = [...range(MAX_HOLES_LEFT + 1).flatMap(getMarginsWithHolesLeft), "Playoff", "Conceded"];
