import type { ColorName } from "@turncard/lib/design/tokens";
import { formatToPar } from "@turncard/lib/text/scores";
import { StyleSheet } from "react-native-unistyles";
import { limitFontScale } from "@/ui/Text";
import { getToParColor } from "@/ui/ToParText";
import { MIN_REGULAR_WIDTH, type TextVariant } from "@/ui/theme";

/** The fields that an outing's, a trip's and a season's standings share. */
export interface RankedStanding {
  id: string;
  name: string;
  position: string | null;
  rank: number | null;
  /** Undefined in a table that shows no movement, whose position column is narrower. */
  movement?: number;
}

export interface CellValue {
  text: string;
  color: ColorName;
}

export interface ColumnFormat {
  heading: string;
  variant: TextVariant;
  /** In spacing steps of 8 points. */
  width: number;
}

export interface StandingColumn<Standing> extends ColumnFormat {
  getValue(standing: Standing): CellValue;
}

export function getToParValue(toPar: number | null): CellValue {
  return { text: formatToPar(toPar), color: getToParColor(toPar) };
}

/** Column styles shared by the table's heading and its rows. */
export const columnStyles = StyleSheet.create((theme, runtime) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: theme.getSpacing(0.5),
    paddingHorizontal: theme.getSpacing(1.5),
  },
  // The movement wraps below a position that leaves it no room, such as "T107", and on a narrow screen.
  position: (hasMovement: boolean) => ({
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    width:
      theme.getSpacing(hasMovement && runtime.screen.width >= MIN_REGULAR_WIDTH ? 7 : 4.75) *
      limitFontScale(runtime.fontScale),
  }),
  name: { flex: 1 },
  cell: (width: number) => ({ minWidth: theme.getSpacing(width) * limitFontScale(runtime.fontScale) }),
}));
