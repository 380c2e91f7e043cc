import type { ColorName } from "@turncard/lib/design/tokens";
import { formatToPar } from "@turncard/lib/text/scores";
import type { ReactNode } from "react";
import { Text, type TextProps } from "./Text";

/** Red means under par, as on every golf leaderboard. */
export function getToParColor(toPar: number | null): ColorName {
  if (toPar === null) return "muted";
  return toPar < 0 ? "underPar" : "text";
}

interface ToParTextProps extends TextProps {
  toPar: number | null;
}

export function ToParText({ toPar, variant = "number", ...props }: ToParTextProps): ReactNode {
  return (
    <Text variant={variant} color={getToParColor(toPar)} {...props}>
      {formatToPar(toPar)}
    </Text>
  );
}
