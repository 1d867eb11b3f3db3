import { useDeferredValue, type ReactNode } from "react";
import { ZONE_APPEARANCE } from "../../../components/appearance";
import { Chip } from "../../../components/UI/Chip";
import { ChipScroller } from "../../../components/UI/ChipScroller";
import { Icon } from "../../../components/UI/Icon";
import { Text } from "../../../components/UI/Text";
import { sortWorstFirst, summarizeSemester } from "../../../domain/attendance/summary";
import { listUnmarked } from "../../../domain/attendance/unmarked";
import { getShortNames } from "../../../domain/subjects/names";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { useProgressiveItems } from "../../../hooks/useProgressiveRender";
import { useAppData, useNow } from "../../../hooks/useStore";
import { formatStatusLine } from "../../../utils/attendanceText";

const VISIBLE_CHIP_COUNT = 3;

export function StatusChips(): ReactNode {
  const navigation = useAppNavigation();
  // Deferred, so that a mark's own card updates first.
  const data = useDeferredValue(useAppData());
  const unmarkedCount = listUnmarked(data, useNow()).length;
  const summaries = useProgressiveItems(
    sortWorstFirst(summarizeSemester(data).subjects),
    VISIBLE_CHIP_COUNT,
  );

  return (
    <ChipScroller>
      {/* In this row, so that the buttons below do not move when it disappears. */}
      {unmarkedCount > 0 && (
        <Chip
          label={`${unmarkedCount} unmarked`}
          onPress={() => navigation.navigate("CatchUp", { scope: "all" })}
        >
          <Icon name="arrow-forward-circle" color="warning" />
        </Chip>
      )}
      {summaries.map(({ subject, ...summary }) => (
        <Chip
          key={subject.id}
          label={getShortNames(data.subjects).get(subject.id) ?? subject.name}
          accessibilityLabel={`${subject.name}: ${formatStatusLine(summary)}`}
          dotColor={subject.color}
          onPress={() => navigation.navigate("Subject", { subjectId: subject.id })}
        >
          <Text variant="caption" color={ZONE_APPEARANCE[summary.zone].color}>
            {formatStatusLine(summary, { isBrief: true })}
          </Text>
        </Chip>
      ))}
    </ChipScroller>
  );
}
