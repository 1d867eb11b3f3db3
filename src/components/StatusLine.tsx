import type { ReactNode } from "react";
import type { Summary } from "../domain/attendance/summary";
import { formatStatusLine } from "../utils/attendanceText";
import { ZONE_APPEARANCE } from "./appearance";
import { Icon } from "./UI/Icon";
import { Row } from "./UI/Layout";
import { Text } from "./UI/Text";

export function StatusLine({ summary, fill }: { summary: Summary; fill?: boolean }): ReactNode {
  const { icon, color } = ZONE_APPEARANCE[summary.zone];
  return (
    <Row gap="xs" fill={fill}>
      <Icon name={icon} size={16} color={color} />
      <Text variant="labelStrong" color={color} fill>
        {formatStatusLine(summary)}
      </Text>
    </Row>
  );
}
