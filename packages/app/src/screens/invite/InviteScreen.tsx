import type { ReactNode } from "react";
import { LiveScreen } from "@/components/common/LiveScreen";
import { OutingInvitation } from "@/components/join/OutingInvitation";
import { PublicLinks } from "@/components/sharing/PublicLinks";
import { useOutingState } from "@/hooks/useOutingState";
import type { RootScreenProps } from "@/navigators/rootStack";
import { Button } from "@/ui/Button";
import { ScreenBody } from "@/ui/ScreenBody";
import { SimMark } from "@/ui/SimMark";

export function InviteScreen({ route, navigation }: RootScreenProps<"Invite">): ReactNode {
  const { outingId, isNew = false } = route.params;
  const data = useOutingState(outingId);
  return (
    <LiveScreen
      title={isNew ? "Your outing is ready" : "Invite and share"}
      subtitle={data.value?.outing.name}
      trailing={data.value?.outing.isSim && <SimMark />}
      data={data}
    >
      {(state) => (
        <ScreenBody
          footer={
            isNew && <Button label="Go to leaderboard" onPress={() => navigation.replace("Outing", { outingId })} />
          }
        >
          {state.outing.status === "open" && (
            <OutingInvitation outing={state.outing} canReplaceCode={state.isCaptain && !isNew} />
          )}
          <PublicLinks state={state} />
        </ScreenBody>
      )}
    </LiveScreen>
  );
}
