import { range } from "es-toolkit";
import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Path, Rect, Text as SvgText } from "react-native-svg";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

// In the units of the 320 × 190 view box.
const CARD = { x: 40, y: 35, width: 240, height: 120 };
const GRID = { x: 48, y: 43, width: 224, height: 104 };
const HEADING_HEIGHT = 16;
const ROW_HEIGHT = 22;
const COLUMN_WIDTH = 20;
const FIRST_COLUMN_X = GRID.x + 44;
const FRAME_CORNERS =
  "M22 46V28a10 10 0 0 1 10-10h18M270 18h18a10 10 0 0 1 10 10v18M298 144v18a10 10 0 0 1-10 10h-18M50 172H32a10 10 0 0 1-10-10v-18";
const NAME_SCRIBBLE = "c3-11 5-9 5-1s5-7 7-2 4 2 6-2 3 5 6 2 4-1 7-1";
const SCORE_ROWS = ["453545354", "543564365", "564565365", "562555465"];
/** Out of the layout flow, so that the canvas takes its height from the free space on the screen. */
const DRAWING_STYLE = { position: "absolute" } as const;

function getColumnCenter(columnIndex: number): number {
  return FIRST_COLUMN_X + (columnIndex + 0.5) * COLUMN_WIDTH;
}

function getRowTop(rowIndex: number): number {
  return GRID.y + HEADING_HEIGHT + rowIndex * ROW_HEIGHT;
}

/** A scorecard that fills a camera's frame. */
export function FramingIllustration(): ReactNode {
  const { colors, typography } = useUnistyles().theme;
  const digitProps = { fontFamily: typography.number.fontFamily, textAnchor: "middle" } as const;
  return (
    <View aria-hidden style={styles.canvas}>
      <Svg width="100%" height="100%" viewBox="0 0 320 190" style={DRAWING_STYLE}>
        <Path d={FRAME_CORNERS} fill="none" stroke={colors.accent} strokeWidth={4} strokeLinecap="round" />
        <G transform="rotate(-2 160 95)">
          <Rect {...CARD} rx={6} fill={colors.paper} />
          <Rect {...GRID} fill="none" stroke={colors.onHeaderMuted} />
          {range(9).map((columnIndex) => (
            <Path
              key={columnIndex}
              d={`M${FIRST_COLUMN_X + columnIndex * COLUMN_WIDTH} ${GRID.y}v${GRID.height}`}
              stroke={colors.onHeaderMuted}
            />
          ))}
          <Rect {...GRID} height={HEADING_HEIGHT} fill={colors.onHeaderMuted} />
          {range(9).map((columnIndex) => (
            <SvgText
              key={columnIndex}
              {...digitProps}
              x={getColumnCenter(columnIndex)}
              y={GRID.y + 11.5}
              fontSize={10}
              fill={colors.ink}
            >
              {columnIndex + 1}
            </SvgText>
          ))}
          {SCORE_ROWS.map((scores, rowIndex) => (
            <G key={scores} transform={`translate(0 ${getRowTop(rowIndex)})`}>
              <Path d={`M${GRID.x} 0h${GRID.width}`} stroke={colors.onHeaderMuted} />
              <Path d={`M${GRID.x + 6} 15${NAME_SCRIBBLE}`} fill="none" stroke={colors.ink} strokeLinecap="round" />
              {range(9).map((columnIndex) => (
                <SvgText
                  key={columnIndex}
                  {...digitProps}
                  x={getColumnCenter(columnIndex)}
                  y={16}
                  fontSize={14}
                  fill={colors.ink}
                >
                  {scores[columnIndex]}
                </SvgText>
              ))}
            </G>
          ))}
          <Circle cx={getColumnCenter(2)} cy={getRowTop(3.5)} r={8} fill="none" stroke={colors.ink} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  canvas: { flexGrow: 1, height: theme.getSpacing(12), maxHeight: theme.getSpacing(28) },
}));
