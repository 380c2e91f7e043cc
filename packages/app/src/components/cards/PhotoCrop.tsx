import type { PhotoBox } from "@turncard/lib/review/cardReading";
import { getUprightBox, type PhotoLayout } from "@turncard/lib/review/photoGeometry";
import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { G, Image, Rect } from "react-native-svg";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

/** In multiples of the box's shorter side. Handwriting often crosses a cell's lines. */
const CELL_MARGIN = 0.3;
const ROW_MARGIN = 0.1;
const OUTLINE_WIDTH = 0.05;

export interface ReviewPhoto {
  /** Undefined until the photo has loaded. */
  uri: string | undefined;
  layout: PhotoLayout;
}

interface PhotoCropProps {
  photo: ReviewPhoto;
  box: PhotoBox;
  /** A cell is outlined in a square with its surroundings; a row keeps its own proportions. */
  shape: "cell" | "row";
  accessibilityLabel: string;
}

/** Shows part of a card photo upright, as wide as its parent. */
export function PhotoCrop({ photo: { uri, layout }, box, shape, accessibilityLabel }: PhotoCropProps): ReactNode {
  const { theme } = useUnistyles();
  const uprightBox = getUprightBox(box, layout);
  const { x, y, width, height } = uprightBox;
  const isCell = shape === "cell";
  const shorterSide = Math.min(width, height);
  const margin = shorterSide * (isCell ? CELL_MARGIN : ROW_MARGIN);
  const viewWidth = (isCell ? Math.max(width, height) : width) + 2 * margin;
  const viewHeight = isCell ? viewWidth : height + 2 * margin;
  const viewBox = [x + (width - viewWidth) / 2, y + (height - viewHeight) / 2, viewWidth, viewHeight].join(" ");

  return (
    <View accessible role="img" aria-label={accessibilityLabel} style={styles.frame(viewWidth / viewHeight)}>
      {uri ? (
        <Svg width="100%" height="100%" viewBox={viewBox}>
          <G transform={`rotate(${layout.rotationDegrees})`}>
            <Image href={uri} width={layout.photoWidth} height={layout.photoHeight} preserveAspectRatio="none" />
          </G>
          {isCell && (
            <Rect
              {...uprightBox}
              rx={margin / 2}
              fill="none"
              stroke={theme.colors.accent}
              strokeWidth={shorterSide * OUTLINE_WIDTH}
            />
          )}
        </Svg>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: (aspectRatio: number) => ({
    width: "100%",
    aspectRatio,
    borderRadius: theme.radius.small,
    backgroundColor: theme.colors.divider,
    overflow: "hidden",
  }),
}));
