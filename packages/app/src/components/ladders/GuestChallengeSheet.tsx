import type { Pairing } from "@turncard/lib/competitions/ladderRules";
import type { ReactNode } from "react";
import { ListGroup } from "@/ui/ListGroup";
import { ListRow } from "@/ui/ListRow";
import { Sheet } from "@/ui/Sheet";

interface GuestChallengeSheetProps {
  pairings: readonly Pairing[];
  getMemberName(memberId: string): string;
  onSelect(pairing: Pairing): void;
  onClose(): void;
}

export function GuestChallengeSheet({
  pairings,
  getMemberName,
  onSelect,
  onClose,
}: GuestChallengeSheetProps): ReactNode {
  return (
    <Sheet title="Who is challenging?" onClose={onClose}>
      <ListGroup>
        {pairings.map((pairing) => (
          <ListRow
            key={pairing.challengerId}
            title={getMemberName(pairing.challengerId)}
            subtitle={`Plays ${getMemberName(pairing.defenderId)}`}
            onPress={() => {
              onClose();
              onSelect(pairing);
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
