import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Line, Path } from "react-native-svg";
import { STORY_COLORS } from "../../../constants/storyThemes";
import { getPlotPercentage } from "../../../domain/attendance/tally";
import { findLowPoint } from "../../../domain/wrapped/trend";
import { formatShare } from "../../../utils/attendanceText";
import { CanvasText } from "../canvas/CanvasText";
import { useCanvas, type ChartProps } from "../canvas/context";
import { Entrance } from "../canvas/Entrance";
import { AXIS_HEIGHT, AxisLabels } from "./AxisLabels";
import { createCurvePath } from "./curvePath";
import { ShareGauge } from "./ShareGauge";

const MIN_PERCENTAGE_RANGE = 8;
const MAX_PLOT_HEIGHT = 270;
const LOW_LABEL_WIDTH = 210;

/** The right inset holds the target's label, and the bottom inset the low point's. */
const INSETS = { top: 16, right: 74, bottom: 38, left: 12 };

export function TrendChart(props: ChartProps): ReactNode {
  const {
    statistics: { trend, overall },
    privacy,
    width,
    height,
  } = props;
  const { scale, accent } = useCanvas();
  const showsFigures = !privacy.hidesPercentage;
  const plotHeight = Math.max(0, Math.min(height - AXIS_HEIGHT * scale, MAX_PLOT_HEIGHT * scale));
  const values = [...trend.map(getPlotPercentage), ...(showsFigures ? [overall.target] : [])];
  const maxValue = Math.max(...values);
  const range = Math.max(maxValue - Math.min(...values), MIN_PERCENTAGE_RANGE);

  const getY = (percentage: number): number =>
    INSETS.top * scale +
    ((maxValue - percentage) / range) * (plotHeight - (INSETS.top + INSETS.bottom) * scale);
  const getX = (index: number): number =>
    INSETS.left * scale +
    (index / (trend.length - 1)) * (width - (INSETS.left + INSETS.right) * scale);

  const points = trend.map((point, index) => ({
    ...point,
    x: getX(index),
    y: getY(getPlotPercentage(point)),
  }));
  const [first] = points;
  const last = points.at(-1);
  if (!first || !last || first === last) return <ShareGauge {...props} />;

  const low = points.every(({ y }) => y === first.y) ? undefined : findLowPoint(points);
  const targetY = getY(overall.target);
  const lineEndX = last.x + 18 * scale;
  const curvePath = createCurvePath(points);

  /** Below the point, or below the dashed line where that would strike through the label. */
  function getLabelTop(pointY: number): number {
    const isStruck = targetY > pointY && targetY - pointY < INSETS.bottom * scale;
    return Math.max(pointY + 14 * scale, isStruck ? targetY + 4 * scale : 0);
  }

  return (
    <View style={{ width }}>
      <Entrance aria-hidden effect="growRight" delayMs={400}>
        <Svg width={width} height={plotHeight}>
          {showsFigures && (
            <>
              <Path
                d={`${curvePath}V${targetY}H${first.x}z`}
                fill={STORY_COLORS.text}
                fillOpacity={0.12}
              />
              <Line
                x1={0}
                x2={lineEndX}
                y1={targetY}
                y2={targetY}
                stroke={STORY_COLORS.rose}
                strokeWidth={2 * scale}
                strokeDasharray={[7 * scale, 6 * scale]}
              />
            </>
          )}
          <Path
            d={curvePath}
            fill="none"
            stroke={STORY_COLORS.text}
            strokeWidth={5 * scale}
            strokeLinecap="round"
          />
          <Circle
            cx={last.x}
            cy={last.y}
            r={9 * scale}
            fill={accent}
            stroke={accent}
            strokeOpacity={0.3}
            strokeWidth={12 * scale}
          />
          {low && <Circle cx={low.x} cy={low.y} r={8 * scale} fill={STORY_COLORS.gold} />}
        </Svg>
      </Entrance>
      {showsFigures && (
        <Entrance delayMs={900} style={StyleSheet.absoluteFill}>
          <CanvasText
            variant="strong"
            size={14}
            color={STORY_COLORS.rose}
            style={[styles.label, { left: lineEndX + 6 * scale, top: targetY - 19 * scale }]}
          >
            {`${overall.target}%\nline`}
          </CanvasText>
          {low && (
            <CanvasText
              variant="strong"
              size={14}
              color={STORY_COLORS.gold}
              isCentered={low.x > (LOW_LABEL_WIDTH / 2) * scale}
              style={[
                styles.label,
                {
                  width: LOW_LABEL_WIDTH * scale,
                  top: getLabelTop(low.y),
                  left: Math.max(
                    0,
                    Math.min(
                      low.x - (LOW_LABEL_WIDTH / 2) * scale,
                      width - LOW_LABEL_WIDTH * scale,
                    ),
                  ),
                },
              ]}
            >
              Lowest: week {low.weekNumber}, {formatShare(low, overall.target)}
            </CanvasText>
          )}
        </Entrance>
      )}
      <View style={{ width: lineEndX }}>
        <AxisLabels start={`Week ${first.weekNumber}`} end={`Week ${last.weekNumber}`} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ label: { position: "absolute" } });
