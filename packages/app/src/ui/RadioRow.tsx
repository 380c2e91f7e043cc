import type { ReactNode } from "react";
import { Icon } from "./Icon";
import { ListRow } from "./ListRow";

interface RadioRowProps {
  title: string;
  subtitle?: string;
  isSelected: boolean;
  isDisabled?: boolean;
  trailing?: ReactNode;
  onPress(): void;
}

export function RadioRow({ isSelected, isDisabled = false, ...props }: RadioRowProps): ReactNode {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      titleColor={isDisabled ? "muted" : "text"}
      hasChevron={false}
      leading={
        <Icon
          name={isSelected ? "check-circle" : "circle-outline"}
          size={24}
          color={isSelected ? "brand" : "outline"}
        />
      }
      {...props}
    />
  );
}
