import { type ReactNode, useState } from "react";
import { Image, type LayoutRectangle, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { fitContainer, ResumableZoom, useImageResolution } from "react-native-zoom-toolkit";

const MAX_SCALE = 8;

interface ZoomablePhotoProps {
  uri: string;
}

/** Fills its parent. Pinch or double-tap zooms, and the zoom stays when the fingers lift. */
export function ZoomablePhoto({ uri }: ZoomablePhotoProps): ReactNode {
  const { resolution } = useImageResolution({ uri });
  const [frame, setFrame] = useState<LayoutRectangle>();
  return (
    <View style={styles.frame} onLayout={(event) => setFrame(event.nativeEvent.layout)}>
      {resolution && frame && (
        <ResumableZoom maxScale={MAX_SCALE} extendGestures>
          <Image
            source={{ uri }}
            alt="Photo of the scorecard"
            // Android would otherwise decode at the unzoomed size.
            resizeMethod="scale"
            style={fitContainer(resolution.width / resolution.height, frame)}
          />
        </ResumableZoom>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: "hidden" } });
