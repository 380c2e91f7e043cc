import type { Group } from "@turncard/lib/schema/group";
import { type ReactNode, useState } from "react";
import { ListGroup } from "@/ui/ListGroup";
import { ListRow } from "@/ui/ListRow";
import { RadioRow } from "@/ui/RadioRow";
import { Sheet } from "@/ui/Sheet";

interface GroupRowProps {
  groups: readonly Group[];
  groupId: string | null;
  onChange(groupId: string): void;
}

/** Picks which of a captain's groups an outing belongs to. */
export function GroupRow({ groups, groupId, onChange }: GroupRowProps): ReactNode {
  const [isPicking, setIsPicking] = useState(false);

  function pickGroup({ id }: Group): void {
    setIsPicking(false);
    if (id !== groupId) onChange(id);
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon="account-group-outline"
          title={groups.find(({ id }) => id === groupId)?.name ?? "Group"}
          subtitle="Its players, courses and handicaps"
          onPress={() => setIsPicking(true)}
        />
      </ListGroup>
      {isPicking && (
        <Sheet title="Which group?" onClose={() => setIsPicking(false)}>
          <ListGroup>
            {groups.map((group) => (
              <RadioRow
                key={group.id}
                title={group.name}
                isSelected={group.id === groupId}
                onPress={() => pickGroup(group)}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}
