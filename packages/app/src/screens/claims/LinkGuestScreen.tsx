import { linkGuestCallable } from "@turncard/lib/callables/claims";
import type { Member } from "@turncard/lib/schema/group";
import { type ReactNode, useState } from "react";
import { LiveScreen } from "@/components/common/LiveScreen";
import { MemberList } from "@/components/groups/MemberList";
import { useAction } from "@/hooks/useAction";
import { useGroupState } from "@/hooks/useGroupState";
import { useSession } from "@/hooks/useSession";
import type { RootScreenProps } from "@/navigators/rootStack";
import { Button } from "@/ui/Button";
import { ErrorBanner } from "@/ui/ErrorBanner";
import { playSuccessHaptic } from "@/ui/haptics";
import { RadioRow } from "@/ui/RadioRow";
import { ScreenBody } from "@/ui/ScreenBody";
import { Text } from "@/ui/Text";
import { showToast } from "@/ui/Toast";

export function LinkGuestScreen({ route, navigation }: RootScreenProps<"LinkGuest">): ReactNode {
  const { groupId, guestId, guestName } = route.params;
  const { callFunction } = useSession();
  const data = useGroupState(groupId);
  const [selectedMember, setSelectedMember] = useState<Member | null>(null);

  const linkGuest = useAction(async () => {
    if (!selectedMember?.userId) return;
    await callFunction(linkGuestCallable, { groupId, guestId, userId: selectedMember.userId });
    playSuccessHaptic();
    showToast(`Linked to ${selectedMember.name}`);
    navigation.popTo("Member", { groupId, memberId: selectedMember.id });
  });

  return (
    <LiveScreen title={`Who is ${guestName}?`} data={data}>
      {({ members }) => (
        <ScreenBody
          isScrollable={false}
          footer={
            <>
              <ErrorBanner message={linkGuest.errorMessage} />
              <Button
                label={selectedMember ? `Link to ${selectedMember.name}` : "Pick a member"}
                isDisabled={!selectedMember}
                isPending={linkGuest.isPending}
                onPress={linkGuest.run}
              />
            </>
          }
        >
          <Text variant="detail" color="muted">
            The guest's rounds, handicap, rung and balances go to the member you pick. You can undo it under Claims.
          </Text>
          <MemberList
            members={members.filter((member) => member.userId !== null)}
            renderRow={(member) => (
              <RadioRow
                title={member.name}
                isSelected={member.id === selectedMember?.id}
                onPress={() => setSelectedMember(member)}
              />
            )}
          />
        </ScreenBody>
      )}
    </LiveScreen>
  );
}
