import type { ReactNode } from "react";
import { SegmentedControl } from "@/ui/SegmentedControl";

const OPTIONS = [
  { value: "outdoor", label: "Outdoor" },
  { value: "sim", label: "Sim" },
];

interface SimTabsProps {
  isSim: boolean;
  onChange(isSim: boolean): void;
}

export function SimTabs({ isSim, onChange }: SimTabsProps): ReactNode {
  return (
    <SegmentedControl
      options={OPTIONS}
      value={isSim ? "sim" : "outdoor"}
      onChange={(value) => onChange(value === "sim")}
    />
  );
}
