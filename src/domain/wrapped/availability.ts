import { shiftDate, type IsoDate } from "../dates";
import type { SemesterDates } from "../schema";

const DAYS_BEFORE_END = 7;

export function getWrappedOpeningDate({ endDate }: SemesterDates): IsoDate {
  return shiftDate(endDate, -DAYS_BEFORE_END);
}

export function isWrappedOpen(semester: SemesterDates, today: IsoDate): boolean {
  return today >= getWrappedOpeningDate(semester);
}
