import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Svg, { Circle, Line } from "react-native-svg";
import { Column } from "../../../components/UI/Layout";
import { STORY_COLORS } from "../../../constants/storyThemes";
import { getPlotPercentage } from "../../../domain/attendance/tally";
import { formatFraction } from "../../../utils/attendanceText";
import { CanvasText } from "../canvas/CanvasText";
import { useCanvas, type ChartProps } from "../canvas/context";
import { Entrance } from "../canvas/Entrance";
import { IconEmblem } from "./IconEmblem";

const RING = { cx: 100, cy: 100, r: 78, fill: "none", strokeWidth: 18 };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

/** The overall share against the target, for a semester without enough weeks to draw a trend. */
export function ShareGauge({
  statistics: { overall },
  privacy,
  width,
  height,
}: ChartProps): ReactNode {
  const { accent, scale } = useCanvas();
  if (privacy.hidesPercentage) {
    return <IconEmblem icon="lock-closed" width={width} height={height} />;
  }

  const size = Math.min(0.8 * width, height);
  const arcLength = (CIRCUMFERENCE * getPlotPercentage(overall)) / 100;

  return (
    <Entrance aria-hidden effect="zoom" delayMs={400}>
      <Svg width={size} height={size} viewBox="0 0 200 200">
        <Circle {...RING} stroke={STORY_COLORS.panel} />

        <Circle
          {...RING}
          stroke={accent}
          strokeDasharray={[arcLength, CIRCUMFERENCE]}
          transform="rotate(-90 100 100)"
        />
        <Line
          x1={100}
          y1={2}
          x2={100}
          y2={42}
          stroke={STORY_COLORS.rose}
          strokeWidth={3}
          strokeDasharray="7 4"
          transform={`rotate(${overall.target * 3.6} 100 100)`}
        />
      </Svg>
      <Column justify="center" style={StyleSheet.absoluteFill}>
        <CanvasText variant="display" size={(0.12 * size) / scale} isCentered>
          {formatFraction(overall)}
        </CanvasText>
        <CanvasText variant="strong" size={14} color={STORY_COLORS.rose} isCentered>
          Dashes: {overall.target}%
        </CanvasText>
      </Column>
    </Entrance>
  );
}
