import { createGroupCallable, groupNameSchema } from "@turncard/lib/callables/groups";
import { sortBy } from "es-toolkit";
import { randomUUID } from "expo-crypto";
import { type ReactNode, useState } from "react";
import { getUserGroupsSource } from "@/api/groupSources";
import { LiveScreen } from "@/components/common/LiveScreen";
import { NameSheet } from "@/components/common/NameSheet";
import { GroupCard } from "@/components/groups/GroupCard";
import { useLiveData } from "@/hooks/useLiveData";
import { useSession } from "@/hooks/useSession";
import { useRootNavigation } from "@/navigators/rootStack";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { ScreenBody } from "@/ui/ScreenBody";

export function GroupsScreen(): ReactNode {
  const navigation = useRootNavigation();
  const { userId, callFunction } = useSession();
  const userGroups = useLiveData(getUserGroupsSource(userId));
  const [newGroupId, setNewGroupId] = useState<string | null>(null);

  async function createGroup(groupId: string, name: string): Promise<void> {
    await callFunction(createGroupCallable, { groupId, name });
    navigation.navigate("Group", { groupId });
  }

  return (
    <LiveScreen isRoot title="Groups" data={userGroups}>
      {(groups) => (
        <ScreenBody
          footer={
            <Button
              variant={groups.length === 0 ? "primary" : "secondary"}
              icon="plus"
              label="New group"
              onPress={() => setNewGroupId(randomUUID())}
            />
          }
        >
          {groups.length === 0 && (
            <EmptyState
              icon="account-group-outline"
              title="No groups yet"
              message="A group keeps the handicaps, courses and results of the people you play with. Join an outing and you're in its group, or start your own."
            />
          )}
          {sortBy(groups, ["createdAt"]).map((group) => (
            <GroupCard key={group.id} group={group} />
          ))}
          {newGroupId !== null && (
            <NameSheet
              title="New group"
              label="Group name"
              nameSchema={groupNameSchema}
              initialName=""
              submitLabel="Create group"
              onSubmit={(name) => createGroup(newGroupId, name)}
              onClose={() => setNewGroupId(null)}
            />
          )}
        </ScreenBody>
      )}
    </LiveScreen>
  );
}
