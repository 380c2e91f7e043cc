import type { ReactNode } from "react";
import { LeaderboardActions } from "@/components/leaderboard/LeaderboardActions";
import { LeaderboardHeader } from "@/components/leaderboard/LeaderboardHeader";
import { OutingBoard } from "@/components/leaderboard/OutingBoard";
import { OutingBanners } from "@/components/messages/OutingBanners";
import { OutingHeader } from "@/components/outing/OutingHeader";
import { OutingTabScreen } from "@/components/outing/OutingTabScreen";
import { useIsKeyboardVisible } from "@/hooks/useIsKeyboardVisible";
import { useRootNavigation } from "@/navigators/rootStack";
import { EmptyState } from "@/ui/EmptyState";

interface LeaderboardScreenProps {
  outingId: string;
}

export function LeaderboardScreen({ outingId }: LeaderboardScreenProps): ReactNode {
  const navigation = useRootNavigation();
  // During a search the bands and actions are hidden, to leave room for results above the keyboard.
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <OutingTabScreen
      outingId={outingId}
      title="Leaderboard"
      renderHeader={(state) =>
        isKeyboardVisible ? <OutingHeader state={state} /> : <LeaderboardHeader state={state} />
      }
    >
      {(state) => (
        <>
          <OutingBanners state={state} />
          {state.entries.length > 0 ? (
            <OutingBoard state={state} />
          ) : (
            <EmptyState
              icon="account-multiple-plus-outline"
              title="Nobody's in yet"
              message="Players show up here as they join with the code."
              action={{ label: "Invite players", onPress: () => navigation.navigate("Invite", { outingId }) }}
            />
          )}
          {state.entries.length > 0 && !isKeyboardVisible && <LeaderboardActions state={state} />}
        </>
      )}
    </OutingTabScreen>
  );
}
