import { type ReactNode, useEffect } from "react";
import { StyleSheet } from "react-native-unistyles";
import { useAction } from "@/hooks/useAction";
import { useOutingAlerts } from "@/hooks/useOutingAlerts";
import { useServices } from "@/hooks/useServices";
import type { OutingState } from "@/stores/outingState";
import { playSelectionHaptic } from "@/ui/haptics";
import { Icon } from "@/ui/Icon";
import { showToast } from "@/ui/Toast";
import { Touchable } from "@/ui/Touchable";

const HIT_SLOP = 4;

interface AlertsToggleProps {
  state: OutingState;
}

/** The leaderboard's bell. The first live board that a player opens asks for the system permission. */
export function AlertsToggle({ state }: AlertsToggleProps): ReactNode {
  const { reportError } = useServices();
  const { isAvailable, isEnabled, isBlocked, needsPrompt, setEnabled, requestPermission } = useOutingAlerts(
    state.outing,
  );
  const toggleAlerts = useAction(async () => {
    playSelectionHaptic();
    await setEnabled(!isEnabled);
    showToast(isEnabled ? "Alerts off for this outing" : "Alerts on for birdies, new leaders and the beer cart");
  }, showToast);

  useEffect(() => {
    if (needsPrompt) requestPermission().catch(reportError);
  }, [needsPrompt, requestPermission, reportError]);

  if (!isAvailable) return null;
  const enabledIcon = isBlocked ? "bell-alert-outline" : "bell-ring";
  return (
    <Touchable
      role="switch"
      aria-label="Alerts"
      aria-checked={isEnabled}
      hitSlop={HIT_SLOP}
      onPress={() => toggleAlerts.run()}
      style={styles.toggle}
    >
      <Icon
        name={isEnabled ? enabledIcon : "bell-off-outline"}
        size={20}
        color={isEnabled ? "accent" : "onHeaderMuted"}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  toggle: {
    width: theme.touchTarget - 2 * HIT_SLOP,
    height: theme.touchTarget - 2 * HIT_SLOP,
    alignItems: "center",
    justifyContent: "center",
    marginLeft: HIT_SLOP,
    borderRadius: theme.radius.full,
    backgroundColor: theme.colors.headerControl,
  },
}));
