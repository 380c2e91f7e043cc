import { range } from "es-toolkit";
import type { ReactNode } from "react";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";
import { useUnistyles } from "react-native-unistyles";

const SIZE = 220;
const RAY_ANGLES = range(0, 360, 15);
/** Clockwise from the bottom of the wreath. */
const LEAF_ANGLES = range(14, 140, 17);

const RAY_PATH = "M-2.5 -94 L-4.5 -110 H4.5 L2.5 -94 Z";
const STEM_PATH = "M8 67.5 A68 68 0 0 1 -43.7 -52.1";
const LEAF_PATH = "M0 0 Q-9 -7 -22 0 Q-9 7 0 0 Z";
const CROWN_PATH = "M-27 14 L-33 -18 L-15 -3 L0 -27 L15 -3 L33 -18 L27 14 Z";

function renderBranch(color: string): ReactNode {
  return (
    <>
      <Path d={STEM_PATH} fill="none" stroke={color} strokeWidth={2} strokeLinecap="round" />
      {LEAF_ANGLES.map((angle) => (
        <G key={angle} transform={`rotate(${angle}) translate(0 68)`}>
          <Path d={LEAF_PATH} transform="rotate(42)" />
          <Path d={LEAF_PATH} transform="rotate(-28)" />
        </G>
      ))}
      <Path d={LEAF_PATH} transform="rotate(139) translate(0 68) rotate(8)" />
    </>
  );
}

/** A crown inside a laurel wreath. The origin is the centre. */
export function ChampionWreath(): ReactNode {
  const { accent, headerControl } = useUnistyles().theme.colors;
  return (
    <Svg width={SIZE} height={SIZE} viewBox="-110 -110 220 220" aria-hidden>
      {RAY_ANGLES.map((angle) => (
        <Path key={angle} d={RAY_PATH} fill={headerControl} transform={`rotate(${angle})`} />
      ))}
      <G fill={accent}>
        {renderBranch(accent)}
        <G transform="scale(-1 1)">{renderBranch(accent)}</G>
        <Path d={CROWN_PATH} />
        <Rect x={-27} y={18} width={54} height={7} rx={2} />
        <Circle cx={-33} cy={-20} r={4} />
        <Circle cx={0} cy={-29} r={4} />
        <Circle cx={33} cy={-20} r={4} />
      </G>
    </Svg>
  );
}
