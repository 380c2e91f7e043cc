import { formatTimeOfDay } from "@turncard/lib/text/dates";
import { joinDetails } from "@turncard/lib/text/phrases";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { ZoomablePhoto } from "@/components/cards/ZoomablePhoto";
import { LiveScreen } from "@/components/common/LiveScreen";
import { useCardPhotoUri } from "@/hooks/useCardPhotoUri";
import { useScan } from "@/hooks/useScans";
import type { RootScreenProps } from "@/navigators/rootStack";
import { Text } from "@/ui/Text";

export function CardPhotoScreen({ route }: RootScreenProps<"CardPhoto">): ReactNode {
  const photoUri = useCardPhotoUri(route.params);
  const scan = useScan(route.params).value;
  const subtitle = scan && joinDetails(`Foursome ${scan.foursome}`, formatTimeOfDay(scan.takenAt));
  return (
    <LiveScreen title="Card photo" subtitle={subtitle} data={photoUri}>
      {(uri) => (
        <>
          <ZoomablePhoto uri={uri} />
          <Text variant="caption" color="muted" align="center" style={styles.hint}>
            Pinch or double-tap to zoom
          </Text>
        </>
      )}
    </LiveScreen>
  );
}

const styles = StyleSheet.create((theme) => ({ hint: { padding: theme.getSpacing(2) } }));
