import { type ReactElement, type ReactNode, useState } from "react";
import { Button } from "@/ui/Button";
import { ListGroup } from "@/ui/ListGroup";

const MAX_UNTRUNCATED_COUNT = 20;
const TRUNCATED_COUNT = 10;

interface TruncatedListProps<Item> {
  items: readonly Item[];
  header?: ReactElement;
  /** Selects the items that stay visible past the cut, such as the user's own. */
  isPinned(item: Item): boolean;
  /** Returns a row with a `key`. */
  renderItem(item: Item, index: number): ReactElement;
}

/** A card of rows that shows only the start of a big field until asked for the rest. */
export function TruncatedList<Item>({ items, header, isPinned, renderItem }: TruncatedListProps<Item>): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const isTruncated = !isExpanded && items.length > MAX_UNTRUNCATED_COUNT;
  const rows = items.flatMap((item, index) =>
    !isTruncated || index < TRUNCATED_COUNT || isPinned(item) ? renderItem(item, index) : [],
  );
  return (
    <ListGroup>
      {header}
      {rows}
      {rows.length < items.length && (
        <Button variant="plain" label={`Show all ${items.length}`} onPress={() => setIsExpanded(true)} />
      )}
    </ListGroup>
  );
}
