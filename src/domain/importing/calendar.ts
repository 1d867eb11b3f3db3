import type { SharedCalendar } from "../codes/sharedTimetable";
import { removeDuplicates } from "../collections";
import type { IsoDate } from "../dates";
import { setHolidays, setSwap } from "../schedule/calendarEdits";
import { getSessionsOn } from "../schedule/occurrences";
import { findHoliday, getTimetableWeekday } from "../schedule/schedule";
import type { AppData } from "../schema";
import { setSemesterDates } from "../semester/settings";

function findNewEntries(
  data: AppData,
  calendar: SharedCalendar,
): Pick<SharedCalendar, "holidays" | "swaps"> {
  return {
    holidays: calendar.holidays.filter(({ date }) => !findHoliday(data, date)),
    swaps: calendar.swaps.filter(
      ({ date, weekday }) => weekday !== getTimetableWeekday(data, date),
    ),
  };
}

/** The dates of the holidays and swaps that an import leaves out because they have sessions. */
export function listConflictingDates(data: AppData, calendar: SharedCalendar): IsoDate[] {
  const { holidays, swaps } = findNewEntries(data, calendar);
  const dates = removeDuplicates([...holidays, ...swaps].map((entry) => entry.date));
  return dates.filter((date) => getSessionsOn(data, date).length > 0).sort();
}

export function importCalendar(data: AppData, calendar: SharedCalendar): AppData {
  const { holidays, swaps } = findNewEntries(data, calendar);
  const conflictingDates = listConflictingDates(data, calendar);
  const isImportable = ({ date }: { date: IsoDate }): boolean => !conflictingDates.includes(date);

  let updated = setSemesterDates(data, calendar);
  for (const { date, name } of holidays.filter(isImportable)) {
    updated = setHolidays(updated, [date], name);
  }
  return swaps.filter(isImportable).reduce(setSwap, updated);
}
