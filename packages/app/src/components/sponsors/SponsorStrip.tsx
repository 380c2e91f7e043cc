import { getRotatingSponsor, SPONSOR_ROTATION_INTERVAL_MS } from "@turncard/lib/sponsors/tiers";
import { type ReactNode, useState } from "react";
import { useWindowDimensions } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useRootNavigation } from "@/navigators/rootStack";
import type { OutingState } from "@/stores/outingState";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";
import { isNarrowLayout } from "@/ui/theme";
import { SponsorLogo } from "./SponsorLogo";

const HIT_SLOP = 8;

interface SponsorStripProps {
  state: OutingState;
}

/** Shows each sponsor in turn, from the top tier, and opens the list of all of them. */
export function SponsorStrip({ state: { outing } }: SponsorStripProps): ReactNode {
  const navigation = useRootNavigation();
  const { width, fontScale } = useWindowDimensions();
  const currentTime = useCurrentTime(SPONSOR_ROTATION_INTERVAL_MS);
  const [startTime] = useState(currentTime);
  const stepIndex = Math.round(Math.abs(currentTime - startTime) / SPONSOR_ROTATION_INTERVAL_MS);
  const sponsor = getRotatingSponsor(outing.sponsors, stepIndex);
  const isNarrow = isNarrowLayout(width, fontScale);
  if (!sponsor) return null;
  return (
    <Touchable
      aria-label={`Presented by ${sponsor.name}`}
      hitSlop={HIT_SLOP}
      onPress={() => navigation.navigate("Sponsors", { outingId: outing.id })}
      style={styles.strip}
    >
      <Text variant={isNarrow ? "tabLabel" : "overline"} color="muted" style={styles.label}>
        Presented by
      </Text>
      {sponsor.logoUrl !== null && <SponsorLogo sponsor={sponsor} size="strip" />}
      <Text variant={isNarrow ? "captionStrong" : "detailStrong"} numberOfLines={1} style={styles.name}>
        {sponsor.name}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  strip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: theme.getSpacing(1),
    minHeight: theme.touchTarget - 2 * HIT_SLOP,
    marginBottom: HIT_SLOP,
  },
  label: { flexShrink: 0 },
  name: { flexShrink: 1, fontFamily: theme.typography.heading.fontFamily },
}));
