import {
  getWeekday,
  listDates,
  shiftDate,
  type DateRange,
  type IsoDate,
  type Weekday,
} from "../dates";
import { getScheduledSlots, isOpenSlot } from "../schedule/schedule";
import { getWorkingWeek } from "../schedule/weekLayout";
import type { AppData } from "../schema";

export type RangePreset = "tomorrow" | "thisFriday" | "nextWeek";

function getDateOnOrAfter(date: IsoDate, weekday: Weekday): IsoDate {
  return shiftDate(date, (weekday - getWeekday(date) + 7) % 7);
}

/** The student's next working week: five days, and any weekend day that has classes. */
function getNextWeek(data: AppData, today: IsoDate): DateRange {
  const [firstWeekday = 1] = getWorkingWeek(
    data.slots.filter(isOpenSlot).map((slot) => slot.weekday),
  );
  const startDate = getDateOnOrAfter(shiftDate(today, 1), firstWeekday);
  const weekend = listDates(shiftDate(startDate, 5), shiftDate(startDate, 6));
  const lastWeekendClassDate = weekend.findLast((date) => getScheduledSlots(data, date).length > 0);
  return { startDate, endDate: lastWeekendClassDate ?? shiftDate(startDate, 4) };
}

export function getPresetRange(preset: RangePreset, data: AppData, today: IsoDate): DateRange {
  if (preset === "nextWeek") return getNextWeek(data, today);
  const date = preset === "tomorrow" ? shiftDate(today, 1) : getDateOnOrAfter(today, 5);
  return { startDate: date, endDate: date };
}
