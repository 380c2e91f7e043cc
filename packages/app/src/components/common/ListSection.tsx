import { Children, type ReactNode } from "react";
import { ListGroup } from "@/ui/ListGroup";
import { Section } from "@/ui/Section";

interface ListSectionProps {
  title: string;
  children: ReactNode;
}

/** A titled card of rows. Renders nothing when there are no rows. */
export function ListSection({ title, children }: ListSectionProps): ReactNode {
  if (Children.toArray(children).length === 0) return null;
  return (
    <Section title={title}>
      <ListGroup>{children}</ListGroup>
    </Section>
  );
}
