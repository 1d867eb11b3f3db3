import { groupBy, memoizeByReference, sortBy } from "../collections";
import { countDaysBetween, getWeekday, type IsoDate, type Weekday } from "../dates";
import type { AppData, Holiday, Slot, Swap } from "../schema";

/** The Monday of an "a" week. Stored data and codes depend on this value. */
const PARITY_EPOCH = "2024-01-01";

const indexSlotsByWeekday = memoizeByReference((slots: Slot[]) =>
  groupBy(
    sortBy(slots, (slot) => slot.start + slot.end),
    (slot) => slot.weekday,
  ),
);

export function getWeekParity(date: IsoDate): "a" | "b" {
  return Math.floor(countDaysBetween(PARITY_EPOCH, date) / 7) % 2 === 0 ? "a" : "b";
}

/** An open slot is on the current timetable. An ended one remains only to describe the past. */
export function isOpenSlot(slot: Slot): boolean {
  return slot.until === null;
}

export function isInBatch(slot: Pick<Slot, "batch">, studentBatch: string): boolean {
  return slot.batch === "" || slot.batch === studentBatch;
}

export function findHoliday(data: AppData, date: IsoDate): Holiday | undefined {
  return data.holidays.find((holiday) => holiday.date === date);
}

export function findSwap(data: AppData, date: IsoDate): Swap | undefined {
  return data.swaps.find((swap) => swap.date === date);
}

/** The weekday whose timetable `date` follows: its own, unless it is swapped. */
export function getTimetableWeekday(data: AppData, date: IsoDate): Weekday {
  return findSwap(data, date)?.weekday ?? getWeekday(date);
}

/**
 * The one definition of which classes fall on a date, in time order.
 * `ignoreFrom` also returns the slots that would run had they been created earlier.
 */
export function getScheduledSlots(
  data: AppData,
  date: IsoDate,
  { ignoreFrom = false } = {},
): Slot[] {
  const { startDate, endDate, batch } = data.semester;
  if (date < startDate || date > endDate || findHoliday(data, date)) return [];

  const slots = indexSlotsByWeekday(data.slots).get(getTimetableWeekday(data, date)) ?? [];
  return slots.filter(
    (slot) =>
      (ignoreFrom || slot.from === null || slot.from <= date) &&
      (slot.until === null || date <= slot.until) &&
      (slot.weeks === "all" || slot.weeks === getWeekParity(date)) &&
      isInBatch(slot, batch),
  );
}
