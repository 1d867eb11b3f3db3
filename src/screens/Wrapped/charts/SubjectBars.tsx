import type { ReactNode } from "react";
import { View } from "react-native";
import { Row } from "../../../components/UI/Layout";
import { STORY_COLORS } from "../../../constants/storyThemes";
import { countMissed, type Tally } from "../../../domain/attendance/tally";
import { CanvasText } from "../canvas/CanvasText";
import { useCanvas, type ChartProps } from "../canvas/context";
import { Entrance } from "../canvas/Entrance";

const MAX_ROW_COUNT = 5;
/** Leaves room for a name on two lines. */
const ROW_HEIGHT = 66;
const BAR_HEIGHT = 18;

/** The subjects by periods missed or, when none was missed, by periods attended. */
export function SubjectBars({
  statistics: { subjectRanking, mostMissed },
  privacy,
  width,
  height,
}: ChartProps): ReactNode {
  const { scale, accent } = useCanvas();
  const getCount = mostMissed ? countMissed : (tally: Tally): number => tally.attended;
  const rowCount = Math.max(1, Math.min(MAX_ROW_COUNT, Math.floor(height / (ROW_HEIGHT * scale))));
  const maxCount = Math.max(...subjectRanking.map(getCount));

  return (
    <View style={{ width, gap: 10 * scale }}>
      {subjectRanking.slice(0, rowCount).map((summary, index) => (
        <View key={summary.subject.id} accessible style={{ gap: 2 * scale }}>
          <Row style={{ gap: 8 * scale }}>
            <CanvasText variant="strong" size={15} style={{ flex: 1 }}>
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
    </View>
  );
}
