import { listDates, type DateRange, type IsoDate } from "../../domain/dates";
import { deleteHolidays, setHolidays, setSwap } from "../../domain/schedule/calendarEdits";
import type { Swap } from "../../domain/schema";
import type { ActionContext } from "./context";

export interface CalendarActions {
  /** Returns false when a rule refused the change. */
  saveHoliday(dates: readonly IsoDate[], name: string): boolean;
  removeHoliday(range: DateRange): void;
  saveSwap(swap: Swap): void;
}

export function createCalendarActions({ commit }: ActionContext): CalendarActions {
  return {
    saveHoliday: (dates, name) =>
      commit((data) => setHolidays(data, dates, name), { undoMessage: "Holiday saved" }),
    removeHoliday: ({ startDate, endDate }) =>
      commit((data) => deleteHolidays(data, listDates(startDate, endDate)), {
        undoMessage: "Holiday deleted",
      }),
    saveSwap: (swap) =>
      commit((data) => setSwap(data, swap), { undoMessage: "That day's timetable is changed" }),
  };
}
