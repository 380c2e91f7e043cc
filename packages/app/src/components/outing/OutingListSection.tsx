import type { Outing } from "@turncard/lib/schema/outing";
import type { ReactNode } from "react";
import { ListGroup } from "@/ui/ListGroup";
import { Section } from "@/ui/Section";
import { OutingRow } from "./OutingRow";

interface OutingListSectionProps {
  title: string;
  outings: readonly Outing[];
}

/** Renders nothing when `outings` is empty. */
export function OutingListSection({ title, outings }: OutingListSectionProps): ReactNode {
  if (outings.length === 0) return null;
  return (
    <Section title={title}>
      <ListGroup>
        {outings.map((outing) => (
          <OutingRow key={outing.id} outing={outing} />
        ))}
      </ListGroup>
    </Section>
  );
}
