import AsyncStorage from "@react-native-async-storage/async-storage";
import type { WatchTransport } from "@turncard/lib/watch/protocol";
import { WatchEndpoint } from "@turncard/lib/watch/WatchEndpoint";
import { useFonts } from "expo-font";
import { type ReactNode, useEffect, useState } from "react";
import { AppState, StyleSheet, View } from "react-native";
import type { PagerView } from "./components/PageSwiper";
import { BASE_DIAMETER, COLORS, FONT_ASSETS } from "./theme";
import { WatchContent } from "./WatchContent";

interface WatchAppProps {
  transport: WatchTransport;
  Pager: PagerView;
  /** The round face's width in points. */
  diameter: number;
}

export function WatchApp({ transport, Pager, diameter }: WatchAppProps): ReactNode {
  const [areFontsLoaded] = useFonts(FONT_ASSETS);
  const [endpoint, setEndpoint] = useState<WatchEndpoint>();

  useEffect(() => {
    const openedEndpoint = new WatchEndpoint({ transport, storage: AsyncStorage, reportError: console.error });
    const subscription = AppState.addEventListener(
      "change",
      (status) => status === "active" && openedEndpoint.requestSnapshot(),
    );
    setEndpoint(openedEndpoint);
    return () => {
      subscription.remove();
      openedEndpoint.close();
    };
  }, [transport]);

  return (
    <View style={styles.screen}>
      <View style={[styles.face, { transform: [{ scale: diameter / BASE_DIAMETER }] }]}>
        {areFontsLoaded && endpoint && <WatchContent endpoint={endpoint} Pager={Pager} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: "center", justifyContent: "center", backgroundColor: COLORS.background },
  face: { width: BASE_DIAMETER, height: BASE_DIAMETER },
});
