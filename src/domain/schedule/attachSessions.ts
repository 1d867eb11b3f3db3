import { groupBy } from "../collections";
import type { AppData, Session } from "../schema";
import { getScheduledSlots } from "./schedule";

/**
 * Where `after` newly schedules a class that already has a session of its subject and start time,
 * logged as an extra or under a slot that left the date, attaches that session to the class.
 * Otherwise catch-up would ask for the class again, and it would count twice.
 */
export function attachMatchingSessions(before: AppData, after: AppData): AppData {
  const newSlotIds = new Map<Session, string>();

  for (const [date, sessions] of groupBy(after.sessions, (session) => session.date)) {
    const previousSlots = getScheduledSlots(before, date);
    const slots = getScheduledSlots(after, date);
    const detachedSessions = sessions.filter(
      ({ slotId }) => !slots.some(({ id }) => id === slotId),
    );

    for (const slot of slots.filter(
      ({ id }) => !previousSlots.some((previous) => previous.id === id),
    )) {
      if (sessions.some(({ slotId }) => slotId === slot.id)) continue;
      const match = detachedSessions.find(
        (session) =>
          session.subjectId === slot.subjectId &&
          session.start === slot.start &&
          !newSlotIds.has(session),
      );
      if (match) newSlotIds.set(match, slot.id);
    }
  }

  if (newSlotIds.size === 0) return after;
  const sessions = after.sessions.map((session) => {
    const slotId = newSlotIds.get(session);
    return slotId ? { ...session, slotId, isExtra: false } : session;
  });
  return { ...after, sessions };
}
