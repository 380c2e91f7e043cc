import type { HistoryRound } from "@turncard/lib/handicap/handicapHistory";
import { formatHandicapIndex, formatPlayingHandicap } from "@turncard/lib/handicap/handicapText";
import { createTrendScale } from "@turncard/lib/handicap/trendScale";
import { formatCalendarDate } from "@turncard/lib/text/dates";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Line, Polygon, Polyline, Text as SvgText } from "react-native-svg";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

const CHART_HEIGHT = 148;
const PLOT = { top: 8, bottom: CHART_HEIGHT - 26, left: 30, rightInset: 6 };
const POINT_RADIUS = 4;
const LABEL_BASELINE_OFFSET = 4;

interface TrendChartProps {
  /** At least two, oldest first. */
  rounds: readonly HistoryRound[];
}

/** Draws the index as a line and each round's differential as a point, on a hero card. */
export function TrendChart({ rounds }: TrendChartProps): ReactNode {
  const { colors, typography } = useUnistyles().theme;
  const [width, setWidth] = useState(0);
  const plotRight = width - PLOT.rightInset;
  const scale = createTrendScale(rounds.flatMap((round) => [round.differential, round.resultingIndex]));
  const getX = (roundIndex: number): number => PLOT.left + ((plotRight - PLOT.left) * roundIndex) / (rounds.length - 1);
  const getY = (value: number): number => PLOT.bottom - (PLOT.bottom - PLOT.top) * scale.getFraction(value);

  const linePoints = rounds.map((round, roundIndex) => `${getX(roundIndex)},${getY(round.resultingIndex)}`).join(" ");
  const dates = rounds.map((round) => formatCalendarDate(round.date));
  const { fontFamily, fontSize } = typography.caption;
  const labelProps = { fontFamily, fontSize, fill: colors.onHeaderMuted };
  const dateLabelProps = { ...labelProps, y: CHART_HEIGHT - LABEL_BASELINE_OFFSET };

  return (
    <View
      accessible
      role="img"
      aria-label={`Handicap trend: ${rounds.map((round) => formatHandicapIndex(round.resultingIndex)).join(", ")}`}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.chart}
    >
      <Svg width={width} height={CHART_HEIGHT}>
        {scale.ticks.map((tick) => (
          <G key={tick}>
            <Line x1={PLOT.left} x2={plotRight} y1={getY(tick)} y2={getY(tick)} stroke={colors.headerControl} />
            <SvgText {...labelProps} x={0} y={getY(tick) + LABEL_BASELINE_OFFSET}>
              {formatPlayingHandicap(tick)}
            </SvgText>
          </G>
        ))}
        <Polygon
          points={`${PLOT.left},${PLOT.bottom} ${linePoints} ${plotRight},${PLOT.bottom}`}
          fill={colors.onHeaderLive}
          fillOpacity={0.12}
        />
        <Polyline
          points={linePoints}
          fill="none"
          stroke={colors.onHeaderLive}
          strokeWidth={2.5}
          strokeLinejoin="round"
          strokeLinecap="round"
        />
        {rounds.map(({ outingId, differential, isCounted }, roundIndex) => (
          <Circle
            key={outingId}
            cx={getX(roundIndex)}
            cy={getY(differential)}
            r={POINT_RADIUS}
            fill={isCounted ? colors.accent : colors.header}
            stroke={isCounted ? colors.accent : colors.onHeaderMuted}
            strokeWidth={1.5}
          />
        ))}
        <SvgText {...dateLabelProps} x={PLOT.left}>
          {dates[0]}
        </SvgText>
        <SvgText {...dateLabelProps} x={width} textAnchor="end">
          {dates[dates.length - 1]}
        </SvgText>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ chart: { height: CHART_HEIGHT, overflow: "hidden" } });
