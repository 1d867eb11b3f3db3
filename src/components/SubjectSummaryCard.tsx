import type { ReactNode } from "react";
import type { Outlook } from "../domain/attendance/outlook";
import type { Summary } from "../domain/attendance/summary";
import type { Subject } from "../domain/schema";
import { formatFraction, formatShortfall } from "../utils/attendanceText";
import { Meter } from "./Meter";
import { Percentage } from "./Percentage";
import { StatusLine } from "./StatusLine";
import { SubjectTitle } from "./SubjectTitle";
import { Card } from "./UI/Card";
import { Row } from "./UI/Layout";
import { Text } from "./UI/Text";

interface SubjectSummaryCardProps {
  subject: Pick<Subject, "name" | "code" | "color">;
  summary: Summary;
  outlook?: Outlook;
  onPress?: () => void;
}

export function SubjectSummaryCard({
  subject,
  summary,
  outlook,
  onPress,
}: SubjectSummaryCardProps): ReactNode {
  const shortfall = formatShortfall(summary, outlook);
  return (
    <Card gap="xs" onPress={onPress}>
      <Row>
        <SubjectTitle fill subject={subject} suffix={subject.code} />
        <Percentage summary={summary} />
      </Row>
      <Meter summary={summary} />
      <Row>
        <StatusLine fill summary={summary} />
        <Text variant="label" color="muted">
          {formatFraction(summary)}
        </Text>
      </Row>
      {shortfall !== null && (
        <Text variant="caption" color="muted">
          {shortfall}
        </Text>
      )}
    </Card>
  );
}
