import { createSeasonCallable, seasonNameSchema } from "@turncard/lib/callables/seasons";
import { randomUUID } from "expo-crypto";
import { type ReactNode, useState } from "react";
import { NameSheet } from "@/components/common/NameSheet";
import { useSession } from "@/hooks/useSession";
import { useRootNavigation } from "@/navigators/rootStack";
import { ListGroup } from "@/ui/ListGroup";
import { SwitchRow } from "@/ui/SwitchRow";

interface NewSeasonSheetProps {
  groupId: string;
  onClose(): void;
}

export function NewSeasonSheet({ groupId, onClose }: NewSeasonSheetProps): ReactNode {
  const navigation = useRootNavigation();
  const { callFunction } = useSession();
  const [seasonId] = useState(() => randomUUID());
  const [isSim, setIsSim] = useState(false);

  async function createSeason(name: string): Promise<void> {
    await callFunction(createSeasonCallable, { groupId, seasonId, name, isSim });
    navigation.navigate("Season", { groupId, seasonId });
  }

  return (
    <NameSheet
      title="New season"
      label="Season name"
      initialName={`${new Date().getFullYear()} Season`}
      nameSchema={seasonNameSchema}
      submitLabel="Create season"
      onSubmit={createSeason}
      onClose={onClose}
    >
      <ListGroup>
        <SwitchRow
          title="Simulator season"
          subtitle="A season counts simulator rounds or outdoor rounds, never both."
          isOn={isSim}
          onChange={setIsSim}
        />
      </ListGroup>
    </NameSheet>
  );
}
