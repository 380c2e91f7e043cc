import { hasMoney } from "@turncard/lib/games/money";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { ScanReminder } from "@/components/cards/ScanReminder";
import { BeerCartButton } from "@/components/messages/BeerCartButton";
import { SponsorStrip } from "@/components/sponsors/SponsorStrip";
import { useRootNavigation } from "@/navigators/rootStack";
import { findScorableFoursome, type OutingState } from "@/stores/outingState";
import { Button } from "@/ui/Button";
import { Row } from "@/ui/Row";

interface LeaderboardActionsProps {
  state: OutingState;
}

export function LeaderboardActions({ state }: LeaderboardActionsProps): ReactNode {
  const navigation = useRootNavigation();
  const { id: outingId, code, status } = state.outing;

  function renderActions(): ReactNode {
    if (status === "finished") {
      return hasMoney(state.outing) ? (
        <Button
          icon="cash-multiple"
          label="Settle up"
          onPress={() => navigation.navigate("SettleUp", { outingId })}
          style={styles.primary}
        />
      ) : (
        <Button
          icon="share-variant-outline"
          label="Share results"
          onPress={() => navigation.navigate("Invite", { outingId })}
          style={styles.primary}
        />
      );
    }
    if (!findScorableFoursome(state)) {
      return (
        <Button label="Join this outing" onPress={() => navigation.navigate("Join", { code })} style={styles.primary} />
      );
    }
    return (
      <>
        <BeerCartButton state={state} />
        <Button
          icon="camera-outline"
          label="Scan card"
          onPress={() => navigation.navigate("ScanCard", { outingId })}
          style={styles.primary}
        />
      </>
    );
  }

  return (
    <View style={styles.footer}>
      <ScanReminder state={state} />
      <SponsorStrip state={state} />
      <Row>{renderActions()}</Row>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  footer: { paddingHorizontal: theme.getSpacing(1.5), paddingVertical: theme.getSpacing(1) },
  primary: { flex: 1 },
}));
