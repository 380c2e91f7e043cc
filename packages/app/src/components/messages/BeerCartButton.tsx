import { announceBeerCartCallable } from "@turncard/lib/callables/messages";
import { formatWait } from "@turncard/lib/messages/beerCart";
import { randomUUID } from "expo-crypto";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { useAction } from "@/hooks/useAction";
import { useBeerCartWaitMs } from "@/hooks/useBeerCartWaitMs";
import { useSession } from "@/hooks/useSession";
import type { OutingState } from "@/stores/outingState";
import { Button } from "@/ui/Button";
import { playSuccessHaptic } from "@/ui/haptics";
import { showToast } from "@/ui/Toast";

interface BeerCartButtonProps {
  state: OutingState;
}

/** The call is not queued: delivered after a reconnection, it would announce a cart that has left. */
export function BeerCartButton({ state: { outing } }: BeerCartButtonProps): ReactNode {
  const { callFunction } = useSession();
  const waitMs = useBeerCartWaitMs(outing);
  const announceBeerCart = useAction(async () => {
    await callFunction(announceBeerCartCallable, { outingId: outing.id, messageId: randomUUID() });
    playSuccessHaptic();
  }, showToast);

  const isWaiting = waitMs > 0;
  return (
    <Button
      variant="secondary"
      icon="glass-mug-variant"
      label={isWaiting ? formatWait(waitMs) : "Beer cart"}
      accessibilityLabel={isWaiting ? `Beer cart, available in ${formatWait(waitMs)}` : undefined}
      isDisabled={isWaiting}
      isPending={announceBeerCart.isPending}
      onPress={announceBeerCart.run}
      style={styles.button}
    />
  );
}

// A minimum width keeps the neighbouring button still during the countdown.
const styles = StyleSheet.create((theme) => ({ button: { minWidth: theme.getSpacing(16.5) } }));
