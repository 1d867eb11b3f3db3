import type { ReactNode } from "react";
import type { Summary } from "../domain/attendance/summary";
import { formatShare } from "../utils/attendanceText";
import { ZONE_APPEARANCE } from "./appearance";
import { Text } from "./UI/Text";

export function Percentage({
  summary,
  isLarge,
}: {
  summary: Summary;
  isLarge?: boolean;
}): ReactNode {
  return (
    <Text variant={isLarge ? "figureLarge" : "figure"} color={ZONE_APPEARANCE[summary.zone].color}>
      {formatShare(summary, summary.target)}
    </Text>
  );
}
