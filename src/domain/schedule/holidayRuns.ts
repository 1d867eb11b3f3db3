import { sortBy } from "../collections";
import { shiftDate, type IsoDate } from "../dates";
import type { Holiday } from "../schema";

/** Consecutive holidays of one name. */
export interface HolidayRun {
  name: string;
  startDate: IsoDate;
  endDate: IsoDate;
}

export function groupHolidayRuns(holidays: readonly Holiday[]): HolidayRun[] {
  const runs: HolidayRun[] = [];
  for (const { name, date } of sortBy(holidays, (holiday) => holiday.date)) {
    const lastRun = runs.at(-1);
    if (lastRun?.name === name && shiftDate(lastRun.endDate, 1) === date) lastRun.endDate = date;
    else runs.push({ name, startDate: date, endDate: date });
  }
  return runs;
}
