import type { ReactNode } from "react";
import { Column, Row } from "../../../components/UI/Layout";
import { STORY_COLORS } from "../../../constants/storyThemes";
import { compareShares, EMPTY_TALLY, getPlotPercentage } from "../../../domain/attendance/tally";
import { getWorkingWeek } from "../../../domain/schedule/weekLayout";
import { formatShare } from "../../../utils/attendanceText";
import { formatWeekday } from "../../../utils/dateText";
import { CanvasText } from "../canvas/CanvasText";
import { useCanvas, type ChartProps } from "../canvas/context";
import { Entrance } from "../canvas/Entrance";
import { IconEmblem } from "./IconEmblem";

const LABELS_HEIGHT = 60;
const MAX_BAR_HEIGHT = 230;

export function WeekdayBars({
  statistics: { weekdays, bestDay },
  privacy,
  width,
  height,
}: ChartProps): ReactNode {
  const { scale, accent } = useCanvas();
  if (!bestDay) return <IconEmblem icon="search" width={width} height={height} />;

  // Without figures, the bars are relative to the best day so that their height gives nothing away.
  const fullHeightPercentage = privacy.hidesPercentage ? getPlotPercentage(bestDay) : 100;
  const week = getWorkingWeek(weekdays.map((tally) => tally.weekday));
  const trackHeight = Math.max(0, Math.min(height - LABELS_HEIGHT * scale, MAX_BAR_HEIGHT * scale));
  const labelSize = week.length > 6 ? 12 : 14;
  const borderRadius = 14 * scale;

  return (
    <Row style={{ width, gap: 0 }}>
      {week.map((weekday, index) => {
        const tally = weekdays.find((candidate) => candidate.weekday === weekday) ?? EMPTY_TALLY;
        return (
          <Column key={weekday} accessible fill style={{ gap: 6 * scale }}>
            {!privacy.hidesPercentage && (
              <CanvasText variant="strong" size={labelSize} isCentered>
                {formatShare(tally)}
              </CanvasText>
            )}
            <Column
              justify="flex-end"
              style={{
                height: trackHeight,
                marginHorizontal: 5 * scale,
                borderRadius,
                backgroundColor: "rgba(0, 0, 0, 0.14)",
              }}
            >
              <Entrance
                effect="growUp"
                delayMs={400 + 90 * index}
                style={{
                  height: (trackHeight * getPlotPercentage(tally)) / fullHeightPercentage,
                  borderRadius,
                  backgroundColor:
                    tally.held > 0 && compareShares(tally, bestDay) === 0
                      ? accent
                      : STORY_COLORS.inactive,
                }}
              />
            </Column>
            <CanvasText variant="strong" size={labelSize} isCentered>
              {formatWeekday(weekday, 3)}
            </CanvasText>
          </Column>
        );
      })}
    </Row>
  );
}
