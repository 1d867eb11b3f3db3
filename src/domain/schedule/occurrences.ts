import { groupBy, memoizeByReference, sortBy } from "../collections";
import { listDates, type IsoDate } from "../dates";
import type { AppData, Session, Slot } from "../schema";
import type { DateTime, TimeRange } from "../times";
import { getScheduledSlots } from "./schedule";

/** One class on one date: scheduled, recorded or both. It is unmarked when `session` is null. */
export interface Occurrence extends TimeRange {
  /** Unique, and unchanged by marking. */
  key: string;
  subjectId: string;
  slotId: string | null;
  date: IsoDate;
  weight: number;
  room: string;
  block: string;
  session: Session | null;
}

const indexSessionsByDate = memoizeByReference((sessions: Session[]) =>
  groupBy(sessions, (session) => session.date),
);

const indexSlotsById = memoizeByReference(
  (slots: Slot[]) => new Map<string | null, Slot>(slots.map((slot) => [slot.id, slot])),
);

export function getSessionsOn(data: AppData, date: IsoDate): Session[] {
  return indexSessionsByDate(data.sessions).get(date) ?? [];
}

/** The session that `data` holds for the occurrence, which may be newer than the occurrence. */
export function findSession(
  data: AppData,
  { date, slotId, session }: Occurrence,
): Session | undefined {
  return getSessionsOn(data, date).find((candidate) =>
    slotId === null ? candidate.id === session?.id : candidate.slotId === slotId,
  );
}

function createUnmarkedOccurrence(slot: Slot, date: IsoDate): Occurrence {
  const { id: slotId, subjectId, start, end, weight, room, block } = slot;
  const key = `${date} ${slotId}`;
  return { key, subjectId, slotId, date, start, end, weight, room, block, session: null };
}

function createRecordedOccurrence(data: AppData, session: Session): Occurrence {
  const { subjectId, slotId, date, start, end, weight } = session;
  const { room = "", block = "" } = indexSlotsById(data.slots).get(slotId) ?? {};
  const key = slotId === null ? `extra ${session.id}` : `${date} ${slotId}`;
  return { key, subjectId, slotId, date, start, end, weight, room, block, session };
}

function createUnmarkedOccurrences(
  date: IsoDate,
  slots: Slot[],
  sessions: Session[],
): Occurrence[] {
  return slots
    .filter((slot) => !sessions.some((session) => session.slotId === slot.id))
    .map((slot) => createUnmarkedOccurrence(slot, date));
}

function mergeOccurrences(
  data: AppData,
  date: IsoDate,
  slots: Slot[],
  sessions: Session[],
): Occurrence[] {
  const unmarked = createUnmarkedOccurrences(date, slots, sessions);
  const recorded = sessions.map((session) => createRecordedOccurrence(data, session));
  return sortBy([...unmarked, ...recorded], ({ start, end, key }) => start + end + key);
}

/** Every scheduled class and every session on `date`, in time order. */
export function getOccurrencesOn(data: AppData, date: IsoDate): Occurrence[] {
  return mergeOccurrences(data, date, getScheduledSlots(data, date), getSessionsOn(data, date));
}

/** The scheduled classes without a session, in time order. Both bounds are inclusive. */
export function listUnrecorded(data: AppData, startDate: IsoDate, endDate: IsoDate): Occurrence[] {
  return listDates(startDate, endDate).flatMap((date) =>
    createUnmarkedOccurrences(date, getScheduledSlots(data, date), getSessionsOn(data, date)),
  );
}

/**
 * The subject's classes that can be marked on `date`. Where none is scheduled, these are the
 * classes of slots created later, so that backdating such a slot finds its session in place.
 */
export function getMarkableOccurrences(
  data: AppData,
  subjectId: string,
  date: IsoDate,
): Occurrence[] {
  const belongsToSubject = (item: Slot | Session): boolean => item.subjectId === subjectId;
  const sessions = getSessionsOn(data, date).filter(belongsToSubject);
  const scheduledSlots = getScheduledSlots(data, date).filter(belongsToSubject);
  if (scheduledSlots.length > 0) return mergeOccurrences(data, date, scheduledSlots, sessions);

  const laterSlots = getScheduledSlots(data, date, { ignoreFrom: true }).filter(belongsToSubject);
  // A slot that starts after another has ended is a later version of the same class.
  const firstVersions = laterSlots.filter(
    ({ from }) => !laterSlots.some(({ until }) => from !== null && until !== null && until < from),
  );
  return mergeOccurrences(data, date, firstVersions, sessions);
}

export function hasStarted({ date, start }: Occurrence, now: DateTime): boolean {
  return date < now.date || (date === now.date && start <= now.time);
}

export function hasEnded({ date, end }: Occurrence, now: DateTime): boolean {
  return date < now.date || (date === now.date && end <= now.time);
}

export function sumWeightsBySubject(occurrences: readonly Occurrence[]): Map<string, number> {
  const totals = new Map<string, number>();
  for (const { subjectId, weight } of occurrences) {
    totals.set(subjectId, (totals.get(subjectId) ?? 0) + weight);
  }
  return totals;
}
