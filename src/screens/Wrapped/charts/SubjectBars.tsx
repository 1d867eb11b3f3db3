import type { ReactNode } from "react";
import { View } from "react-native";
import { Row } from "../../../components/UI/Layout";
import { STORY_COLORS } from "../../../constants/storyThemes";
import { countMissed, type Tally } from "../../../domain/attendance/tally";
import { sortBy } from "../../../domain/collections";
import { formatCount } from "../../../utils/plurals";
import { CanvasText } from "../canvas/CanvasText";
import { useCanvas, type ChartProps } from "../canvas/context";
import { Entrance } from "../canvas/Entrance";
import { AXIS_HEIGHT, AxisLabels } from "./AxisLabels";

const MAX_ROW_COUNT = 5;
const ROW_HEIGHT = 58;
const BAR_HEIGHT = 18;

/** The subjects by periods missed or, when none was missed, by periods attended. */
export function SubjectBars({
  statistics: { subjectRanking, mostMissed, overall },
  privacy,
  width,
  height,
}: ChartProps): ReactNode {
  const { scale, accent } = useCanvas();
  const getCount = mostMissed ? countMissed : (tally: Tally): number => tally.attended;
  const rowCount = Math.max(
    1,
    Math.min(MAX_ROW_COUNT, Math.floor((height / scale - AXIS_HEIGHT) / ROW_HEIGHT)),
  );
  const omittedCount = subjectRanking.length - rowCount;
  const maxCount = Math.max(...subjectRanking.map(getCount));

  return (
    <View style={{ width, gap: 10 * scale }}>
      {sortBy(subjectRanking, (summary) => -getCount(summary))
        .slice(0, rowCount)
        .map((summary, index) => (
          <View key={summary.subject.id} accessible style={{ gap: 2 * scale }}>
            <Row style={{ gap: 8 * scale }}>
              <CanvasText
                variant="strong"
                size={15}
                numberOfLines={1}
                ellipsizeMode="middle"
                style={{ flex: 1 }}
              >
                {privacy.hidesSubjects ? `Subject ${index + 1}` : summary.subject.name}
              </CanvasText>
              {!privacy.hidesPercentage && (
                <CanvasText variant="display" size={22}>
                  {getCount(summary)}
                </CanvasText>
              )}
            </Row>
            <Entrance
              effect="growRight"
              delayMs={400 + 120 * index}
              style={{
                width: Math.max(4 * scale, (width * getCount(summary)) / maxCount),
                height: BAR_HEIGHT * scale,
                borderRadius: BAR_HEIGHT * scale,
                backgroundColor: index === 0 || !mostMissed ? accent : STORY_COLORS.inactive,
              }}
            />
          </View>
        ))}
      <AxisLabels
        start={`${overall.isWeighted ? "Periods" : "Classes"} ${mostMissed ? "missed" : "attended"}`}
        end={omittedCount > 0 ? `and ${formatCount(omittedCount, "more subject")}` : ""}
      />
    </View>
  );
}
