import type { ReactNode } from "react";
import { IconButton } from "@/ui/IconButton";

interface ReorderButtonsProps {
  /** Names the item for screen readers: "Move {label} up". */
  label: string;
  index: number;
  itemCount: number;
  onMove(targetIndex: number): void;
}

export function ReorderButtons({ label, index, itemCount, onMove }: ReorderButtonsProps): ReactNode {
  return (
    <>
      <IconButton
        icon="arrow-up"
        color="brand"
        accessibilityLabel={`Move ${label} up`}
        isDisabled={index === 0}
        onPress={() => onMove(index - 1)}
      />
      <IconButton
        icon="arrow-down"
        color="brand"
        accessibilityLabel={`Move ${label} down`}
        isDisabled={index === itemCount - 1}
        onPress={() => onMove(index + 1)}
      />
    </>
  );
}
