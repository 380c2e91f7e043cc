import type { Crop, PhotoLayout } from "@turncard/lib/review/photoCrops";
import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { G, Image, Rect } from "react-native-svg";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

/** In fractions of the crop's width. */
const OUTLINE_WIDTH = 0.025;
const OUTLINE_RADIUS = 0.08;

export interface ReviewPhoto {
  /** Undefined until the photo has loaded. */
  uri: string | undefined;
  layout: PhotoLayout;
}

interface PhotoCropProps {
  photo: ReviewPhoto;
  crop: Crop;
  accessibilityLabel: string;
}

/** Shows part of a card photo, as wide as its parent. */
export function PhotoCrop({ photo: { uri, layout }, crop, accessibilityLabel }: PhotoCropProps): ReactNode {
  const { theme } = useUnistyles();
  const { centerX, centerY, width, height, rotationDegrees, outline } = crop;
  return (
    <View accessible role="img" aria-label={accessibilityLabel} style={[styles.frame, { aspectRatio: width / height }]}>
      {uri ? (
        <Svg width="100%" height="100%" viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}>
          <G transform={`rotate(${rotationDegrees}) translate(${-centerX} ${-centerY})`}>
            <Image href={uri} width={layout.photoWidth} height={layout.photoHeight} preserveAspectRatio="none" />
          </G>
          {outline && (
            <Rect
              {...outline}
              x={-outline.width / 2}
              y={-outline.height / 2}
              rx={width * OUTLINE_RADIUS}
              fill="none"
              stroke={theme.colors.accent}
              strokeWidth={width * OUTLINE_WIDTH}
            />
          )}
        </Svg>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: { width: "100%", borderRadius: theme.radius.small, backgroundColor: theme.colors.divider, overflow: "hidden" },
}));
