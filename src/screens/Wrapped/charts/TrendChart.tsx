import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, Line, Path } from "react-native-svg";
import { Row } from "../../../components/UI/Layout";
import { STORY_COLORS } from "../../../constants/storyThemes";
import { getPlotPercentage } from "../../../domain/attendance/tally";
import { findLowPoint, type TrendPoint } from "../../../domain/wrapped/trend";
import { formatShare } from "../../../utils/attendanceText";
import { CanvasText } from "../canvas/CanvasText";
import { useCanvas, type ChartProps } from "../canvas/context";
import { Entrance } from "../canvas/Entrance";
import { ShareGauge } from "./ShareGauge";

const MIN_PERCENTAGE_RANGE = 8;
const MAX_PLOT_HEIGHT = 230;
const LEGEND_HEIGHT = 40;

interface Point {
  x: number;
  y: number;
}

/** The smaller of the rises on both sides, and 0 at a turn, so the curve never overshoots a value. */
function getTangentRise(points: readonly Point[], index: number, y: number): number {
  const riseBefore = y - (points[index - 1]?.y ?? y);
  const riseAfter = (points[index + 1]?.y ?? y) - y;
  if (riseBefore * riseAfter <= 0) return 0;
  return Math.abs(riseBefore) < Math.abs(riseAfter) ? riseBefore : riseAfter;
}

function createCurvePath(points: readonly Point[]): string {
  const segments = points.map(({ x, y }, index) => {
    const previous = points[index - 1];
    if (!previous) return `M${x} ${y}`;
    const run = (x - previous.x) / 3;
    const startY = previous.y + getTangentRise(points, index - 1, previous.y) / 3;
    const endY = y - getTangentRise(points, index, y) / 3;
    return `C${previous.x + run} ${startY} ${x - run} ${endY} ${x} ${y}`;
  });
  return segments.join("");
}

export function TrendChart(props: ChartProps): ReactNode {
  return props.statistics.trend.length > 1 ? <TrendLine {...props} /> : <ShareGauge {...props} />;
}

function TrendLine({
  statistics: { trend, overall },
  privacy,
  width,
  height,
}: ChartProps): ReactNode {
  const { scale, accent } = useCanvas();
  const showsTarget = !privacy.hidesPercentage;
  const plotHeight = Math.max(0, Math.min(height - LEGEND_HEIGHT * scale, MAX_PLOT_HEIGHT * scale));
  const inset = 16 * scale;
  const values = [...trend.map(getPlotPercentage), ...(showsTarget ? [overall.target] : [])];
  const middle = (Math.max(...values) + Math.min(...values)) / 2;
  const range = Math.max(Math.max(...values) - Math.min(...values), MIN_PERCENTAGE_RANGE);

  const getY = (percentage: number): number =>
    plotHeight / 2 - ((percentage - middle) / range) * (plotHeight - 2 * inset);

  function getPoint(point: TrendPoint): Point {
    const fraction = trend.indexOf(point) / (trend.length - 1);
    return { x: inset + fraction * (width - 2 * inset), y: getY(getPlotPercentage(point)) };
  }

  const points = trend.map(getPoint);
  const endPoint = points.at(-1);
  const isFlat = points.every((point) => point.y === endPoint?.y);
  const lowPoint = isFlat ? undefined : findLowPoint(trend);
  const dashProps = {
    stroke: STORY_COLORS.rose,
    strokeWidth: 2 * scale,
    strokeDasharray: [7 * scale, 6 * scale],
  };
  const curveProps = { d: createCurvePath(points), fill: "none", strokeLinecap: "round" } as const;

  return (
    <View style={{ gap: 10 * scale }}>
      <Entrance aria-hidden effect="growRight" delayMs={400}>
        <Svg width={width} height={plotHeight}>
          {showsTarget && (
            <Line
              x1={0}
              x2={width}
              y1={getY(overall.target)}
              y2={getY(overall.target)}
              {...dashProps}
            />
          )}
          <Path {...curveProps} stroke={accent} strokeOpacity={0.14} strokeWidth={16 * scale} />
          <Path {...curveProps} stroke={STORY_COLORS.text} strokeWidth={5 * scale} />
          {lowPoint && (
            <Circle
              cx={getPoint(lowPoint).x}
              cy={getPoint(lowPoint).y}
              r={8 * scale}
              fill={STORY_COLORS.gold}
            />
          )}
          {endPoint && (
            <Circle
              cx={endPoint.x}
              cy={endPoint.y}
              r={9 * scale}
              fill={lowPoint === trend.at(-1) ? STORY_COLORS.gold : accent}
              stroke={accent}
              strokeOpacity={0.3}
              strokeWidth={12 * scale}
            />
          )}
        </Svg>
      </Entrance>
      {showsTarget && (
        <Entrance delayMs={900}>
          <Row style={{ gap: 6 * scale }}>
            <Svg aria-hidden width={20 * scale} height={4 * scale}>
              <Line x1={0} x2={20 * scale} y1={2 * scale} y2={2 * scale} {...dashProps} />
            </Svg>
            <CanvasText variant="strong" size={14} style={{ flex: 1 }}>
              {overall.target}% line
            </CanvasText>
            {lowPoint && (
              <CanvasText variant="strong" size={14} color={STORY_COLORS.gold}>
                Lowest: week {lowPoint.weekNumber}, {formatShare(lowPoint, overall.target)}
              </CanvasText>
            )}
          </Row>
        </Entrance>
      )}
    </View>
  );
}
