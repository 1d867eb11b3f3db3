import type { ReactNode } from "react";
import { SubjectTitle } from "../../../components/SubjectTitle";
import { Card } from "../../../components/UI/Card";
import { Column } from "../../../components/UI/Layout";
import { Text } from "../../../components/UI/Text";
import type { SubjectRemoval } from "../../../domain/importing/compare";

export function RemovalList({ removals }: { removals: readonly SubjectRemoval[] }): ReactNode {
  if (removals.length === 0) return null;
  return (
    <Card gap="md">
      <Text role="heading" variant="overline" color="danger">
        Not in this code
      </Text>
      {removals.map(({ subject, hasAttendance }) => (
        <Column key={subject.id}>
          <SubjectTitle subject={subject} />
          <Text variant="caption" color="muted">
            {hasAttendance
              ? "Its weekly classes end. Your attendance is kept."
              : "It is removed. It has no attendance."}
          </Text>
        </Column>
      ))}
    </Card>
  );
}
