import { type ReactNode, useState } from "react";
import { Button } from "@/ui/Button";
import { ListGroup } from "@/ui/ListGroup";

interface ExpandableListProps<Item> {
  items: readonly Item[];
  collapsedCount: number;
  /** Returns a keyed row. */
  renderItem(item: Item): ReactNode;
}

/** A card of rows that shows the first `collapsedCount` until the user asks for the rest. */
export function ExpandableList<Item>({ items, collapsedCount, renderItem }: ExpandableListProps<Item>): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const shownItems = isExpanded ? items : items.slice(0, collapsedCount);
  return (
    <ListGroup>
      {shownItems.map(renderItem)}
      {shownItems.length < items.length && (
        <Button label={`Show all ${items.length}`} variant="plain" onPress={() => setIsExpanded(true)} />
      )}
    </ListGroup>
  );
}
