import { type ReactNode, useState } from "react";
import { Image, type LayoutRectangle, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { fitContainer, ResumableZoom, useImageResolution } from "react-native-zoom-toolkit";

const MAX_SCALE = 5;
/** Out of the layout flow: the zoom area takes a fixed size once measured, which would stop the frame from shrinking. */
const ZOOM_AREA_STYLE = { position: "absolute", width: "100%", height: "100%" } as const;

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
        <ResumableZoom maxScale={MAX_SCALE} extendGestures style={ZOOM_AREA_STYLE}>
          <Image
            source={{ uri }}
            accessible
            aria-label="Photo of the scorecard"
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
