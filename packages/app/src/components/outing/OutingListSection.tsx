import type { Outing } from "@turncard/lib/schema/outing";
import type { ReactNode } from "react";
import { ListSection } from "@/components/common/ListSection";
import { OutingRow } from "./OutingRow";

interface OutingListSectionProps {
  title: string;
  outings: readonly Outing[];
}

/** Renders nothing when `outings` is empty. */
export function OutingListSection({ title, outings }: OutingListSectionProps): ReactNode {
  return (
    <ListSection title={title}>
      {outings.map((outing) => (
        <OutingRow key={outing.id} outing={outing} />
      ))}
    </ListSection>
  );
}
