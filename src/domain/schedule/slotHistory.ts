import { getLatestDate, listDates, shiftDate, type IsoDate } from "../dates";
import type { AppData, Slot } from "../schema";
import type { DateTime } from "../times";
import { doSlotsOverlap, type SlotTiming } from "./overlaps";
import { getScheduledSlots, getTimetableWeekday } from "./schedule";

/** The date of the last session of any of `slots`, or null when they have none. */
export function getLastSessionDate(data: AppData, slots: readonly Slot[]): IsoDate | null {
  const slotIds = new Set<string | null>(slots.map((slot) => slot.id));
  return data.sessions
    .filter((session) => slotIds.has(session.slotId))
    .reduce<IsoDate | null>((latest, session) => getLatestDate(session.date, latest), null);
}

/** When a change to `slots` takes effect: `requestedDate`, or the day after their last session. */
export function getEffectiveDate(
  data: AppData,
  slots: readonly Slot[],
  requestedDate: IsoDate,
): IsoDate {
  const lastSessionDate = getLastSessionDate(data, slots);
  return getLatestDate(requestedDate, lastSessionDate && shiftDate(lastSessionDate, 1));
}

/** `date`, or tomorrow when it is today and one of `slots` has already had its class today. */
export function skipEndedToday(
  data: AppData,
  date: IsoDate,
  slots: readonly SlotTiming[],
  now: DateTime,
): IsoDate {
  const hasEndedToday = slots.some(
    ({ weekday, end }) => weekday === getTimetableWeekday(data, now.date) && end <= now.time,
  );
  return date === now.date && hasEndedToday ? shiftDate(date, 1) : date;
}

/** The ended slots of the same subject that `slot` may have replaced. */
export function listPredecessors(data: AppData, slot: Pick<Slot, "subjectId" | "from">): Slot[] {
  return data.slots.filter(
    ({ subjectId, until }) =>
      subjectId === slot.subjectId && until !== null && shiftDate(until, 1) === slot.from,
  );
}

/** True when the slot has a session, or was scheduled on some date before `date`. */
export function hasSlotHistory(data: AppData, slot: Slot, date: IsoDate): boolean {
  if (getLastSessionDate(data, [slot]) !== null) return true;
  const firstDate = getLatestDate(data.semester.startDate, slot.from);
  return listDates(firstDate, shiftDate(date, -1)).some((pastDate) =>
    getScheduledSlots(data, pastDate).some((scheduled) => scheduled.id === slot.id),
  );
}

/**
 * The earliest `from` that keeps a slot from repeating the classes of one that it replaced: an
 * ended slot of the subject that overlaps it, or that ended the day before it began. Null if none.
 */
export function getMinimumFrom(data: AppData, slot: Omit<Slot, "id" | "until">): IsoDate | null {
  let minimumFrom: IsoDate | null = null;
  for (const other of data.slots) {
    if (other.subjectId !== slot.subjectId || other.until === null) continue;
    const nextDate = shiftDate(other.until, 1);
    if (nextDate === slot.from || doSlotsOverlap(slot, other)) {
      minimumFrom = getLatestDate(nextDate, minimumFrom);
    }
  }
  return minimumFrom;
}
