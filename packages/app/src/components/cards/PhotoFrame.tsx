import type { CardKey } from "@turncard/lib/callables/cards";
import type { ReactNode } from "react";
import { Image, type StyleProp, View, type ViewStyle } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useCardPhotoUri } from "@/hooks/useCardPhotoUri";
import { Icon } from "@/ui/Icon";
import { ZoomablePhoto } from "./ZoomablePhoto";

interface PhotoFrameProps {
  card: CardKey;
  /** A thumbnail is cropped to fill the frame and does not zoom. */
  isThumbnail?: boolean;
  /** Sets the frame's size. */
  style: StyleProp<ViewStyle>;
  /** Drawn over the photo. */
  children?: ReactNode;
}

/** A card's photo in a rounded frame, with a placeholder until it has loaded. */
export function PhotoFrame({ card, isThumbnail = false, style, children }: PhotoFrameProps): ReactNode {
  const { value: uri, errorCode } = useCardPhotoUri(card);

  function renderPhoto(): ReactNode {
    if (!uri) {
      return (
        <View style={styles.placeholder}>
          <Icon name={errorCode ? "image-off-outline" : "image-outline"} size={28} color="onHeaderMuted" />
        </View>
      );
    }
    return isThumbnail ? <Image source={{ uri }} style={styles.thumbnail} /> : <ZoomablePhoto uri={uri} />;
  }

  return (
    <View style={[styles.frame, style]}>
      {renderPhoto()}
      {children}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: { borderRadius: theme.radius.medium, backgroundColor: theme.colors.header, overflow: "hidden" },
  placeholder: { flex: 1, alignItems: "center", justifyContent: "center" },
  thumbnail: { width: "100%", height: "100%" },
}));
