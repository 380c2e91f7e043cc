import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { Card } from "./Card";
import { Divider } from "./Divider";

interface ListGroupProps {
  children: ReactNode;
}

/** A card of rows with a divider between each pair. */
export function ListGroup({ children }: ListGroupProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card padding={0}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
