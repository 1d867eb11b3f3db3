import { shiftDate, type IsoDate, type DateRange } from "../dates";

const DAYS_BEFORE_END = 7;

export function getWrappedOpeningDate({ endDate }: DateRange): IsoDate {
  return shiftDate(endDate, -DAYS_BEFORE_END);
}

export function isWrappedOpen(semester: DateRange, today: IsoDate): boolean {
  return today >= getWrappedOpeningDate(semester);
}
