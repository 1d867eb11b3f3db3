import type { ReactNode } from "react";
import { Percentage } from "../../../components/Percentage";
import { Row } from "../../../components/UI/Layout";
import { Text } from "../../../components/UI/Text";
import type { Summary } from "../../../domain/attendance/summary";
import { formatShare } from "../../../utils/attendanceText";

export function ShareChange({ before, after }: { before: Summary; after: Summary }): ReactNode {
  return (
    <Row gap="xs">
      <Text variant="caption" color="muted">
        {formatShare(before, before.target)} →
      </Text>
      <Percentage summary={after} />
    </Row>
  );
}
