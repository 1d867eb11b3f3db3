import { updateById } from "../collections";
import type { IsoDate } from "../dates";
import { RuleError } from "../errors";
import { createIdGenerator } from "../ids";
import { findSession, type Occurrence } from "../schedule/occurrences";
import { findHoliday } from "../schedule/schedule";
import type { AppData, Session, Status } from "../schema";
import type { DateTime } from "../times";

export type ExtraClass = Pick<
  Session,
  "subjectId" | "date" | "start" | "end" | "weight" | "status"
>;

function assertNotHoliday(data: AppData, date: IsoDate): void {
  const holiday = findHoliday(data, date);
  if (holiday) {
    throw new RuleError(
      `Cannot save a session on holiday date ${date}`,
      `That day is a holiday (${holiday.name}), so it takes no records.`,
    );
  }
}

/** Gives every occurrence `status`. Returns `data` itself when they all have it already. */
export function markOccurrences(
  data: AppData,
  occurrences: readonly Occurrence[],
  status: Status,
  now: DateTime,
): AppData {
  const generateId = createIdGenerator(data.sessions.map((session) => session.id));
  const mark = { status, updatedAt: now.timestamp };
  const changed = new Set<Session>();
  const added: Session[] = [];

  for (const occurrence of occurrences) {
    const { subjectId, slotId, date, start, end, weight } = occurrence;
    assertNotHoliday(data, date);
    // `occurrence.session` is stale on a double tap, so the session is read from `data`.
    const session = findSession(data, occurrence);
    if (!session) {
      const isExtra = slotId === null;
      added.push({
        id: generateId(),
        subjectId,
        slotId,
        date,
        start,
        end,
        weight,
        isExtra,
        ...mark,
      });
    } else if (session.status !== status) {
      changed.add(session);
    }
  }

  if (changed.size === 0 && added.length === 0) return data;
  const existing = data.sessions.map((session) =>
    changed.has(session) ? { ...session, ...mark } : session,
  );
  return { ...data, sessions: existing.concat(added) };
}

export function addExtraClass(data: AppData, extra: ExtraClass, now: DateTime): AppData {
  assertNotHoliday(data, extra.date);
  const generateId = createIdGenerator(data.sessions.map((session) => session.id));
  const session = {
    ...extra,
    id: generateId(),
    slotId: null,
    isExtra: true,
    updatedAt: now.timestamp,
  };
  return { ...data, sessions: [...data.sessions, session] };
}

export function updateExtraClass(
  data: AppData,
  sessionId: string,
  extra: ExtraClass,
  now: DateTime,
): AppData {
  assertNotHoliday(data, extra.date);
  const changes = { ...extra, updatedAt: now.timestamp };
  return { ...data, sessions: updateById<Session>(data.sessions, sessionId, changes) };
}

export function deleteSession(data: AppData, sessionId: string): AppData {
  return { ...data, sessions: data.sessions.filter((session) => session.id !== sessionId) };
}
