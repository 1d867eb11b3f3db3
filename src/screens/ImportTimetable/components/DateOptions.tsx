import type { ReactNode } from "react";
import { DateField } from "../../../components/DateField";
import { Card } from "../../../components/UI/Card";
import { InlineMessage } from "../../../components/UI/InlineMessage";
import { ToggleRow } from "../../../components/UI/ToggleRow";
import type { SharedCalendar } from "../../../domain/codes/sharedTimetable";
import { getEarliestDate, getWeekStart, shiftDate, shiftMonth } from "../../../domain/dates";
import type { ImportOptions } from "../../../domain/importing/apply";
import { listConflictingDates } from "../../../domain/importing/calendar";
import type { AppData } from "../../../domain/schema";
import { isSetupComplete } from "../../../domain/semester/initialData";
import { useToday } from "../../../hooks/useStore";
import { formatDateRange, formatIsoDate } from "../../../utils/dateText";
import { formatList, joinDetails } from "../../../utils/lists";
import { formatCount } from "../../../utils/plurals";

/** How far back classes can start while the semester's own dates are still unknown. */
const MAX_BACKDATED_MONTHS = 12;

interface DateOptionsProps {
  data: AppData;
  calendar: SharedCalendar | null;
  options: ImportOptions;
  onChange: (changes: Partial<ImportOptions>) => void;
}

export function DateOptions({ data, calendar, options, onChange }: DateOptionsProps): ReactNode {
  const today = useToday();
  const importedCalendar = options.includesCalendar ? calendar : null;
  const semester = importedCalendar ?? (isSetupComplete(data) ? data.semester : null);
  const conflictingDates = importedCalendar ? listConflictingDates(data, importedCalendar) : [];

  return (
    <>
      {calendar && (
        <Card isList>
          <ToggleRow
            role="checkbox"
            title="Use its dates and holidays"
            detail={joinDetails(
              formatDateRange(calendar.startDate, calendar.endDate, "shortWithYear"),
              formatCount(calendar.holidays.length, "holiday"),
              calendar.swaps.length > 0 && formatCount(calendar.swaps.length, "swapped day"),
            )}
            isOn={options.includesCalendar}
            onChange={(includesCalendar) => onChange({ includesCalendar })}
          />
        </Card>
      )}
      {conflictingDates.length > 0 && (
        <InlineMessage
          text={`Left out, because you have records there: ${formatList(conflictingDates.map((date) => formatIsoDate(date, "short")))}.`}
        />
      )}
      <DateField
        label="Classes start from"
        value={options.startDate}
        minDate={
          semester
            ? getEarliestDate(semester.startDate, today)
            : shiftMonth(today, -MAX_BACKDATED_MONTHS)
        }
        shortcuts={[
          { label: "Today", value: today },
          { label: "Next Monday", value: shiftDate(getWeekStart(today), 7) },
          ...(semester ? [{ label: "Semester start", value: semester.startDate }] : []),
        ]}
        onChange={(startDate) => onChange({ startDate })}
      />
      {semester && options.startDate > semester.endDate && (
        <InlineMessage
          tone="warning"
          text={`The semester ends on ${formatIsoDate(semester.endDate, "shortWithYear")}, before these classes start.`}
        />
      )}
    </>
  );
}
