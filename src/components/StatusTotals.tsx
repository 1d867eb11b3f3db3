import type { ReactNode } from "react";
import { countByStatus } from "../domain/attendance/activity";
import { STATUSES, type Session } from "../domain/schema";
import { STATUS_APPEARANCE } from "./appearance";
import { StatisticCards } from "./UI/Statistic";

export function StatusTotals({ sessions }: { sessions: readonly Session[] }): ReactNode {
  const counts = countByStatus(sessions);
  return (
    <StatisticCards
      statistics={STATUSES.map((status) => ({
        ...STATUS_APPEARANCE[status],
        value: counts[status],
      }))}
    />
  );
}
