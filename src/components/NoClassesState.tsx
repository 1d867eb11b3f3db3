import type { ReactNode } from "react";
import { findHoliday, isOpenSlot } from "../domain/schedule/schedule";
import { useAppData, useToday } from "../hooks/useStore";
import { formatIsoDate } from "../utils/dateText";
import { EmptyState } from "./UI/EmptyState";

/** Says why today has no classes. */
export function NoClassesState(): ReactNode {
  const data = useAppData();
  const today = useToday();
  const holiday = findHoliday(data, today);
  const { startDate, endDate } = data.semester;

  function getMessage(): string {
    if (today > endDate) return "The semester is over. Your records are all still here.";
    if (!data.slots.some(isOpenSlot)) {
      return "Add your weekly classes in the timetable and they appear here.";
    }
    if (today < startDate) return `Classes begin on ${formatIsoDate(startDate, "long")}.`;
    return "Nothing is on your timetable. Enjoy the day.";
  }

  if (holiday) {
    return (
      <EmptyState
        icon="sunny"
        color="secondary"
        title={`Holiday: ${holiday.name}`}
        message="No attendance is expected today."
      />
    );
  }
  return <EmptyState icon="cafe" title="No classes today" message={getMessage()} />;
}
