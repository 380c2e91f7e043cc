import type { FoursomeProgress } from "@turncard/lib/scoring/foursomes";
import { formatList, getFirstName } from "@turncard/lib/text/names";
import { joinDetails } from "@turncard/lib/text/phrases";
import { type ReactNode, useState } from "react";
import { Button } from "@/ui/Button";
import { ListGroup } from "@/ui/ListGroup";
import { RadioRow } from "@/ui/RadioRow";
import { Sheet } from "@/ui/Sheet";

interface FoursomePickerProps {
  foursomes: readonly FoursomeProgress[];
  selectedFoursome: number;
  /** The heading of the list. */
  title?: string;
  onSelect(foursome: number): void;
}

/** A button that opens the list of foursomes. */
export function FoursomePicker({
  foursomes,
  selectedFoursome,
  title = "Score for",
  onSelect,
}: FoursomePickerProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function handleSelect(foursome: number): void {
    setIsOpen(false);
    onSelect(foursome);
  }

  return (
    <>
      <Button
        variant="plain"
        isCompact
        icon="swap-horizontal"
        label={`Foursome ${selectedFoursome}`}
        accessibilityLabel={`Foursome ${selectedFoursome}. Change foursome`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <ListGroup>
            {foursomes.map(({ foursome, players, completedHoles }) => (
              <RadioRow
                key={foursome}
                title={`Foursome ${foursome}`}
                subtitle={joinDetails(
                  formatList(players.map(({ name }) => getFirstName(name))),
                  `Thru ${completedHoles.length}`,
                )}
                isSelected={foursome === selectedFoursome}
                onPress={() => handleSelect(foursome)}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}
