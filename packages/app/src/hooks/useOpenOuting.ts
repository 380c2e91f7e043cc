import type { OutingTabTarget } from "@/navigators/OutingTabs";
import { useRootNavigation } from "@/navigators/rootStack";

/** Returns a function that opens an outing's tab, going back to the outing when it is already in the stack. */
export function useOpenOuting(): (outingId: string, target?: OutingTabTarget) => void {
  const navigation = useRootNavigation();
  return (outingId, target = { screen: "Leaderboard" }) =>
    navigation.navigate("Outing", { outingId, ...target }, { pop: true });
}
