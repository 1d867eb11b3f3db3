import type { ReactNode } from "react";
import { Meter } from "../../../components/Meter";
import { Percentage } from "../../../components/Percentage";
import { StatusLine } from "../../../components/StatusLine";
import { Card } from "../../../components/UI/Card";
import { Row } from "../../../components/UI/Layout";
import { Text } from "../../../components/UI/Text";
import { UnmarkedWarning } from "../../../components/UnmarkedWarning";
import { computeOutlooks } from "../../../domain/attendance/outlook";
import type { SubjectSummary } from "../../../domain/attendance/summary";
import { listUnmarked } from "../../../domain/attendance/unmarked";
import { useAppData, useNow } from "../../../hooks/useStore";
import { formatFraction, formatMissBudget, formatShortfall } from "../../../utils/attendanceText";
import { formatIsoDate } from "../../../utils/dateText";
import { joinDetails, joinSentences } from "../../../utils/lists";
import { formatWeightedCount } from "../../../utils/plurals";

export function OutlookCard({ summary }: { summary: SubjectSummary }): ReactNode {
  const data = useAppData();
  const now = useNow();
  const { id, baseAttended, baseHeld, baseAsOf } = summary.subject;
  const outlook = computeOutlooks(data, now.date).get(id);
  const unmarkedCount = listUnmarked(data, now).filter(
    (occurrence) => occurrence.subjectId === id,
  ).length;
  const forecast = formatShortfall(summary, outlook) ?? formatMissBudget(summary, outlook);

  return (
    <Card testID="subject-summary">
      <Row justify="space-between">
        <Percentage isLarge summary={summary} />
        <Text color="muted">{formatFraction(summary)}</Text>
      </Row>
      <Meter summary={summary} />
      <StatusLine summary={summary} />
      {forecast !== null && <Text variant="label">{forecast}</Text>}
      <Text variant="caption" color="muted">
        {joinDetails(
          `Danger line ${summary.target}%`,
          outlook && `${formatWeightedCount(outlook.remainingPeriods, summary.isWeighted)} left`,
          baseHeld > 0 &&
            joinSentences(
              `Includes ${baseAttended} of ${baseHeld} from the portal`,
              baseAsOf && `up to ${formatIsoDate(baseAsOf, "short")}`,
            ),
        )}
      </Text>
      <UnmarkedWarning count={unmarkedCount} />
    </Card>
  );
}
