import type { ReactNode } from "react";
import { InlineMessage } from "../../../components/UI/InlineMessage";
import { listUnmarked } from "../../../domain/attendance/unmarked";
import { useAppData, useNow } from "../../../hooks/useStore";
import { formatUnmarkedWarning } from "../../../utils/attendanceText";

/** A plan is only as true as the record of the days before it. */
export function UnmarkedWarning(): ReactNode {
  const now = useNow();
  const { length } = listUnmarked(useAppData(), now).filter(({ date }) => date < now.date);
  return length > 0 && <InlineMessage tone="warning" text={formatUnmarkedWarning(length)} />;
}
