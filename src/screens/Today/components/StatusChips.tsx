import { memo, type ReactNode } from "react";
import { ZONE_APPEARANCE } from "../../../components/appearance";
import { Chip } from "../../../components/UI/Chip";
import { ChipScroller } from "../../../components/UI/ChipScroller";
import { Text } from "../../../components/UI/Text";
import { sortWorstFirst, summarizeSemester } from "../../../domain/attendance/summary";
import { getShortNames } from "../../../domain/subjects/names";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { useStoreFields, useStoreValue, useSubjectSummary } from "../../../hooks/useStore";
import { formatStatusLine } from "../../../utils/attendanceText";
import { UnmarkedChip } from "./UnmarkedChip";

export function StatusChips(): ReactNode {
  const subjectIds = useStoreFields(({ data }) =>
    sortWorstFirst(summarizeSemester(data).subjects).map((summary) => summary.subject.id),
  );
  return (
    <ChipScroller>
      {/* In this row, so that the buttons below do not move when it disappears. */}
      <UnmarkedChip />
      {subjectIds.map((subjectId) => (
        <StatusChip key={subjectId} subjectId={subjectId} />
      ))}
    </ChipScroller>
  );
}

const StatusChip = memo(function StatusChip({ subjectId }: { subjectId: string }): ReactNode {
  const navigation = useAppNavigation();
  const summary = useSubjectSummary(subjectId);
  const shortName = useStoreValue((state) => getShortNames(state.data.subjects).get(subjectId));
  if (!summary || !shortName) return null;

  return (
    <Chip
      label={shortName}
      accessibilityLabel={`${summary.subject.name}: ${formatStatusLine(summary)}`}
      dotColor={summary.subject.color}
      onPress={() => navigation.navigate("Subject", { subjectId })}
    >
      <Text variant="caption" color={ZONE_APPEARANCE[summary.zone].color}>
        {formatStatusLine(summary, { isBrief: true })}
      </Text>
    </Chip>
  );
});
