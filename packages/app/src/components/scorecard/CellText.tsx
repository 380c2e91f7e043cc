import type { ReactNode } from "react";
import { Text, type TextProps } from "@/ui/Text";

/** Nine fixed columns leave little room for larger text. */
export const MAX_CELL_FONT_SCALE = 1.15;

interface CellTextProps extends TextProps {
  isStrong?: boolean;
}

/** A number in a scorecard cell. */
export function CellText({
  isStrong = false,
  color = isStrong ? "text" : "muted",
  ...props
}: CellTextProps): ReactNode {
  return (
    <Text
      variant={isStrong ? "numberSmall" : "numberCaption"}
      color={color}
      maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
      {...props}
    />
  );
}
