import { STAGE_LABELS } from "@turncard/lib/review/reviewText";
import { joinDetails } from "@turncard/lib/text/phrases";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { getOwnUnconfirmedCardsSource } from "@/api/cardSources";
import { useLiveData } from "@/hooks/useLiveData";
import { useScans } from "@/hooks/useScans";
import { useSession } from "@/hooks/useSession";
import { useRootNavigation } from "@/navigators/rootStack";
import type { OutingState } from "@/stores/outingState";
import { Banner } from "@/ui/Banner";

interface ScanReminderProps {
  state: OutingState;
}

/** Leads back to the user's own unconfirmed scan, such as one that was read when the signal returned. */
export function ScanReminder({ state: { outing } }: ScanReminderProps): ReactNode {
  const navigation = useRootNavigation();
  const { userId } = useSession();
  const isOpen = outing.status === "open";
  const cards = useLiveData(isOpen ? getOwnUnconfirmedCardsSource(outing.id, userId) : null);
  const scan = useScans(outing.id, cards.value).find(({ stage }) => stage.name !== "confirmed");
  if (!isOpen || !scan) return null;

  return (
    <View style={styles.reminder}>
      <Banner
        icon="camera-outline"
        message={joinDetails("Your card", STAGE_LABELS[scan.stage.name])}
        onPress={() => navigation.navigate("Review", { outingId: outing.id, cardId: scan.cardId })}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({ reminder: { marginBottom: theme.getSpacing(1) } }));
